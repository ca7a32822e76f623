import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Booking } from '@/src/api/bookings';
import { Pressable } from '@/src/components/atoms/Pressable';
import { Column, Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { ConfirmSheet } from '@/src/components/blocks/ConfirmSheet';
import { SelfView } from '@/src/components/blocks/SelfView';
import { formatDuration } from '@/src/helpers/duration';
import type { CallMedia } from '@/src/hooks/useCallMedia';
import { createStyles, radii, sizes, spacing } from '@/src/theme';

const SELF_VIEW_SIZE = { width: 84, height: 112 };
const COMPACT_SELF_VIEW_SIZE = { width: 48, height: 64 };

interface RecordingIndicatorProps {
  isPaused: boolean;
  onStop: () => void;
}

function RecordingIndicator({ isPaused, onStop }: RecordingIndicatorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Pressable
        accessibilityHint={t('call.stopRecording')}
        onPress={() => setIsConfirming(true)}
        style={styles.indicatorTarget}
      >
        <Row gap="xs" style={styles.indicator}>
          {!isPaused && <View style={styles.dot} />}
          <Text variant="caption" color="onDark" maxFontSizeMultiplier={1.3}>
            {t(isPaused ? 'call.recordingPaused' : 'call.recording')}
          </Text>
        </Row>
      </Pressable>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('call.stopRecordingTitle')}
        message={t('call.stopRecordingMessage')}
        confirmLabel={t('call.stopRecording')}
        onConfirm={onStop}
      />
    </>
  );
}

interface CallHeaderProps {
  booking: Booking;
  name: string;
  serverTime: number;
  media: CallMedia;
  isCompact: boolean;
  isRecording: boolean;
  isRecordingPaused: boolean;
  onStopRecording: () => void;
}

export function CallHeader({
  booking: { connectedAt, durationMin },
  name,
  serverTime,
  media,
  isCompact,
  isRecording,
  isRecordingPaused,
  onStopRecording,
}: CallHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const totalSeconds = durationMin * 60;
  const elapsedSeconds = connectedAt
    ? Math.min((serverTime - Date.parse(connectedAt)) / 1000, totalSeconds)
    : 0;
  return (
    <Row gap="sm" align="flex-start" style={styles.header}>
      <Column grow>
        {!isCompact && (
          <Text
            role="heading"
            variant="subheading"
            color="onDark"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {name}
          </Text>
        )}
        <Row role="timer" gap="xs">
          <Text
            variant="subheading"
            color="onDark"
            maxFontSizeMultiplier={1.3}
            style={styles.elapsedTime}
          >
            {formatDuration(elapsedSeconds)}
          </Text>
          <Text color="onDark" maxFontSizeMultiplier={1.3}>
            {t('call.totalTime', { time: formatDuration(totalSeconds) })}
          </Text>
        </Row>
        {isRecording && (
          <RecordingIndicator
            isPaused={isRecordingPaused}
            onStop={onStopRecording}
          />
        )}
      </Column>
      <SelfView
        media={media}
        style={isCompact ? COMPACT_SELF_VIEW_SIZE : SELF_VIEW_SIZE}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  elapsedTime: { minWidth: 56, fontVariant: ['tabular-nums'] },
  indicatorTarget: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  indicator: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.heroHighlight,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.emergency,
  },
}));
