import { allDifferent, at, range } from '@/lib/lists';

import type { Answer, Move, Part, Verdict } from './contract';

// Slots and tiles are numbered from 0. An answer gives each filled slot the number of its tile.

const SLOT = 'slot-';

export function slotPart(slot: number): Part {
  return `${SLOT}${slot}`;
}

/** Lights a tile up wherever it is, at home or in a slot. */
export function tilePart(tile: number): Part {
  return `tile-${tile}`;
}

export function tileIn(answer: Answer, slot: number): number | undefined {
  const entry = answer[slotPart(slot)];
  return typeof entry === 'number' ? entry : undefined;
}

export function slotOf(answer: Answer, tile: number): number | undefined {
  const part = Object.keys(answer).find((filled) => answer[filled] === tile);
  return part === undefined ? undefined : Number(part.slice(SLOT.length));
}

export function emptySlots(answer: Answer, slotCount: number): number[] {
  return range(slotCount).filter((slot) => tileIn(answer, slot) === undefined);
}

/** A tile already in the slot goes to where the new one came from: its slot, or else home. */
export function placeTile(answer: Answer, tile: number, slot: number): Move {
  const from = slotOf(answer, tile);
  const vacated = from === undefined ? {} : { [slotPart(from)]: tileIn(answer, slot) ?? null };
  return { ...vacated, [slotPart(slot)]: tile };
}

export function takeBack(slot: number): Move {
  return { [slotPart(slot)]: null };
}

export function acceptsTiles(answer: Answer, slotCount: number, tileCount: number): boolean {
  const parts = range(slotCount).map(slotPart);
  const tiles: unknown[] = range(tileCount);
  return (
    Object.entries(answer).every(([part, tile]) => parts.includes(part) && tiles.includes(tile)) &&
    allDifferent(Object.values(answer))
  );
}

export type Fits = (tile: number, slot: number) => boolean;

export interface Placement {
  tile: number;
  slot: number;
}

export function misplacedTiles(answer: Answer, slotCount: number, fits: Fits): Placement[] {
  return range(slotCount).flatMap((slot) => {
    const tile = tileIn(answer, slot);
    return tile === undefined || fits(tile, slot) ? [] : [{ tile, slot }];
  });
}

export function checkTiles(answer: Answer, slotCount: number, fits: Fits): Verdict {
  return {
    wrong: misplacedTiles(answer, slotCount, fits).map(({ slot }) => slotPart(slot)),
    filled: emptySlots(answer, slotCount).length === 0,
  };
}

export interface TileStep extends Placement {
  /** The tile that is in the slot by mistake. */
  intruder: number | undefined;
  /** The right tile and a wrong one to weigh against it, if any is left, in their order at home. */
  shortlist: number[];
}

/** Where slots can be settled in any order: the first wrong slot, or else the first empty one. */
export function nextTileStep(
  answer: Answer,
  slotCount: number,
  tileCount: number,
  fits: Fits,
): TileStep {
  const [mistake] = misplacedTiles(answer, slotCount, fits);
  const slot = mistake?.slot ?? at(emptySlots(answer, slotCount), 0);
  const unsettled = range(tileCount).filter((tile) => {
    const place = slotOf(answer, tile);
    return place === undefined || !fits(tile, place);
  });
  const fitting = unsettled.filter((other) => fits(other, slot));
  const rivals = unsettled.filter((other) => !fits(other, slot));
  const tile = at(fitting, 0);
  // The rival varies with the right tile, so that neither end of the shortlist is a safe bet.
  const rival = rivals[(tile + slot) % 2 === 0 ? 0 : rivals.length - 1];
  const shortlist = unsettled.filter((other) => other === tile || other === rival);
  return { slot, tile, intruder: mistake?.tile, shortlist };
}
