import { range } from '@/lib/lists';

import { WAYS, type Way } from './round';

/** A place in a grid or a step across it, in cells. `y` grows downwards. */
export interface Vector {
  x: number;
  y: number;
}

/** Cells in a straight run. A grid's cells are numbered from 0 in reading order. */
export type Line = readonly number[];

// prettier-ignore
export const DIRECTIONS: Record<Way, readonly Vector[]> = {
  across: [{ x: 1, y: 0 }],
  down: [{ x: 0, y: 1 }],
  diagonal: [{ x: 1, y: 1 }, { x: 1, y: -1 }],
  backwards: [{ x: -1, y: 0 }, { x: 0, y: -1 }, { x: -1, y: -1 }, { x: -1, y: 1 }],
};

export const EVERY_DIRECTION = WAYS.flatMap((way) => DIRECTIONS[way]);

export function placeOf(size: number, cell: number): Vector {
  return { x: cell % size, y: Math.floor(cell / size) };
}

function roomAlong(size: number, position: number, step: number): number {
  if (step === 0) return size;
  return step > 0 ? size - position : position + 1;
}

/** How many cells there are from `start` to the edge, counting `start`. */
function roomFrom(size: number, start: number, direction: Vector): number {
  const { x, y } = placeOf(size, start);
  return Math.min(roomAlong(size, x, direction.x), roomAlong(size, y, direction.y));
}

/** Stops short at the edge of the grid. */
export function lineFrom(size: number, start: number, direction: Vector, length: number): Line {
  const stride = direction.y * size + direction.x;
  const reach = Math.min(length, roomFrom(size, start, direction));
  return range(reach).map((step) => start + step * stride);
}

/** Undefined unless the two cells are different and share a row, a column or a diagonal. */
export function lineBetween(size: number, start: number, end: number): Line | undefined {
  const from = placeOf(size, start);
  const to = placeOf(size, end);
  const steps = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y));
  const direction = { x: (to.x - from.x) / steps, y: (to.y - from.y) / steps };
  const straight = Number.isInteger(direction.x) && Number.isInteger(direction.y);
  return straight ? lineFrom(size, start, direction, steps + 1) : undefined;
}

const knownLanes = new Map<string, Line[]>();

/** Every line that crosses the whole grid in one direction. */
export function lanesOf(size: number, direction: Vector): readonly Line[] {
  const key = `${size}/${direction.x}/${direction.y}`;
  const back = { x: -direction.x, y: -direction.y };
  const lanes =
    knownLanes.get(key) ??
    range(size * size)
      .filter((cell) => roomFrom(size, cell, back) === 1)
      .map((cell) => lineFrom(size, cell, direction, size));
  knownLanes.set(key, lanes);
  return lanes;
}

export function isWithin(inner: Line, outer: Line): boolean {
  return inner.every((cell) => outer.includes(cell));
}

export function readLine(letters: ArrayLike<string>, line: Line): string {
  return line.reduce((text, cell) => text + letters[cell], '');
}

export function reversed(text: string): string {
  return text.split('').reverse().join('');
}
