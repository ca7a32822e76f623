import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useKeepAwake } from 'expo-keep-awake';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Square from 'lucide-react-native/icons/square';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';

import { Button } from '@/src/components/atoms/Button';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Notice } from '@/src/components/atoms/Notice';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { getDeviceAdapters } from '@/src/device/adapters';
import type {
  LocalFile,
  RecordingCameraHandle,
} from '@/src/device/media/types';
import { formatDuration } from '@/src/helpers/duration';
import { createStyles, radii, spacing } from '@/src/theme';

import { ButtonRow } from '../ButtonRow';
import { CameraPill } from '../CameraPill';
import { useRecording } from './useRecording';

interface CaptureCameraProps {
  maxSeconds: number;
  hasAudio: boolean;
  onCaptured: (file: LocalFile) => void;
  secondaryAction: ReactNode;
}

/** The open camera with its framing guide, countdown and controls. */
export function CaptureCamera({
  maxSeconds,
  hasAudio,
  onCaptured,
  secondaryAction,
}: CaptureCameraProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { RecordingCamera } = getDeviceAdapters().media;
  const camera = useRef<RecordingCameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<
    'opening' | 'ready' | 'failed'
  >('opening');
  const [facing, setFacing] = useState<'front' | 'back'>('front');
  const { phase, remainingSeconds, hasFailed, startCountdown, stop } =
    useRecording(camera, maxSeconds, onCaptured);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <>
      <Column style={styles.viewport}>
        {cameraStatus !== 'failed' && (
          <RecordingCamera
            ref={camera}
            facing={facing}
            hasAudio={hasAudio}
            onReady={() => setCameraStatus('ready')}
            onError={() => setCameraStatus('failed')}
          />
        )}
        <View
          style={[styles.guide, phase === 'recording' && styles.recordingGuide]}
        />
        <Row gap="xs" align="flex-start" justify="space-between">
          {phase === 'recording' ? (
            <CameraPill
              dotColor="emergency"
              label={t('recorder.remaining', {
                time: formatDuration(remainingSeconds),
              })}
            />
          ) : (
            <CameraPill label={t('recorder.framing')} />
          )}
          {phase === 'idle' && (
            <IconButton
              icon={SwitchCamera}
              variant="overlay"
              label={t('recorder.flip')}
              onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
            />
          )}
        </Row>
        {phase === 'countdown' && (
          <Column grow align="center" justify="center">
            <Column justify="center" style={styles.countdown}>
              <Text
                aria-live="assertive"
                variant="display"
                color="onDark"
                align="center"
                allowFontScaling={false}
                style={styles.countdownText}
              >
                {remainingSeconds}
              </Text>
            </Column>
          </Column>
        )}
      </Column>
      {(hasFailed || cameraStatus === 'failed') && phase === 'idle' && (
        <Notice
          tone="danger"
          message={t(
            cameraStatus === 'failed'
              ? 'recorder.unavailable'
              : 'recorder.failed',
          )}
        />
      )}
      {phase === 'idle' ? (
        <ButtonRow>
          {cameraStatus === 'failed' ? (
            <Button
              grow
              icon={RotateCw}
              label={t('common.retry')}
              onPress={() => setCameraStatus('opening')}
            />
          ) : (
            <Button
              grow
              icon={Video}
              label={t('recorder.start')}
              disabled={cameraStatus === 'opening'}
              onPress={startCountdown}
            />
          )}
          {secondaryAction}
        </ButtonRow>
      ) : (
        <Button
          icon={Square}
          variant={phase === 'recording' ? 'emergency' : 'neutral'}
          label={t(phase === 'recording' ? 'recorder.stop' : 'common.cancel')}
          onPress={stop}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewport: {
    flexGrow: 1,
    minHeight: 280,
    padding: spacing.md + spacing.xxs,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.videoPlaceholder,
  },
  guide: {
    position: 'absolute',
    inset: 10,
    borderWidth: 2,
    borderColor: colors.framingGuide,
    borderRadius: radii.card,
  },
  recordingGuide: { borderWidth: 4, borderColor: colors.emergency },
  countdown: {
    width: 120,
    height: 120,
    borderRadius: radii.round,
    backgroundColor: colors.videoOverlay,
  },
  countdownText: { fontSize: 64, lineHeight: 100 },
}));
