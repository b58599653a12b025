import { fourInARow as game, LINES_OF_FOUR, type FourInARowState } from '@/games/fourInARow';

import { after } from './playing';

const played = (columns: string) => after(game, [...columns].map(Number));

test('has 69 winning lines', () => {
  expect(LINES_OF_FOUR).toHaveLength(69);
  expect(new Set(LINES_OF_FOUR.map(String)).size).toBe(69);
});

test('has the known number of positions after 1 to 8 discs (OEIS A212693)', () => {
  const counts = [];
  let positions = [played('')];
  while (counts.length < 8) {
    const reached = new Map<string, FourInARowState>();
    for (const state of positions) {
      for (const column of game.legalMoves(state)) {
        const next = game.play(state, column);
        reached.set(next.cells.join(), next);
      }
    }
    positions = [...reached.values()];
    counts.push(positions.length);
  }
  expect(counts).toEqual([7, 49, 238, 1120, 4263, 16422, 54859, 184275]);
});

test('a disc falls to the lowest free cell, and a full column takes no more', () => {
  expect(played('3').lastCell).toBe(38);
  expect(played('33').lastCell).toBe(31);
  expect(game.legalMoves(played('333333'))).toEqual([0, 1, 2, 4, 5, 6]);
});

test.each([
  ['across', '0011223', [35, 36, 37, 38]],
  ['up', '0101010', [14, 21, 28, 35]],
  ['on a rising slant', '01122323363', [17, 23, 29, 35]],
  ['on a falling slant', '65544343303', [17, 25, 33, 41]],
])('four %s win', (_direction, columns, line) => {
  const state = played(columns);
  expect(game.outcome(state)).toBe('a');
  expect(state.winningLines).toEqual([line]);
});

test('a full board with no line is a draw', () => {
  expect(game.outcome(played('160045341236234511563552043164212425300066'))).toBe('draw');
});

test('the very last disc can still win', () => {
  expect(game.outcome(played('456444341232530611460223056031100536126255'))).toBe('b');
});
