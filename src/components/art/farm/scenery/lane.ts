import { at, range } from '@/lib/lists';

import { fill, type Layer } from '../drawing';
import { oval, type Point, point, type Spot, stamp } from '../shapes';
import { scaleAt, type Vista } from './vista';

const STEPS_PER_BEND = 16;

/** Closely spaced points along a Catmull-Rom curve through every stop. */
export function route(stops: readonly Point[]): Point[] {
  const last = stops.length - 1;
  if (last < 1) return [];
  return range(last * STEPS_PER_BEND + 1).map((step) => {
    const bend = Math.floor(step / STEPS_PER_BEND);
    const share = step / STEPS_PER_BEND - bend;
    const along = (axis: keyof Point): number => {
      const stop = (offset: number): number =>
        at(stops, Math.max(0, Math.min(last, bend + offset)))[axis];
      const [before, from, to, after] = [stop(-1), stop(0), stop(1), stop(2)];
      const cubic = 3 * (from - to) + after - before;
      const square = 2 * before - 5 * from + 4 * to - after;
      return from + (share * (to - before + share * (square + share * cubic))) / 2;
    };
    return { x: along('x'), y: along('y') };
  });
}

export function halfWidthAt(vista: Vista, y: number): number {
  return 29 * scaleAt(vista, y) - 8 * vista.zoom;
}

export function lane(vista: Vista, middle: readonly Point[]): Layer[] {
  if (middle.length === 0) return [];
  const last = middle.length - 1;
  /** The line that runs beside the middle: -1 is the left verge and 1 the right. */
  const beside = (side: number): Point[] =>
    middle.map(({ x, y }, index) => {
      const behind = at(middle, Math.max(0, index - 1));
      const ahead = at(middle, Math.min(last, index + 1));
      const heading = Math.atan2(ahead.y - behind.y, ahead.x - behind.x);
      const reach = side * halfWidthAt(vista, y);
      return { x: x - Math.sin(heading) * reach, y: y + Math.cos(heading) * reach };
    });
  const verges = [...beside(-1), ...beside(1).reverse()].map(({ x, y }) => point(x, y));
  const ends = [at(middle, 0), at(middle, last)].map(({ x, y }) =>
    oval(x, y, halfWidthAt(vista, y)),
  );
  const outline = `M${verges.join('L')}Z${ends.join('')}`;
  const gravel = (side: number, turn: number): string =>
    stamp(
      oval(0, 0, 3.6, 2) + oval(6, 4, 2, 1.3),
      ...beside(side)
        .filter((_point, index) => index % 11 === turn)
        .map(({ x, y }): Spot => [x, y, scaleAt(vista, y)]),
    );
  return [
    fill('sandShade', stamp(outline, [2 * vista.zoom, 2 * vista.zoom])),
    fill('sand', outline),
    fill('sandShade', gravel(-0.5, 3)),
    fill('sandLight', gravel(0.3, 8)),
  ];
}
