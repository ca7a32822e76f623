/** `[x, y]` in shoulder widths from the point between the shoulders; y points down. */
export type Point = readonly [number, number];

/** SVG units per shoulder width. */
export const SCALE = 100;

export function getPoint(points: readonly Point[], index: number): Point {
  const point = points.at(index);
  if (!point) {
    throw new RangeError(`index ${index} is outside ${points.length} points`);
  }
  return point;
}

export function addPoints(a: Point, b: Point): Point {
  return [a[0] + b[0], a[1] + b[1]];
}

export function subtractPoints(a: Point, b: Point): Point {
  return [a[0] - b[0], a[1] - b[1]];
}

/** Returns `a` at `fraction` 0 and `b` at 1, and extrapolates beyond them. */
export function mixPoints(a: Point, b: Point, fraction: number): Point {
  return [a[0] + (b[0] - a[0]) * fraction, a[1] + (b[1] - a[1]) * fraction];
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

export function getCrossProduct(origin: Point, a: Point, b: Point): number {
  const [ax, ay] = subtractPoints(a, origin);
  const [bx, by] = subtractPoints(b, origin);
  return ax * by - ay * bx;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function formatPoint(point: Point): string {
  return `${(point[0] * SCALE).toFixed(1)} ${(point[1] * SCALE).toFixed(1)}`;
}

export function createLinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Returns a limb with round ends, whose radius changes from `start` to `end`. */
export function createLimbPath(
  start: Point,
  end: Point,
  startRadius: number,
  endRadius: number,
): string {
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const formatEdge = (center: Point, radius: number) =>
    formatPoint(
      addPoints(center, [-Math.sin(angle) * radius, Math.cos(angle) * radius]),
    );
  const formatArc = (radius: number) =>
    `A${radius * SCALE} ${radius * SCALE} 0 0 0 `;
  return (
    `M${formatEdge(start, startRadius)}L${formatEdge(end, endRadius)}` +
    `${formatArc(endRadius)}${formatEdge(end, -endRadius)}` +
    `L${formatEdge(start, -startRadius)}` +
    `${formatArc(startRadius)}${formatEdge(start, startRadius)}Z`
  );
}

/** Returns the convex hull of `points`, by Andrew's monotone chain. */
export function findConvexHull(points: readonly Point[]): Point[] {
  function findChain(sortedPoints: Point[]): Point[] {
    const chain: Point[] = [];
    for (const point of sortedPoints) {
      while (
        chain.length > 1 &&
        getCrossProduct(getPoint(chain, -2), getPoint(chain, -1), point) <= 0
      ) {
        chain.pop();
      }
      chain.push(point);
    }
    return chain.slice(0, -1);
  }
  const sorted = [...points].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  return [...findChain(sorted), ...findChain([...sorted].reverse())];
}
