import * as v from 'valibot';

import { allDifferent, at, range, sum } from '@/lib/lists';

import { largestSchema, wholeNumber } from '../blanks';
import type { Answer, Entry, Part } from '../contract';

export const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

export const roundSchema = v.object({
  size: wholeNumber(2, 4),
  /** The finished grid, row by row. The totals follow from it. */
  numbers: v.array(wholeNumber(1, 99)),
  /** The places in `numbers` that the child fills in. */
  gaps: v.pipe(v.array(wholeNumber(0, 15)), v.minLength(1)),
  /** The grid holds each of 1 to 9 once, and the child is told so. */
  eachOnce: v.boolean(),
  largest: largestSchema,
});

export type GridRound = v.InferOutput<typeof roundSchema>;

export function isWellFormed({ size, numbers, gaps, eachOnce, largest }: GridRound): boolean {
  return (
    numbers.length === size * size &&
    numbers.every((number) => number <= largest) &&
    allDifferent(gaps) &&
    gaps.every((gap) => gap in numbers) &&
    (!eachOnce || (size === 3 && DIGITS.every((digit) => numbers.includes(digit))))
  );
}

export interface Line {
  part: Part;
  direction: 'row' | 'column';
  index: number;
  cells: number[];
  total: number;
}

export function cellPart(cell: number): Part {
  return `cell-${cell}`;
}

/** The rows, then the columns. */
export function linesOf({ size, numbers }: GridRound): Line[] {
  const places = range(size);
  const line = (direction: Line['direction'], index: number): Line => {
    const cells = places.map((place) =>
      direction === 'row' ? index * size + place : place * size + index,
    );
    const total = sum(cells.map((cell) => at(numbers, cell)));
    return { part: `${direction}-${index}`, direction, index, cells, total };
  };
  return [
    ...places.map((index) => line('row', index)),
    ...places.map((index) => line('column', index)),
  ];
}

export function solutionOf({ numbers, gaps }: GridRound): Answer {
  return Object.fromEntries(gaps.map((gap) => [cellPart(gap), at(numbers, gap)]));
}

/** What each cell shows: its given number, the child's entry, or nothing. */
export function shownIn({ numbers, gaps }: GridRound, answer: Answer): (Entry | undefined)[] {
  return numbers.map((number, cell) => (gaps.includes(cell) ? answer[cellPart(cell)] : number));
}
