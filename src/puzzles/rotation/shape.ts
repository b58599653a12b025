import { at, range } from '@/lib/lists';

/** Rows of squares and gaps with no empty border, such as `['###', '.#.']`. */
export type Shape = readonly string[];

export const SQUARE = '#';
const GAP = '.';

export interface Square {
  x: number;
  y: number;
}

export function widthOf(shape: Shape): number {
  return at(shape, 0).length;
}

export function spanOf(shape: Shape): number {
  return Math.max(widthOf(shape), shape.length);
}

export function shapeOf(squares: readonly Square[]): Shape {
  const columns = squares.map(({ x }) => x);
  const rows = squares.map(({ y }) => y);
  const left = Math.min(...columns);
  const top = Math.min(...rows);
  const width = Math.max(...columns) - left + 1;
  const marks = range(Math.max(...rows) - top + 1).map(() => Array<string>(width).fill(GAP));
  for (const { x, y } of squares) at(marks, y - top)[x - left] = SQUARE;
  return marks.map((row) => row.join(''));
}

/** The empty places that share a side with one square of a shape. */
export function spacesBeside({ x, y }: Square, squares: readonly Square[]): Square[] {
  return [
    { x: x + 1, y },
    { x: x - 1, y },
    { x, y: y + 1 },
    { x, y: y - 1 },
  ].filter((space) => !squares.some((square) => square.x === space.x && square.y === space.y));
}

/** A quarter turn clockwise. */
function turned(shape: Shape): Shape {
  return range(widthOf(shape)).map((x) => shape.reduce((column, row) => row[x] + column, ''));
}

/** The shape after 0, 1, 2 and 3 quarter turns clockwise. */
export function turnsOf(shape: Shape): Shape[] {
  const quarter = turned(shape);
  const half = turned(quarter);
  return [shape, quarter, half, turned(half)];
}

export function mirrored(shape: Shape): Shape {
  return [...shape].reverse();
}

export function looksLike(shape: Shape, other: Shape): boolean {
  return shape.length === other.length && shape.every((row, y) => row === other[y]);
}

export function isTurnOf(shape: Shape, other: Shape): boolean {
  return turnsOf(other).some((turn) => looksLike(shape, turn));
}

/** The most squares in one straight line, which no turn can change. */
export function longestLine(shape: Shape): number {
  const runs = [...shape, ...turned(shape)].join(GAP).split(GAP);
  return Math.max(...runs.map((run) => run.length));
}
