/** The arms and hands of a pose. */
import {
  type Point,
  createLimbPath,
  createLinePath,
  findConvexHull,
  getCrossProduct,
  getDistance,
  getPoint,
  mixPoints,
} from './geometry';
import { type Shape, figureColors as colors, createStroke } from './shape';
import type { Hand, Pose } from './timeline';

const SHOULDER_JOINTS: Point[] = [
  [0.48, 0.07],
  [-0.48, 0.07],
];
const WRIST = 0;
const THUMB_KNUCKLE = 2;
/** From the little finger to the index finger. The next three points are the finger's. */
const FINGER_KNUCKLES = [17, 13, 9, 5];
const PALM_POINTS = [WRIST, 1, THUMB_KNUCKLE, ...FINGER_KNUCKLES];
/** Hands carry the meaning, so they are drawn larger than life. */
const HAND_MAGNIFICATION = 1.15;
const FINGER_WIDTH = 6.4;
const THUMB_WIDTH = 7;
const PALM_PADDING = 7.5;
const OUTLINE_WIDTH = 1.6;
const CUFF_DISTANCE = 0.15;
const MIN_EXTENDED_FINGER_LENGTH = 0.1;

function magnifyHand(hand: Hand): Hand {
  const center = mixPoints(getPoint(hand, WRIST), getPoint(hand, 9), 0.7);
  return hand.map((point) => mixPoints(center, point, HAND_MAGNIFICATION));
}

/** The landmarks have no depth, but the knuckles' winding order tells which side shows. */
export function isPalmVisible(hand: Hand, side: number): boolean {
  const winding = getCrossProduct(
    getPoint(hand, WRIST),
    getPoint(hand, 5),
    getPoint(hand, 17),
  );
  return side === 0 ? winding > 0 : winding < 0;
}

function isFingerExtended(hand: Hand, knuckle: number): boolean {
  const reach = getDistance(getPoint(hand, WRIST), getPoint(hand, knuckle + 3));
  return (
    reach > getDistance(getPoint(hand, WRIST), getPoint(hand, knuckle + 1))
  );
}

/** The outline starts past the knuckle, so that the finger grows out of the palm. */
function createFingerShapes(joints: Hand, width: number): Shape[] {
  const outlineStart = mixPoints(
    getPoint(joints, 0),
    getPoint(joints, 1),
    0.45,
  );
  return [
    createStroke(
      createLinePath([outlineStart, ...joints.slice(1)]),
      colors.skinLine,
      width + OUTLINE_WIDTH,
    ),
    createStroke(createLinePath(joints), colors.hand, width),
  ];
}

function createHandShapes(hand: Hand, side: number): Shape[] {
  const showsPalm = isPalmVisible(hand, side);
  const palmPoints = findConvexHull(
    PALM_POINTS.map((index) => getPoint(hand, index)),
  );
  const palmPath = `${createLinePath(palmPoints)}Z`;
  const palmCenter = mixPoints(
    getPoint(hand, WRIST),
    mixPoints(getPoint(hand, 5), getPoint(hand, 17), 0.5),
    0.55,
  );
  const innerPoints = palmPoints.map((point) =>
    mixPoints(palmCenter, point, 0.62),
  );
  const innerColor = showsPalm ? colors.palm : colors.hand;
  const palm: Shape[] = [
    createStroke(palmPath, colors.skinLine, PALM_PADDING + OUTLINE_WIDTH),
    { ...createStroke(palmPath, colors.hand, PALM_PADDING), fill: colors.hand },
    {
      ...createStroke(`${createLinePath(innerPoints)}Z`, innerColor, 5),
      fill: innerColor,
    },
  ];

  // Seen from the back, a curled finger is behind the hand.
  const isInFront = (knuckle: number) =>
    showsPalm || isFingerExtended(hand, knuckle);
  const createFingers = (knuckles: number[]) =>
    knuckles.flatMap((knuckle) =>
      createFingerShapes(hand.slice(knuckle, knuckle + 4), FINGER_WIDTH),
    );
  const thumb = createFingerShapes(hand.slice(THUMB_KNUCKLE, 5), THUMB_WIDTH);
  const nailPaths = FINGER_KNUCKLES.filter(
    (knuckle) =>
      !showsPalm &&
      isFingerExtended(hand, knuckle) &&
      getDistance(getPoint(hand, knuckle), getPoint(hand, knuckle + 3)) >
        MIN_EXTENDED_FINGER_LENGTH,
  ).map((knuckle) => {
    const tip = getPoint(hand, knuckle + 3);
    return createLinePath([
      mixPoints(tip, getPoint(hand, knuckle + 2), 0.25),
      tip,
    ]);
  });

  return [
    ...(showsPalm ? [] : thumb),
    ...createFingers(FINGER_KNUCKLES.filter((knuckle) => !isInFront(knuckle))),
    ...palm,
    ...createFingers(FINGER_KNUCKLES.filter(isInFront)),
    ...(showsPalm ? thumb : []),
    createStroke(nailPaths.join(''), colors.nail, 3.4),
  ].filter(({ d }) => d);
}

function createArmShapes(elbow: Point, wrist: Point, side: number): Shape[] {
  const forearmLength = Math.max(getDistance(elbow, wrist), CUFF_DISTANCE);
  const cuff = mixPoints(wrist, elbow, CUFF_DISTANCE / forearmLength);
  const shoulder = getPoint(SHOULDER_JOINTS, side);
  return [
    { d: createLimbPath(shoulder, elbow, 0.145, 0.125), fill: colors.sleeve },
    { d: createLimbPath(cuff, wrist, 0.07, 0.06), fill: colors.hand },
    { d: createLimbPath(elbow, cuff, 0.125, 0.088), fill: colors.forearm },
  ];
}

/** Returns both arms and then both hands, so that an arm never hides a hand. */
export function createLimbShapes({ elbows, hands }: Pose): Shape[] {
  const largeHands = hands.map(magnifyHand);
  return [
    ...largeHands.flatMap((hand, side) =>
      createArmShapes(getPoint(elbows, side), getPoint(hand, WRIST), side),
    ),
    ...largeHands.flatMap(createHandShapes),
  ];
}
