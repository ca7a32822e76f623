/**
 * Draws the dictionary's figure for seed videos. Reads `{ animations, size, frameRate }` as JSON
 * from stdin, and writes one loop of each animation to stdout as raw RGBA frames.
 */
import { readFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import {
  HEAD_SHAPES,
  TORSO_SHAPES,
  getHeadOffset,
} from '../../src/helpers/figure/body';
import { createLimbShapes } from '../../src/helpers/figure/limbs';
import { type Shape, figureColors } from '../../src/helpers/figure/shape';
import {
  type ApiKeyframe,
  type Timeline,
  createTimeline,
  getPoseAt,
} from '../../src/helpers/figure/timeline';

function formatShapes(shapes: Shape[]): string {
  return shapes
    .map(
      ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
    )
    .join('');
}

function createFigureSvg(
  timeline: Timeline,
  timeMs: number,
  size: number,
): string {
  const pose = getPoseAt(timeline, timeMs);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${timeline.viewBox}" stroke-linecap="round" stroke-linejoin="round">
    <rect x="-500" y="-500" width="1000" height="1000" fill="${figureColors.background}"/>
    ${formatShapes(TORSO_SHAPES)}
    <g transform="translate(${getHeadOffset(pose.face).join(' ')})">${formatShapes(HEAD_SHAPES)}</g>
    ${formatShapes(createLimbShapes(pose))}
  </svg>`;
}

const { animations, size, frameRate } = JSON.parse(readFileSync(0, 'utf8')) as {
  animations: ApiKeyframe[][];
  size: number;
  frameRate: number;
};

for (const timeline of animations.map(createTimeline)) {
  for (
    let timeMs = 0;
    timeMs < timeline.durationMs;
    timeMs += 1000 / frameRate
  ) {
    const svg = createFigureSvg(timeline, timeMs, size);
    process.stdout.write(
      new Resvg(svg, { font: { loadSystemFonts: false } }).render().pixels,
    );
  }
}
