import { range } from '@/lib/lists';
import { seededRandom } from '@/lib/random';

import { fill, type Layer, line, type Paint, put, wash } from '../drawing';
import { bush, flower, LEAF, oak, TUFT } from '../motifs';
import { type Point, point, type Spot, stamp } from '../shapes';
import { halfWidthAt } from './lane';
import { hill, levelAt, type Ridge, ridge, scaleAt, type Vista } from './vista';

function fence(vista: Vista, ground: Ridge, start: number, posts: number): Layer[] {
  const scale = scaleAt(vista, ground(start));
  const step = (start < vista.width / 2 ? 22 : -22) * scale;
  const feet = range(posts).map((index) => start + (index - 0.5) * step);
  const above = (x: number, lift: number): string => point(x, ground(x) + (8 - lift) * scale);
  const rail = (lift: number): string => `M${feet.map((x) => above(x, lift)).join('L')}`;
  return [
    line('wood', 3 * scale, rail(7), rail(16)),
    line('woodLight', 5 * scale, ...feet.map((x) => `M${above(x, 0)}L${above(x, 21)}`)),
  ];
}

export function meadow(vista: Vista): Layer[] {
  const { width, height, horizon, zoom } = vista;
  const paddock = ridge(vista, levelAt(vista, 0.2), 11, 430, 2.2);
  return [
    fill('grassPale', hill(vista, ridge(vista, horizon + 8 * zoom, 8, 440, 0), height)),
    fill('grassLight', hill(vista, paddock, height)),
    fill('grass', hill(vista, ridge(vista, levelAt(vista, 0.5), 15, 520, -1.4), height)),
    fill('grassDeep', hill(vista, ridge(vista, levelAt(vista, 0.86), 14, 480, 2.4), height)),
    ...fence(vista, paddock, 0, 5),
    ...fence(vista, paddock, width, 4),
  ];
}

function posy(petals: Paint, heart: Paint): Layer[] {
  return [
    line('grassShade', 1.5, 'M0 0Q0 -7 -3 -13M1 0Q3 -5 8 -8'),
    fill('grassShade', stamp(LEAF, [0, 0, 0.55, -62], [1, 0, 0.45, 82])),
    ...put(flower(petals, heart), [-3, -14, 0.9], [8, -8, 0.65, 30]),
  ];
}

/** Spots on a loose grid over the meadow, thinning out towards the middle. */
function scatter(vista: Vista): Spot[] {
  const random = seededRandom('meadow');
  const cell = 46 * vista.zoom;
  const top = vista.horizon + 28 * vista.zoom;
  return range(Math.ceil((vista.height - top) / cell)).flatMap((down) =>
    range(Math.ceil(vista.width / cell)).flatMap((along): Spot[] => {
      const x = (along + random.int(15, 85) / 100) * cell;
      const y = top + (down + random.int(15, 85) / 100) * cell;
      const nearEdge = Math.abs((2 * x) / vista.width - 1);
      return random.int(0, 100) < 30 + 70 * nearEdge ? [[x, y, scaleAt(vista, y) * 0.85]] : [];
    }),
  );
}

export function plants(vista: Vista, laneMiddle: readonly Point[]): Layer[] {
  const offLane = ([x, y, scale = 1]: Spot): boolean => {
    const room = halfWidthAt(vista, y) + 18 * scale;
    return laneMiddle.every((step) => (step.x - x) ** 2 + (step.y - y) ** 2 > room ** 2);
  };
  /** A spot measured in from the left edge, or from the right when `inset` is negative. */
  const byEdge = (inset: number, nearness: number, size: number): Spot => {
    const y = levelAt(vista, nearness);
    return [(inset < 0 ? vista.width : 0) + inset * vista.zoom, y, size * scaleAt(vista, y)];
  };
  const small = scatter(vista).filter(offLane);
  // Flowers keep to the margins, where they cannot seem to sprout from a roof drawn on top.
  const flowers = small.filter(
    ([x, y], index) =>
      index % 4 > 0 && (Math.min(x, vista.width - x) < 24 * vista.zoom || y > levelAt(vista, 0.8)),
  );
  const everyThird = (turn: number): Spot[] => flowers.filter((_spot, index) => index % 3 === turn);
  const grow = (motif: Layer[], ...spots: Spot[]): Layer[] => put(motif, ...spots.filter(offLane));
  return [
    wash('leaf', 0.45, stamp(TUFT, ...small.filter((spot) => !flowers.includes(spot)))),
    ...put(posy('white', 'yellow'), ...everyThird(0)),
    ...put(posy('yellowLight', 'orange'), ...everyThird(1)),
    ...put(posy('pinkLight', 'pinkShade'), ...everyThird(2)),
    ...grow(oak(), byEdge(-54, 0.07, 0.85)),
    ...grow(oak(), byEdge(-18, 0.11, 1.2), byEdge(8, 0.12, 1)),
    ...grow(
      bush(),
      byEdge(2, 0.53, 1.1),
      byEdge(-2, 0.5, 1),
      byEdge(44, 1.01, 1.1),
      byEdge(-48, 1.01, 0.9),
    ),
    ...grow(bush(), byEdge(8, 1.01, 1.7), byEdge(-10, 1.01, 1.6)),
  ];
}
