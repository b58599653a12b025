import { CROSS, TICK, type GridRound } from '@/puzzles/gridDeduction/round';

import type { Hands } from '../support/puzzles';

const CYCLE = [null, CROSS, TICK];

export const gridDeductionHands: Hands<GridRound> = {
  async tap(app, move, _round, answer) {
    for (const [part, entry] of Object.entries(move)) {
      const turns = CYCLE.indexOf(entry) - CYCLE.indexOf(answer[part] ?? null) + CYCLE.length;
      const taps = part.startsWith('clue') ? 1 : turns % CYCLE.length;
      await app.tap(...Array(taps).fill(`board-${part}`));
    }
  },
};
