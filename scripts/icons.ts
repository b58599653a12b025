// Draws the app's icons from assets/icon.svg. Run with `npx tsx scripts/icons.ts`.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const ASSETS = join(__dirname, '..', 'assets');
const drawing = readFileSync(join(ASSETS, 'icon.svg'), 'utf8');

/** Ponder without the meadow, centred on a clear square. */
function ponderAlone(scale: number): string {
  const placing = `translate(512 512) scale(${scale}) translate(-506 -546)`;
  return drawing.replace(
    /<\/defs>.*/s,
    `</defs><use href="#ponder" transform="${placing}"/></svg>`,
  );
}

const ICONS = [
  { file: 'icon.png', size: 1024, svg: drawing },
  // Android promises to show only a circle 66/108 as wide as an adaptive icon.
  { file: 'adaptive-icon.png', size: 1024, svg: ponderAlone(0.68) },
  { file: 'splash.png', size: 1024, svg: ponderAlone(1.05) },
  { file: 'favicon.png', size: 48, svg: ponderAlone(1.24) },
];

for (const { file, size, svg } of ICONS) {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: size },
    font: { loadSystemFonts: false },
  });
  writeFileSync(join(ASSETS, file), renderer.render().asPng());
}
