import type { Hands } from '../support/puzzles';

/** One tap makes any move: on the card that is chosen, or else on the one taken back. */
export const choiceHands: Hands<unknown> = {
  tap(app, move) {
    const parts = Object.keys(move);
    return app.tap(`board-${parts.find((part) => move[part] !== null) ?? parts[0]}`);
  },
};
