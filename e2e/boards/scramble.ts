import { applyMove } from '@/puzzles/contract';

import type { Hands } from '../support/puzzles';
import { tileHands } from './tiles';

export const scrambleHands: Hands<unknown> = {
  ...tileHands,
  /** Takes back the letters that are to change, then taps each box and the letter for it. */
  async tap(app, move, _round, answer) {
    const wanted = applyMove(answer, move);
    const changed = Object.keys(move).filter((part) => wanted[part] !== answer[part]);
    for (const part of changed) if (part in answer) await app.tap(`board-${part}`);
    for (const part of changed) {
      if (part in wanted) await app.tap(`board-${part}`, `board-tile-${wanted[part]}`);
    }
  },
};
