// Draws the app's icons and splash marks into assets/images.
import { Buffer } from 'node:buffer';
import { mkdir } from 'node:fs/promises';

import sharp from 'sharp';

const FOLDER = 'assets/images';
const RED = '#D21F26';
const WHITE = '#FFFFFF';

/** A picture with a play sign, pressed in from both sides. It is 760 wide, around the origin. */
const mark = (colour, scale) => `
  <mask id="play" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="white"/>
    <path d="M-38 -68 L74 0 L-38 68 Z" stroke="black" stroke-width="36" stroke-linejoin="round"/>
  </mask>
  <g transform="scale(${scale})" stroke="${colour}" stroke-linecap="round" stroke-linejoin="round">
    <path mask="url(#play)" fill="${colour}" stroke="none" d="M-164 -256 H164 C220 -256 246 -212 226 -162
      C184 -58 184 58 226 162 C246 212 220 256 164 256 H-164 C-220 256 -246 212 -226 162
      C-184 58 -184 -58 -226 -162 C-246 -212 -220 -256 -164 -256 Z"/>
    <path d="M-354 -78 L-284 0 L-354 78 M354 -78 L284 0 L354 78" fill="none" stroke-width="52"/>
  </g>`;

const ground = (corner) =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${corner}" fill="${RED}"/>`;

const icons = {
  // The App Store refuses an icon with an alpha channel.
  icon: { px: 1024, art: ground(0) + mark(WHITE, 1), opaque: true },
  // Android masks all but the middle 61%. A themed icon uses this one's alpha.
  'android-icon': { px: 1024, art: mark(WHITE, 0.68) },
  'splash-light': { px: 512, art: mark(RED, 1.2) },
  'splash-dark': { px: 512, art: mark('#FF6063', 1.2) },
  favicon: { px: 96, art: ground(224) + mark(WHITE, 1.15) },
};

await mkdir(FOLDER, { recursive: true });
for (const [name, { px, art, opaque }] of Object.entries(icons)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${art}</svg>`;
  const image = sharp(Buffer.from(svg)).resize(px);
  await (opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(`${FOLDER}/${name}.png`);
}
