import { countHeld } from '@/games/claims';
import { dotsAndBoxes as game, dotsAndBoxesOn, type DotsAndBoxesState } from '@/games/dotsAndBoxes';
import { range } from '@/lib/lists';

import { after } from './playing';

function marginUnderBestPlay(rows: number, columns: number) {
  const field = dotsAndBoxesOn(rows, columns);
  const known = new Map<number, number>();

  // What is still to gain depends only on which lines are drawn, kept here as bits.
  function bestGain(state: DotsAndBoxesState, drawn: number): number {
    if (!known.has(drawn)) {
      const gains = field.legalMoves(state).map((line) => {
        const next = field.play(state, line);
        const closed = countHeld(next.boxes, state.turn) - countHeld(state.boxes, state.turn);
        const later = bestGain(next, drawn | (1 << line));
        return next.turn === state.turn ? closed + later : closed - later;
      });
      known.set(drawn, gains.length > 0 ? Math.max(...gains) : 0);
    }
    return known.get(drawn) as number;
  }
  return bestGain(after(field, []), 0);
}

test.each([
  [1, 1, -1],
  [1, 2, 0],
  [2, 2, 2],
  [2, 3, -2],
])('on %i×%i boxes the first player’s margin under best play is %i', (rows, columns, margin) => {
  expect(marginUnderBestPlay(rows, columns)).toBe(margin);
});

test('starts with 24 lines around 9 boxes', () => {
  const state = after(game, []);
  expect(game.legalMoves(state)).toEqual(range(24));
  expect(state.boxes).toHaveLength(9);
});

test('closing a box scores it and earns another move', () => {
  const state = after(game, [0, 3, 12, 13]);
  expect(state).toMatchObject({ turn: 'b', goAgain: true });
  expect(state.boxes.slice(0, 2)).toEqual(['b', null]);
});

test('a line that closes two boxes scores both and earns one move', () => {
  const doubleClose = [0, 1, 3, 4, 12, 14, 13];
  const state = after(game, doubleClose);
  expect(state).toMatchObject({ turn: 'a', goAgain: true });
  expect(state.boxes.slice(0, 3)).toEqual(['a', 'a', null]);
  expect(after(game, [...doubleClose, 11])).toMatchObject({ turn: 'b', goAgain: false });
});

test('the side with more boxes wins', () => {
  const state = after(game, range(24));
  expect(state.boxes.join('')).toBe('bbbaaabbb');
  expect(game.outcome(state)).toBe('b');
});
