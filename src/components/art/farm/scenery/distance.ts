import { range } from '@/lib/lists';

import { fill, type Layer, line, type Paint, plump, put, wash } from '../drawing';
import { arch, box, dots, oval, point, type Spot, stamp, wheel } from '../shapes';
import { hill, levelAt, type Ridge, ridge, type Vista } from './vista';

const CROPS: Paint[] = ['grass', 'yellowLight', 'grassLight', 'sand'];

/** The x of things set `gap` apart, from the left edge to past the right one. */
function across({ width, zoom }: Vista, gap: number): number[] {
  return range(Math.ceil(width / (gap * zoom)) + 1).map((index) => index * gap * zoom);
}

export function clouds(vista: Vista): Layer[] {
  const puffs = box(-42, -16, 84, 16, 8) + dots(13, [-20, -15], [0, -21, 1.4], [21, -14, 0.95]);
  const spots = across(vista, 135).map((x, index): Spot => {
    const altitude = 0.3 + ((index * 0.62 + 0.55) % 1) * 0.55;
    const size = 0.6 + ((index * 0.41 + 0.7) % 1) * 0.4;
    return [
      x + 36 * vista.zoom,
      14 * vista.zoom + (vista.horizon - 60 * vista.zoom) * altitude,
      size * vista.zoom,
    ];
  });
  const underside = 'M-41 -5Q-20 -2 -8 -7Q8 -1 22 -7Q32 -4 42 -8Q42 0 34 0L-34 0Q-40 0 -41 -5Z';
  return put([wash('cloud', 0.9, puffs), wash('sky', 0.3, underside)], ...spots);
}

function windmill(): Layer[] {
  const sails = (outline: string): string =>
    stamp(stamp(outline, ...wheel(0, 0, 4)), [0, -30, 1, 32]);
  return [
    fill('cream', 'M-10 4L-6 -28L6 -28L10 4Z'),
    fill('creamShade', 'M4 4L2 -28L6 -28L10 4Z'),
    plump('redLight', 1.5, arch(-6.5, -36, 13, 9), arch(-2.5, -6, 4, 7)),
    plump('white', 1, sails(box(0, -23, 6, 17, 1))),
    line('wood', 1.3, sails('M0 0L0 -23')),
  ];
}

/** Fields that slant down a hillside, with a hedge between each pair. */
function patchwork(vista: Vista, top: Ridge): Layer[] {
  const gap = 52;
  const { zoom } = vista;
  const bend = (x: number): string => point(x - 22 * zoom, top(x) + 12 * zoom);
  const foot = (x: number): string => point(x - 44 * zoom, vista.horizon + 36 * zoom);
  const hedge = (x: number): string => `${point(x, top(x))}Q${bend(x)} ${foot(x)}`;
  const field = (x: number): string => {
    const edge = range(6).map((step) => x + (step * gap * zoom) / 6);
    const brow = edge.map((along) => point(along, top(along))).join('L');
    return `M${brow}L${hedge(x + gap * zoom)}L${foot(x)}Q${bend(x)} ${point(x, top(x))}Z`;
  };
  const starts = across(vista, gap);
  return [
    ...CROPS.map((crop, turn) =>
      fill(crop, ...starts.filter((_x, index) => index % CROPS.length === turn).map(field)),
    ),
    line('grassDeep', 2 * zoom, ...starts.map((x) => `M${hedge(x)}`)),
  ];
}

export function farHills(vista: Vista): Layer[] {
  const { width, horizon, zoom } = vista;
  const farthest = ridge(vista, horizon - 33 * zoom, 10, 230, 0.9);
  const fields = ridge(vista, horizon - 18 * zoom, 7, 290, 3.3);
  const copse = [
    line('wood', 1.6, 'M0 2L0 -5M10 3L10 -3'),
    fill('grassShade', oval(0, -10, 5.5, 8), oval(10, -6, 5)),
    fill('grassDeep', oval(-1.3, -11.5, 3.6, 5.6), oval(9, -7, 3.3)),
  ];
  const millX = Math.max(width * 0.09, 42 * zoom);
  const copses = across(vista, 84)
    .map((x, index) => x + 24 * zoom * Math.sin(index * 2.2))
    .filter((x) => Math.abs(x - millX) > 30 * zoom)
    .map((x): Spot => [x, fields(x) + zoom, zoom * (0.9 + 0.2 * Math.sin(x))]);
  return [
    fill('farHill', hill(vista, farthest, levelAt(vista, 0.2))),
    ...patchwork(vista, fields),
    ...put(copse, ...copses),
    ...put(windmill(), [millX, fields(millX) + 6 * zoom, zoom * 0.85]),
  ];
}
