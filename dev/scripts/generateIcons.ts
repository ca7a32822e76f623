/** Renders the app icon, Android's adaptive layers and the splash image into assets/. */
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { lightColors } from '@/src/theme/colors';
import { buildLogoMarkup } from '@/src/theme/logo';

const { heroStart, onDark } = lightColors;

function writeImage(
  fileName: string,
  markup: string,
  scale: number,
  background?: string,
): void {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="1024" height="1024">' +
    `<g transform="translate(50 50) scale(${scale}) translate(-47 -50)">${markup}</g></svg>`;
  writeFileSync(
    `assets/${fileName}`,
    new Resvg(svg, { background }).render().asPng(),
  );
}

writeImage('icon.png', buildLogoMarkup(onDark), 0.95, heroStart);
writeImage('adaptive-icon.png', buildLogoMarkup(onDark), 0.68);
writeImage('monochrome-icon.png', buildLogoMarkup(onDark, onDark), 0.68);
writeImage('splash-icon.png', buildLogoMarkup(onDark), 0.85);
