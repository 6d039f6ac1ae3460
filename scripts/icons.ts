// Draws the app's icons. Run `npm run icons` after a change, and commit the files that it writes.
import { readFileSync, writeFileSync } from 'node:fs';

import { launchChromium } from './lib/chromium';
import { fromRoot } from './lib/paths';

const ORANGE = '#C2410C';
const STEAM = '#FED7AA';
const WHITE = '#FFFFFF';

interface Drawing {
  /** The bowl's size. Android's masks keep only a central circle, 61% to 80% of the icon wide. */
  scale: number;
  ground?: 'square' | 'rounded';
  bowl?: string;
  steam?: string;
}

/** A steaming bowl with a tick cut out of it: an order, served. */
function draw({ scale, ground, bowl = WHITE, steam = STEAM }: Drawing): string {
  const corner = ground === 'rounded' ? 22 : 0;
  const wisp = (x: number, y: number) => `M${x} ${y}c-6-6 6-11 0-17`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
  ${ground ? `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ORANGE}"/>` : ''}
  <g transform="scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <mask id="tick" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <rect x="-50" y="-50" width="100" height="100" fill="#fff"/>
      <path d="M-10 11l7 7 13-13" stroke="#000" stroke-width="5.5"/>
    </mask>
    <path d="${wisp(-15, -13)}${wisp(0, -15)}${wisp(15, -13)}" stroke="${steam}" stroke-width="5"/>
    <path d="M-31-4h62a3 3 0 0 1 3 3c-.6 13-8 23-19 28v4a3 3 0 0 1-3 3h-24a3 3 0 0 1-3-3v-4c-11-5-18.4-15-19-28a3 3 0 0 1 3-3z" fill="${bowl}" mask="url(#tick)"/>
  </g>
</svg>
`;
}

const PICTURES: [file: string, pixels: number, Drawing][] = [
  ['assets/icon.png', 1024, { scale: 1, ground: 'square' }],
  ['assets/adaptive-icon.png', 1024, { scale: 0.66 }],
  ['assets/splash.png', 512, { scale: 1.3, bowl: ORANGE, steam: '#B96E3F' }],
  ['public/icons/apple-touch.png', 180, { scale: 1, ground: 'square' }],
  ['public/icons/192.png', 192, { scale: 1, ground: 'rounded' }],
  ['public/icons/512.png', 512, { scale: 1, ground: 'rounded' }],
  ['public/icons/maskable.png', 512, { scale: 0.85, ground: 'square' }],
];

const browser = await launchChromium();
const page = await browser.newPage();

async function toPng(pixels: number, drawing: Drawing): Promise<Buffer> {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<style>* { margin: 0 } svg { display: block }</style>${draw(drawing)}`);
  return page.screenshot({ omitBackground: drawing.ground !== 'square' });
}

for (const [file, pixels, drawing] of PICTURES) {
  writeFileSync(fromRoot('mobile', file), await toPng(pixels, drawing));
}

// The favicon goes inside the page, which spares every load a request.
const favicon = (await toPng(32, { scale: 1.15, ground: 'rounded' })).toString('base64');
const html = fromRoot('mobile/public/index.html');
const link = /(?<=rel="icon"\s+href=")[^"]*/;
writeFileSync(html, readFileSync(html, 'utf8').replace(link, `data:image/png;base64,${favicon}`));
await browser.close();
