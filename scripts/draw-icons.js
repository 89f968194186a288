// Behind `npm run icons`: draws the app's icons and splash pictures, which are committed.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { root } from './lib/run.js';

const [MINT, INK, WHITE] = ['#7DD3A8', '#0A0A0C', '#FFFFFF'];

// A bill with a torn foot, on a square of 100 about the origin. Its lines and tick are cut out of it.
const BILL = 'M-26-50H26a14 14 0 0 1 14 14V48l-13.33-9-13.34 9L0 39l-13.33 9-13.34-9L-40 48V-36a14 14 0 0 1 14-14Z';
const CUTS = `<path d="M-22-30H22M-22-16H2" stroke-width="6.5"/><path d="M-17 10l12 12L19-2" stroke-width="9"/>`;

/** `share` is how much of the picture's height the bill takes. */
const picture = ({ bill, share, ground = 'none', corner = 0 }) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g transform="scale(${share})" stroke-linecap="round" stroke-linejoin="round">
      <mask id="bill">
        <path d="${BILL}" fill="white" stroke="white" stroke-width="3"/>
        <g fill="none" stroke="black">${CUTS}</g>
      </mask>
      <rect x="-60" y="-60" width="120" height="120" fill="${bill}" mask="url(#bill)"/>
    </g>
  </svg>`;

const PICTURES = {
  icon: { size: 1024, bill: INK, ground: MINT, share: 0.6 },
  'icon-dark': { size: 1024, bill: MINT, share: 0.6 },
  // Android may crop all but a circle of 61% of the picture.
  'adaptive-icon': { size: 1024, bill: INK, share: 0.42 },
  'notification-icon': { size: 96, bill: WHITE, share: 0.9 },
  favicon: { size: 96, bill: INK, ground: MINT, corner: 22, share: 0.7 },
  splash: { size: 512, bill: INK, ground: MINT, corner: 50, share: 0.52 },
};

const folder = join(root, 'apps/mobile/assets');
mkdirSync(folder, { recursive: true });
for (const [name, { size, ...look }] of Object.entries(PICTURES))
  await sharp(Buffer.from(picture(look)))
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(join(folder, `${name}.png`));
