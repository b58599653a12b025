import { placeOf, ultimateTicTacToe as game, type UltimateState } from '@/games/ultimateTicTacToe';

import { after } from './playing';

/** Each move is written as its board and then its cell, which is the move in base nine. */
const played = (moves: string) =>
  after(
    game,
    moves.split(' ').map((move) => parseInt(move, 9)),
  );

const playableBoards = (state: UltimateState) => [
  ...new Set(game.legalMoves(state).map((move) => placeOf(move).board)),
];

test('has the known number of move sequences of length 1 to 6', () => {
  const counts = [0, 0, 0, 0, 0, 0];
  function walk(state: UltimateState, depth: number) {
    const moves = game.legalMoves(state);
    counts[depth] += moves.length;
    if (depth + 1 < counts.length) moves.forEach((move) => walk(game.play(state, move), depth + 1));
  }
  walk(after(game, []), 0);
  expect(counts).toEqual([81, 720, 6336, 55080, 473256, 4020960]);
});

test('the cell played sends the other player to that board', () => {
  expect(playableBoards(played('05'))).toEqual([5]);
});

test('a won board is closed, and being sent there gives a free choice', () => {
  const state = played('01 10 02 20 00');
  expect(state.results[0]).toBe('a');
  expect(playableBoards(state)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('a full board is closed and completes nobody’s line', () => {
  const start = after(game, []);
  const state = game.play(
    {
      ...start,
      boards: [[null, 'b', 'a', 'a', 'b', 'b', 'b', 'a', 'a'], ...start.boards.slice(1)],
      results: [null, 'a', 'a', 'b', null, null, 'b', null, null],
    },
    0,
  );
  expect(state.results[0]).toBe('draw');
  expect(playableBoards(state)).toEqual([4, 5, 7, 8]);
  expect(game.outcome(game.play(state, 40))).toBeNull();
});

test('three boards in a line win', () => {
  const state = played('05 52 23 31 16 61 18 81 17 70 03 32 24 41 25 50 04');
  expect(game.outcome(state)).toBe('a');
  expect(state.winningLines).toEqual([[0, 1, 2]]);
});

test('no move left is a draw, even with the boards split five to four', () => {
  const state = played(
    '54 41 16 61 12 23 33 35 50 06 63 38 84 48 87 78 80 08 82 26 67 72 22 21 ' +
      '14 40 00 05 53 34 43 32 24 42 28 86 60 02 27 75 52 20 66 85 56 83 81',
  );
  const boardsWon = ['a', 'b'].map(
    (side) => state.results.filter((result) => result === side).length,
  );
  expect(boardsWon.sort()).toEqual([4, 5]);
  expect(game.outcome(state)).toBe('draw');
});
