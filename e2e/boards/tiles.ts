import { applyMove, type Answer, type Move } from '@/puzzles/contract';
import { placeTile, slotOf } from '@/puzzles/tiles';

import type { App } from '../support/App';
import type { Hands } from '../support/puzzles';

const slotId = (slot: number) => `board-slot-${slot}`;
const homeId = (tile: number) => `board-tile-${tile}`;

/** Breaks a move into the journeys of single tiles. A tile with no `from` or `to` is at home. */
function* journeysOf(move: Move, before: Answer) {
  const wanted = applyMove(before, move);
  let answer = before;
  for (const tile of Object.values(wanted) as number[]) {
    const [from, to] = [slotOf(answer, tile), slotOf(wanted, tile)];
    if (from !== to) yield { tile, from, to };
    answer = applyMove(answer, placeTile(answer, tile, to));
  }
  for (const tile of Object.values(answer) as number[]) {
    if (slotOf(wanted, tile) === undefined) yield { tile, from: slotOf(answer, tile) };
  }
}

/** Makes a move by carrying each tile between two test ids. */
function carrying(
  carry: (app: App, from: string, to: string) => Promise<void>,
): Hands<unknown>['tap'] {
  return async (app, move, _round, before) => {
    for (const { tile, from, to } of journeysOf(move, before)) {
      const idOf = (slot?: number) => (slot === undefined ? homeId(tile) : slotId(slot));
      await carry(app, idOf(from), idOf(to));
    }
  };
}

export const tileHands: Hands<unknown> = {
  tap: carrying((app, from, to) => app.tap(from, to)),
  drag: carrying((app, from, to) => app.drag(from, to)),
};
