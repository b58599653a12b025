import type { SpotRound } from '@/puzzles/spotDifference/round';

import type { Hands } from '../support/puzzles';

export const spotDifferenceHands: Hands<SpotRound> = {
  async tap(app, move, _round, answer) {
    // Either picture takes a tap, so the two take turns.
    const picture = (Object.keys(answer).length % 2) + 1;
    await app.tap(...Object.keys(move).map((part) => `board-picture-${picture}-${part}`));
  },
};
