import { type DimensionValue, View } from 'react-native';

import { figureColors } from '@/src/helpers/figure/shape';
import {
  type ApiKeyframe,
  createTimeline,
} from '@/src/helpers/figure/timeline';
import { radii } from '@/src/theme';

import { FigureDrawing } from './FigureDrawing';

interface FigureThumbnailProps {
  keyframes: ApiKeyframe[];
  width: DimensionValue;
}

/** A square still of a sign. */
export function FigureThumbnail({ keyframes, width }: FigureThumbnailProps) {
  const timeline = createTimeline(keyframes);
  return (
    <View
      aria-hidden
      style={{
        width,
        aspectRatio: 1,
        borderRadius: radii.card,
        overflow: 'hidden',
        backgroundColor: figureColors.background,
      }}
    >
      <FigureDrawing timeline={timeline} timeMs={timeline.posterTimeMs} />
    </View>
  );
}
