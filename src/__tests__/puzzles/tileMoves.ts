import type { Random } from '@/lib/random';
import type { Answer, Move } from '@/puzzles/contract';
import { placeTile, slotOf, takeBack } from '@/puzzles/tiles';

/** Any move that a board of tiles offers: a tile is placed, moved, swapped or taken back. */
export function randomTileMove(
  answer: Answer,
  slotCount: number,
  tileCount: number,
  random: Random,
): Move {
  const tile = random.int(0, tileCount - 1);
  const slot = random.int(0, slotCount - 1);
  return slotOf(answer, tile) === slot ? takeBack(slot) : placeTile(answer, tile, slot);
}
