import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import MirrorIcon from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Turtle from 'lucide-react-native/icons/turtle';

import { Chip } from '@/src/components/atoms/Chip';
import { IconButton } from '@/src/components/atoms/IconButton';
import { Column, Row } from '@/src/components/atoms/Stack';
import { figureColors } from '@/src/helpers/figure/shape';
import {
  type ApiKeyframe,
  type Timeline,
  createTimeline,
} from '@/src/helpers/figure/timeline';
import { useIsScreenActive } from '@/src/hooks/useIsScreenActive';
import { radii, spacing } from '@/src/theme';

import { FigureDrawing } from './FigureDrawing';

interface FigurePlayerProps {
  keyframes: ApiKeyframe[];
  /** The sign's text, read by screen readers. */
  label: string;
}

/** Loops a sign as a drawn figure. With reduced motion it waits for the play button. */
export function FigurePlayer({ keyframes, label }: FigurePlayerProps) {
  const { t } = useTranslation();
  const timeline = useMemo(() => createTimeline(keyframes), [keyframes]);
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [isSlow, setIsSlow] = useState(false);
  const [isMirrored, setIsMirrored] = useState(false);
  const isScreenActive = useIsScreenActive();
  const speed = isSlow ? 0.5 : 1;

  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={t('signFigure.label', { text: label })}
        style={[styles.stage, isMirrored && styles.mirrored]}
      >
        <AnimatedFigure
          timeline={timeline}
          speed={isPlaying && isScreenActive ? speed : 0}
        />
      </View>
      <Row gap="xs" wrap>
        <IconButton
          icon={isPlaying ? Pause : Play}
          isFilled
          variant="brand"
          label={t(isPlaying ? 'videoPlayer.pause' : 'videoPlayer.play')}
          onPress={() => setIsPlaying(!isPlaying)}
        />
        <Chip
          role="checkbox"
          icon={Turtle}
          label={t('videoPlayer.halfSpeed')}
          isSelected={isSlow}
          onPress={() => setIsSlow(!isSlow)}
          style={styles.option}
        />
        <Chip
          role="checkbox"
          icon={MirrorIcon}
          label={t('videoPlayer.mirror')}
          isSelected={isMirrored}
          onPress={() => setIsMirrored(!isMirrored)}
          style={styles.option}
        />
      </Row>
    </Column>
  );
}

/** Holds the clock, so that a frame renders only the drawing. A `speed` of 0 pauses it. */
function AnimatedFigure({
  timeline,
  speed,
}: {
  timeline: Timeline;
  speed: number;
}) {
  const [timeMs, setTimeMs] = useState(speed ? 0 : timeline.posterTimeMs);

  useEffect(() => {
    if (speed === 0) {
      return;
    }
    let previousTimestamp: number | undefined;
    let frameId = requestAnimationFrame(function advanceTime(timestamp) {
      const stepMs = (timestamp - (previousTimestamp ?? timestamp)) * speed;
      previousTimestamp = timestamp;
      setTimeMs((previousTimeMs) => previousTimeMs + Math.max(stepMs, 0));
      frameId = requestAnimationFrame(advanceTime);
    });
    return () => cancelAnimationFrame(frameId);
  }, [speed]);

  return <FigureDrawing timeline={timeline} timeMs={timeMs} />;
}

const styles = StyleSheet.create({
  stage: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: figureColors.background,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  option: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
