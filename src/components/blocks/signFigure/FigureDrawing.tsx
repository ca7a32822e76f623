import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import {
  HEAD_SHAPES,
  TORSO_SHAPES,
  getHeadOffset,
} from '@/src/helpers/figure/body';
import { createLimbShapes } from '@/src/helpers/figure/limbs';
import type { Shape } from '@/src/helpers/figure/shape';
import { type Timeline, getPoseAt } from '@/src/helpers/figure/timeline';

// Each attribute is always passed, because a native path keeps one that is merely left out.
const Shapes = memo(function Shapes({ shapes }: { shapes: Shape[] }) {
  return shapes.map(({ d, fill, stroke = 'none', strokeWidth = 0 }, index) => (
    <Path
      key={index}
      d={d}
      fill={fill}
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
});

interface FigureDrawingProps {
  timeline: Timeline;
  timeMs: number;
}

/** One moment of a sign. It fills its parent. */
export function FigureDrawing({ timeline, timeMs }: FigureDrawingProps) {
  const pose = getPoseAt(timeline, timeMs);
  return (
    <Svg width="100%" height="100%" viewBox={timeline.viewBox}>
      <Shapes shapes={TORSO_SHAPES} />
      <G transform={`translate(${getHeadOffset(pose.face).join(' ')})`}>
        <Shapes shapes={HEAD_SHAPES} />
      </G>
      <Shapes shapes={createLimbShapes(pose)} />
    </Svg>
  );
}
