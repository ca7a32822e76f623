import { useTranslation } from 'react-i18next';

import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';

import { Slider } from '@/src/components/atoms/Slider';
import { Row } from '@/src/components/atoms/Stack';
import { Text } from '@/src/components/atoms/Text';
import { formatDuration } from '@/src/helpers/duration';
import { spacing } from '@/src/theme';

/** Seeks precisely; expo-video's `seekBy` may stop at a nearby keyframe. */
export function seekPlayer(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

export function VideoTimeline({ player }: { player: VideoPlayer }) {
  const { t } = useTranslation();
  const currentTime = useEvent(player, 'timeUpdate')?.currentTime ?? 0;
  const duration = Number.isFinite(player.duration) ? player.duration : 0;
  return (
    <Row grow gap="sm" style={{ paddingLeft: spacing.xs }}>
      <Slider
        label={t('videoPlayer.position')}
        value={duration && currentTime / duration}
        trackColor="videoControl"
        onChange={(fraction) => seekPlayer(player, fraction * duration)}
      />
      <Text variant="caption" color="onDark" maxFontSizeMultiplier={1.2}>
        {formatDuration(currentTime)}
      </Text>
    </Row>
  );
}
