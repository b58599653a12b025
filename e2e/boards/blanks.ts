import type { Hands } from '../support/puzzles';

/** Taps a blank, then types its entry or rubs out what it holds. */
export const blanksHands: Hands<unknown> = {
  async tap(app, move, _round, answer) {
    for (const [part, entry] of Object.entries(move)) {
      const keys =
        entry === null ? [...String(answer[part] ?? '')].fill('erase') : [...String(entry)];
      // A picture that stands for a number is on the board more than once.
      await app.tap(app.find(`board-${part}`).first(), ...keys.map((key) => `pad-${key}`));
    }
  },
};
