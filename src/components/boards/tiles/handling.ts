import type { Answer, Move } from '@/puzzles/contract';
import { emptySlots, placeTile, slotOf, takeBack, tileIn } from '@/puzzles/tiles';

/** Somewhere a tile can be: a slot, or the home of the tile with the same index. */
export interface Spot {
  kind: 'slot' | 'home';
  index: number;
}

/** What a tap comes to: a move, or a spot that waits for a second tap. */
interface Outcome {
  move?: Move;
  chosen?: Spot;
}

export function isSameSpot(spot: Spot, other: Spot | undefined): boolean {
  return spot.kind === other?.kind && spot.index === other.index;
}

export function tileAt(answer: Answer, { kind, index }: Spot): number | undefined {
  if (kind === 'slot') return tileIn(answer, index);
  return slotOf(answer, index) === undefined ? index : undefined;
}

/** A tile carried anywhere but to a slot goes home. */
export function carry(answer: Answer, from: Spot, to: Spot | undefined): Move {
  const tile = tileAt(answer, from);
  if (tile === undefined) return {};
  if (to?.kind === 'slot') return placeTile(answer, tile, to.index);
  return from.kind === 'slot' ? takeBack(from.index) : {};
}

/** A tile and a slot are tapped in either order. A placed tile tapped twice goes home. */
export function tapThenTap(answer: Answer, chosen: Spot | undefined, spot: Spot): Outcome {
  const awayIn = spot.kind === 'home' ? slotOf(answer, spot.index) : undefined;
  const holdsTile = chosen !== undefined && tileAt(answer, chosen) !== undefined;
  if (awayIn !== undefined) {
    return { move: takeBack(holdsTile && chosen.kind === 'slot' ? chosen.index : awayIn) };
  }
  if (!chosen) return { chosen: spot };
  if (isSameSpot(spot, chosen)) return { move: carry(answer, spot, undefined) };
  if (holdsTile && spot.kind === 'slot') return { move: carry(answer, chosen, spot) };
  const fillsChosen = chosen.kind === 'slot' && tileAt(answer, spot) !== undefined;
  return fillsChosen ? { move: carry(answer, spot, chosen) } : { chosen: spot };
}

/** A tapped tile goes to the chosen slot. With none chosen it hops between home and the line. */
export function oneTap(
  answer: Answer,
  chosen: Spot | undefined,
  spot: Spot,
  slotCount: number,
): Outcome {
  if (tileAt(answer, spot) === undefined) {
    return spot.kind === 'slot' && !isSameSpot(spot, chosen) ? { chosen: spot } : {};
  }
  if (chosen || spot.kind === 'slot') return { move: carry(answer, spot, chosen) };
  const [slot] = emptySlots(answer, slotCount);
  return slot === undefined ? {} : { move: placeTile(answer, spot.index, slot) };
}
