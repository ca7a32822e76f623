/** Renders the invite video's frame, and writes the same files for the app and the server. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { lightColors } from '@/src/theme/colors';
import { buildLogoMarkup } from '@/src/theme/logo';

const OUTPUT_DIRECTORIES = [
  'assets/invite',
  'server/anamel/features/invites/frames',
];
const FONT_FILE =
  require.resolve('@expo-google-fonts/baloo-bhaijaan-2/700Bold/BalooBhaijaan2_700Bold.ttf');
const BORDER = 24;
const BAND_HEIGHT = 160;

function createLayout(width: number, height: number) {
  return {
    width,
    height,
    window: {
      x: BORDER,
      y: BORDER,
      width: width - 2 * BORDER,
      height: height - BORDER - BAND_HEIGHT,
    },
  };
}

function renderFrame({
  width,
  height,
  window,
}: ReturnType<typeof createLayout>): Buffer {
  const { heroStart, heroEnd, onDark, primaryEnd } = lightColors;
  const rectangle = `x="${window.x}" y="${window.y}" width="${window.width}" height="${window.height}" rx="32"`;
  const bandTop = height - BAND_HEIGHT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Baloo Bhaijaan 2" font-weight="700">
    <linearGradient id="fill" x2="0" y2="1"><stop stop-color="${heroStart}"/><stop offset="1" stop-color="${heroEnd}"/></linearGradient>
    <mask id="hole"><rect width="100%" height="100%" fill="white"/><rect ${rectangle} fill="black"/></mask>
    <g mask="url(#hole)"><rect width="100%" height="100%" fill="url(#fill)"/><rect ${rectangle} fill="none" stroke="${primaryEnd}" stroke-width="10"/></g>
    <g transform="translate(${width - 160} ${bandTop + 6}) scale(1.45)">${buildLogoMarkup(onDark)}</g>
    <text x="${width - 164}" y="${bandTop + 84}" text-anchor="end" font-size="64" fill="${onDark}">أنامل</text>
    <text x="${width - 164}" y="${bandTop + 128}" text-anchor="end" font-size="32" fill="${onDark}">Anamel</text>
    <text x="44" y="${bandTop + 82}" font-size="44" fill="${primaryEnd}">انضموا إلينا</text>
    <text x="44" y="${bandTop + 128}" font-size="32" fill="${onDark}">Join us</text>
  </svg>`;
  return new Resvg(svg, {
    font: { fontFiles: [FONT_FILE], loadSystemFonts: false },
  })
    .render()
    .asPng();
}

const layouts = {
  portrait: createLayout(720, 1280),
  landscape: createLayout(1280, 720),
};
for (const directory of OUTPUT_DIRECTORIES) {
  writeFileSync(
    path.join(directory, 'layouts.json'),
    `${JSON.stringify(layouts, null, 2)}\n`,
  );
  for (const [name, layout] of Object.entries(layouts)) {
    writeFileSync(path.join(directory, `${name}.png`), renderFrame(layout));
  }
}
