import { SCENE } from '@/content/scenes';

import { fill, type Layer, line, type Paint, put, wash } from '../farm/drawing';
import { TUFT } from '../farm/motifs';
import { box, oval, type Spot, stamp } from '../farm/shapes';

/** All of the scene under an edge that runs from its left side to its right. */
export function below(edge: string): string {
  return `${edge}L${SCENE.width} ${SCENE.height}L0 ${SCENE.height}Z`;
}

/** A sky that pales in soft bands towards the horizon. */
export function sky(paint: Paint, glow: Paint, horizon: number): Layer[] {
  const band = (height: number): string =>
    below(stamp('M0 0C70 -9 120 6 190 1Q270 -7 336 -1', [0, horizon - height]));
  return [
    fill(paint, box(0, 0, SCENE.width, SCENE.height, 0)),
    ...[36, 24, 13].map((height) => wash(glow, 0.24, band(height))),
  ];
}

export function tufts(paint: Paint, ...spots: Spot[]): Layer {
  return fill(paint, stamp(stamp(TUFT, [0, 0, 0.6]), ...spots));
}

export function ripples(paint: Paint, ...spots: Spot[]): Layer {
  return line(paint, 1.3, stamp('M-8 0Q-4 2.6 0 0Q4 2.6 8 0', ...spots));
}

export function stones(...spots: Spot[]): Layer[] {
  const stone = [
    fill('stone', 'M-7 0C-9 -8 4 -11 7 -3Q8 1 0 1Z'),
    fill('stoneLight', oval(-1.5, -4.6, 3.6, 1.8)),
  ];
  return put(stone, ...spots);
}

export function reeds(paint: Paint, ...spots: Spot[]): Layer[] {
  const clump = [
    line(paint, 1.4, 'M0 0L-1 -20M3 0Q4 -9 7 -15M-3 0Q-4 -8 -9 -12'),
    line('wood', 3, 'M-1 -17L-1.3 -23M6.4 -14L8.4 -18'),
  ];
  return put(clump, ...spots);
}

/** Far-off fir trees, as plain shapes. */
export function firs(paint: Paint, ...spots: Spot[]): Layer {
  return fill(paint, stamp('M0 -20L5 -11L3 -11L8 0L-8 0L-3 -11L-5 -11Z', ...spots));
}
