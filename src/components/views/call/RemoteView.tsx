import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/src/components/atoms/Avatar';
import { Spinner } from '@/src/components/atoms/Spinner';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { getDeviceAdapters } from '@/src/device/adapters';
import { spacing, useTheme } from '@/src/theme';

import type { CallState } from './CallSession';

interface RemoteViewProps extends Pick<CallState, 'remoteStream'> {
  name: string;
  /** Shown while there is no video. */
  note?: string;
  status: CallState['status'] | 'ending';
}

/** The other side's whole picture. Nothing is drawn over it while it is live. */
export function RemoteView({
  name,
  note,
  status,
  remoteStream,
}: RemoteViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { VideoView } = getDeviceAdapters().webrtc;
  return (
    <Column grow testID="remote-view" style={{ overflow: 'hidden' }}>
      {remoteStream && (
        <VideoView
          stream={remoteStream}
          fit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {status !== 'connected' && (
        <Column
          grow
          role="status"
          aria-live="polite"
          gap="sm"
          align="center"
          justify="center"
          style={{
            padding: spacing.md,
            backgroundColor:
              colors[
                status === 'reconnecting' ? 'videoOverlay' : 'videoPlaceholder'
              ],
          }}
        >
          <Avatar name={name} size={96} />
          <Row gap="xs">
            <Spinner color="onDark" />
            <Text variant="label" color="onDark" align="center">
              {t(`call.status.${status}`, { name })}
            </Text>
          </Row>
          {!!note && (
            <Text variant="caption" color="onDark" align="center">
              {note}
            </Text>
          )}
        </Column>
      )}
    </Column>
  );
}
