import { range } from '@/lib/lists';

import { otherSide, type Outcome, type Side } from './contract';

/** Who holds a cell, line, box or card. */
export type Claim = Side | null;

/** Cells in a straight row, numbered by rows from the top left. */
export type Line = readonly number[];

export function unclaimed(count: number): Claim[] {
  return range(count).map(() => null);
}

/** A copy of the list with one item changed. */
export function replaced<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  const copy = items.slice();
  copy[index] = item;
  return copy;
}

/** The indexes that nobody holds. */
export function openPlaces(claims: readonly (Outcome | null)[]): number[] {
  const places: number[] = [];
  claims.forEach((claim, place) => {
    if (claim === null) places.push(place);
  });
  return places;
}

export function countHeld(claims: readonly Claim[], side: Side): number {
  return claims.filter((claim) => claim === side).length;
}

/** Who holds more, once everything is held. */
export function majority(claims: readonly Claim[]): Outcome | null {
  if (claims.includes(null)) return null;
  const lead = countHeld(claims, 'a') - countHeld(claims, 'b');
  if (lead === 0) return 'draw';
  return lead > 0 ? 'a' : 'b';
}

const DIRECTIONS = [
  { across: 1, down: 0 },
  { across: 0, down: 1 },
  { across: 1, down: 1 },
  { across: -1, down: 1 },
];

/** Every line of `length` cells on a grid: across, down and on both slants. */
export function straightLines(columns: number, rows: number, length: number): Line[] {
  return range(columns * rows).flatMap((first) =>
    DIRECTIONS.filter(({ across, down }) => {
      const lastColumn = (first % columns) + across * (length - 1);
      const lastRow = Math.floor(first / columns) + down * (length - 1);
      return lastColumn >= 0 && lastColumn < columns && lastRow < rows;
    }).map(({ across, down }) =>
      range(length).map((step) => first + step * (down * columns + across)),
    ),
  );
}

/** The lines that a side holds from end to end. */
export function heldLines(
  lines: readonly Line[],
  claims: readonly (Outcome | null)[],
  side: Side,
): Line[] {
  return lines.filter((line) => line.every((cell) => claims[cell] === side));
}

/** A line wins for the side that has just moved. With no line and no place left, it is a draw. */
export function lineOutcome(
  { turn, winningLines }: { turn: Side; winningLines: readonly Line[] },
  claims: readonly (Outcome | null)[],
): Outcome | null {
  if (winningLines.length > 0) return otherSide(turn);
  return claims.includes(null) ? null : 'draw';
}
