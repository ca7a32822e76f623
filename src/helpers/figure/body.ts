/** The parts of the figure whose outline never changes, in SVG units. */
import { type Point, SCALE, clamp } from './geometry';
import { type Shape, figureColors as colors, createStroke } from './shape';

function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export const TORSO_SHAPES: Shape[] = [
  { d: createEllipsePath(0, -5, 98), fill: colors.halo },
  { d: 'M-13 -50H13V0H-13Z', fill: colors.neck },
  {
    d: 'M-13 -22C-22 -15 -36 -13 -50 -7Q-58 -3 -56 14L-48 80L-50 300H50L48 80L56 14Q58 -3 50 -7C36 -13 22 -15 13 -22Q12 -8 0 -8T-13 -22Z',
    fill: colors.shirt,
  },
  createStroke('M-14.5 -20.5Q-13 -7 0 -7T14.5 -20.5', colors.shirtLine, 3),
];

/** Drawn around the origin, which `getHeadOffset` moves. */
export const HEAD_SHAPES: Shape[] = [
  {
    d: createEllipsePath(-26, 0, 4.5, 7.5) + createEllipsePath(26, 0, 4.5, 7.5),
    fill: colors.neck,
  },
  {
    d: 'M-26 -12C-26 -46 26 -46 26 -12C26 14 17 34 0 34S-26 14 -26 -12Z',
    fill: colors.skin,
  },
  {
    d: 'M-26 -3C-35 -30 -22 -46 -2 -46C22 -48 35 -30 26 -3C24 -10 23 -17 19 -23C8 -20 -8 -21 -17 -26C-22 -19 -24 -11 -26 -3Z',
    fill: colors.hair,
  },
  createStroke(
    'M-16 -12.5Q-11 -15 -6 -12.5M16 -12.5Q11 -15 6 -12.5',
    colors.hair,
    1.8,
  ),
  {
    d:
      createEllipsePath(-10.5, -5, 2.2, 2.8) +
      createEllipsePath(10.5, -5, 2.2, 2.8),
    fill: colors.hair,
  },
  createStroke('M-3.5 7Q0 10 3.5 7', colors.neck, 2),
  createStroke('M-7.5 16.5Q0 22 7.5 16.5', colors.lips, 2.2),
];

/** Returns the head's position in SVG units, kept on the neck whatever was tracked. */
export function getHeadOffset([x, y]: Point): Point {
  return [clamp(x, -0.06, 0.06) * SCALE, clamp(y, -0.63, -0.52) * SCALE];
}
