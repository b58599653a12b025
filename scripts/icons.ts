// Draws the app's icons. Run with `npx tsx scripts/icons.ts`.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { ponderIcon } from '@/components/art/ponderIcon';

const ASSETS = join(__dirname, '..', 'assets');
const MEADOW = readFileSync(join(ASSETS, 'icon-meadow.svg'), 'utf8');

function ponderOn(backdrop: string, scale: number): string {
  const half = ponderIcon.width / 2;
  const placing = `translate(512 512) scale(${scale}) translate(${-half} ${-half})`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    ${backdrop}<g transform="${placing}">${ponderIcon.body}</g>
  </svg>`;
}

const ICONS = [
  { file: 'icon.png', size: 1024, svg: ponderOn(MEADOW, 1) },
  // Android promises to show only a circle 66/108 as wide as an adaptive icon.
  { file: 'adaptive-icon.png', size: 1024, svg: ponderOn('', 0.68) },
  { file: 'splash.png', size: 1024, svg: ponderOn('', 1.05) },
  { file: 'favicon.png', size: 48, svg: ponderOn('', 1.24) },
];

for (const { file, size, svg } of ICONS) {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: size },
    font: { loadSystemFonts: false },
  });
  writeFileSync(join(ASSETS, file), renderer.render().asPng());
}
