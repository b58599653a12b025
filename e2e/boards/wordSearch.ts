import type { WordSearchRound } from '@/puzzles/wordSearch/round';
import { lineOf, rubOutAt } from '@/puzzles/wordSearch/selections';

import type { Hands } from '../support/puzzles';

const letter = (cell) => `board-cell-${cell}`;

/** A move draws one line, which clears any earlier try by itself, or else rubs one out. */
const movingBy = (draw) => async (app, move, round, answer) => {
  const parts = Object.keys(move);
  const drawn = parts.find((part) => move[part] !== null);
  const line = lineOf(round, drawn ?? parts[0]);
  if (drawn) return draw(app, letter(line[0]), letter(line.at(-1)));
  const cell = line.find((tried) => parts[0] in rubOutAt(round, answer, tried));
  return app.tap(letter(cell), letter(cell));
};

export const wordSearchHands: Hands<WordSearchRound> = {
  tap: movingBy((app, start, end) => app.tap(start, end)),
  drag: movingBy((app, start, end) => app.drag(start, end)),
};
