/** Turns a sign's keyframes, about ten a second, into a smooth loop. */
import {
  type Point,
  SCALE,
  addPoints,
  getPoint,
  subtractPoints,
} from './geometry';

/** MediaPipe's 21 points, from the wrist on. */
export type Hand = readonly Point[];

/** Pairs list the signer's left side first. */
export interface Pose {
  face: Point;
  elbows: readonly Point[];
  hands: readonly Hand[];
}

interface Keyframe extends Pose {
  tMs: number;
}

/** A keyframe as the API types it. Every point has two numbers. */
export interface ApiKeyframe {
  tMs: number;
  face: number[];
  elbows: number[][];
  hands: number[][][];
}

export interface Timeline {
  keyframes: Keyframe[];
  durationMs: number;
  /** The moment that best stands for the sign in a still picture. */
  posterTimeMs: number;
  /** A square that holds the head and every raised hand. */
  viewBox: string;
}

const TRANSITION_MS = 400;
const HOLD_MS = 300;
const REST_MS = 350;
const MIDDLE_KNUCKLE = 9;
const RAISED_HAND_MAX_Y = 0.95;
const VIEW_MARGIN = 0.14;
const MIN_VIEW = { halfWidth: 1.05, top: -1.2, bottom: 0.9 };
const RESTING_ELBOWS: Point[] = [
  [0.64, 0.8],
  [-0.64, 0.8],
];
/** Below the view, so that a lowered hand is hidden whatever its shape. */
const RESTING_WRISTS: Point[] = [
  [0.6, 2.2],
  [-0.6, 2.2],
];
const SIDES = [0, 1];

function getKeyframe(keyframes: readonly Keyframe[], index: number): Keyframe {
  const keyframe =
    keyframes[Math.min(Math.max(index, 0), keyframes.length - 1)];
  if (!keyframe) {
    throw new RangeError('keyframes is empty');
  }
  return keyframe;
}

function getHand({ hands }: Pose, side: number): Hand {
  return hands[side] ?? [];
}

function isHandRaised(hand: Hand): boolean {
  return getPoint(hand, MIDDLE_KNUCKLE)[1] < RAISED_HAND_MAX_Y;
}

function lowerArms(keyframe: Keyframe, sides: number[]): Keyframe {
  return {
    ...keyframe,
    elbows: keyframe.elbows.map((elbow, side) =>
      sides.includes(side) ? getPoint(RESTING_ELBOWS, side) : elbow,
    ),
    hands: keyframe.hands.map((hand, side) => {
      const offset = subtractPoints(
        getPoint(RESTING_WRISTS, side),
        getPoint(hand, 0),
      );
      return sides.includes(side)
        ? hand.map((point) => addPoints(point, offset))
        : hand;
    }),
  };
}

function getViewBox(keyframes: readonly Keyframe[]): string {
  const points = keyframes.flatMap(({ hands }) =>
    hands.filter(isHandRaised).flat(),
  );
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const left = Math.min(-MIN_VIEW.halfWidth, Math.min(...xs) - VIEW_MARGIN);
  const right = Math.max(MIN_VIEW.halfWidth, Math.max(...xs) + VIEW_MARGIN);
  const top = Math.min(MIN_VIEW.top, Math.min(...ys) - VIEW_MARGIN);
  const bottom = Math.max(MIN_VIEW.bottom, Math.max(...ys) + VIEW_MARGIN);
  const size = Math.max(right - left, bottom - top);
  return [(left + right - size) / 2, top, size, size]
    .map((value) => Math.round(value * SCALE))
    .join(' ');
}

/** Returns a keyframe near the middle of the sign, preferring one with a high hand. */
function findPosterKeyframe(keyframes: readonly Keyframe[]): Keyframe {
  const costs = keyframes.map(
    ({ hands }, index) =>
      Math.abs(index / keyframes.length - 0.6) +
      Math.min(...hands.map((hand) => getPoint(hand, 0)[1])),
  );
  return getKeyframe(keyframes, costs.indexOf(Math.min(...costs)));
}

/** The loop raises the hands, signs, holds the last pose and lowers them again. */
export function createTimeline(apiKeyframes: readonly ApiKeyframe[]): Timeline {
  const tracked = apiKeyframes as unknown as Keyframe[];
  const unusedSides = SIDES.filter(
    (side) => !tracked.some((pose) => isHandRaised(getHand(pose, side))),
  );
  const sign = tracked.map((keyframe) => ({
    ...lowerArms(keyframe, unusedSides),
    tMs: keyframe.tMs + REST_MS + TRANSITION_MS,
  }));
  const last = getKeyframe(sign, sign.length - 1);
  const restingPose = lowerArms(getKeyframe(sign, 0), SIDES);
  const durationMs = last.tMs + HOLD_MS + TRANSITION_MS + REST_MS;
  return {
    keyframes: [
      { ...restingPose, tMs: 0 },
      { ...restingPose, tMs: REST_MS },
      ...sign,
      { ...last, tMs: last.tMs + HOLD_MS },
      { ...lowerArms(last, SIDES), tMs: durationMs - REST_MS },
      { ...restingPose, tMs: durationMs },
    ],
    durationMs,
    posterTimeMs: findPosterKeyframe(sign).tMs,
    viewBox: getViewBox(sign),
  };
}

/** Returns a monotone tangent, so that a hand never overshoots a keyframe. */
function getTangent(before: number, at: number, after: number): number {
  const product = (at - before) * (after - at);
  return product > 0 ? (2 * product) / (after - before) : 0;
}

/** Interpolates from `b` to `c` on a cubic Hermite curve whose neighbours are `a` and `d`. */
function interpolateValue(
  a: number,
  b: number,
  c: number,
  d: number,
  fraction: number,
): number {
  return (
    b +
    (c - b) * fraction ** 2 * (3 - 2 * fraction) +
    getTangent(a, b, c) * fraction * (1 - fraction) ** 2 +
    getTangent(b, c, d) * fraction ** 2 * (fraction - 1)
  );
}

export function getPoseAt(
  { keyframes, durationMs }: Timeline,
  elapsedMs: number,
): Pose {
  const timeMs = elapsedMs % durationMs;
  const endIndex = keyframes.findIndex(({ tMs }) => tMs > timeMs);
  const before = getKeyframe(keyframes, endIndex - 2);
  const start = getKeyframe(keyframes, endIndex - 1);
  const end = getKeyframe(keyframes, endIndex);
  const after = getKeyframe(keyframes, endIndex + 1);
  const fraction = (timeMs - start.tMs) / (end.tMs - start.tMs);

  function interpolatePoint(selectPoint: (pose: Pose) => Point): Point {
    const a = selectPoint(before);
    const b = selectPoint(start);
    const c = selectPoint(end);
    const d = selectPoint(after);
    return [
      interpolateValue(a[0], b[0], c[0], d[0], fraction),
      interpolateValue(a[1], b[1], c[1], d[1], fraction),
    ];
  }

  return {
    face: interpolatePoint((pose) => pose.face),
    elbows: SIDES.map((side) =>
      interpolatePoint((pose) => getPoint(pose.elbows, side)),
    ),
    hands: start.hands.map((hand, side) =>
      hand.map((_, index) =>
        interpolatePoint((pose) => getPoint(getHand(pose, side), index)),
      ),
    ),
  };
}
