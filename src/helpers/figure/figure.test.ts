import { createLimbShapes, isPalmVisible } from './limbs';
import { createTimeline, getPoseAt } from './timeline';

/** An upright hand whose thumb is on the viewer's right. */
function createHand(x, y) {
  const fingers = [0.12, 0.06, 0.02, -0.02, -0.06].flatMap((offset) =>
    [0.15, 0.22, 0.28, 0.33].map((length) => [x + offset, y - length]),
  );
  return [[x, y], ...fingers];
}

function createKeyframe(tMs, rightHandX) {
  return {
    tMs,
    face: [0, -0.6],
    elbows: [
      [0.6, 0.8],
      [-0.7, 0.6],
    ],
    hands: [createHand(0.5, 1.4), createHand(rightHandX, 0)],
  };
}

const timeline = createTimeline([
  createKeyframe(0, -1.5),
  createKeyframe(100, -0.5),
  createKeyframe(200, -0.5),
]);
const signStartMs = timeline.keyframes[2].tMs;

function getRightWristX(signTimeMs) {
  return getPoseAt(timeline, signStartMs + signTimeMs).hands[1][0][0];
}

test('the figure passes through each keyframe', () => {
  expect([0, 100, 200].map(getRightWristX)).toEqual([-1.5, -0.5, -0.5]);
});

test('a hand moves between two keyframes', () => {
  expect(getRightWristX(50)).toBeCloseTo(-1);
});

test('a held hand does not overshoot', () => {
  expect(getRightWristX(130)).toBe(-0.5);
});

test('the loop ends in the pose in which it starts', () => {
  const [endX, endY] = getPoseAt(timeline, timeline.durationMs - 0.01)
    .hands[1][0];
  const [startX, startY] = getPoseAt(timeline, 0).hands[1][0];

  expect(Math.hypot(endX - startX, endY - startY)).toBeCloseTo(0);
});

test('the view widens to hold a far hand', () => {
  const [left] = timeline.viewBox.split(' ').map(Number);

  expect(left).toBeLessThan(-156);
});

test('the same outline is a right palm and the back of a left hand', () => {
  const hand = createHand(0, 0);

  expect([0, 1].map((side) => isPalmVisible(hand, side))).toEqual([
    false,
    true,
  ]);
});

test('a hand collapsed to one point still gives valid paths', () => {
  const hand = Array(21).fill([0.6, 0.8]);
  const pose = { ...createKeyframe(0, 0), hands: [hand, hand] };

  expect(JSON.stringify(createLimbShapes(pose))).not.toMatch(/NaN|Infinity/);
});
