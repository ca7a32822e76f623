import { lightColors } from './colors';

const FINGERS = [
  { x: 36, top: 31 },
  { x: 48, top: 23 },
  { x: 60, top: 27 },
  { x: 72, top: 38 },
];

/** The mark on a 100 × 100 canvas: an open hand whose fingertips are highlighted. */
export function buildLogoMarkup(
  handColor: string,
  fingertipColor: string = lightColors.primaryEnd,
): string {
  const fingers = FINGERS.map(
    ({ x, top }) =>
      `<path d="M${x} ${top + 9}V60" stroke="${handColor}" stroke-width="9.5" stroke-linecap="round"/>` +
      `<circle cx="${x}" cy="${top - 3}" r="4.9" fill="${fingertipColor}"/>`,
  );
  return (
    `<path d="M31.25 56h45.5v6c0 13-9 22-22 22-9 0-15-4-20-11z" fill="${handColor}"/>` +
    `<path d="M27 59.5l13 14" stroke="${handColor}" stroke-width="10" stroke-linecap="round"/>` +
    `<circle cx="18.5" cy="50.5" r="4.9" fill="${fingertipColor}"/>` +
    fingers.join('')
  );
}
