import { memory as game, TURN_BACK } from '@/games/memory';
import { range } from '@/lib/lists';
import { seededRandom } from '@/lib/random';

import { after } from './playing';

const { faces } = after(game, []);
const pairs = (...wanted: number[]) =>
  wanted.flatMap((face) => [faces.indexOf(face), faces.lastIndexOf(face)]);
const MISS = [faces.indexOf(6), faces.indexOf(7)];

test('deals eight pairs, in an order that the seed alone decides', () => {
  const deal = (seed: string) => game.start(seededRandom(seed)).faces;
  expect([...deal('one')].sort().join('')).toBe('0011223344556677');
  expect(deal('one')).toEqual(deal('one'));
  expect(deal('one')).not.toEqual(deal('two'));
});

test('the same card cannot be turned twice', () => {
  expect(game.legalMoves(after(game, [0]))).toEqual(range(16).slice(1));
});

test('a match wins both cards and earns another go', () => {
  const state = after(game, pairs(0));
  expect(state).toMatchObject({ turn: 'a', goAgain: true, turned: [], lastPair: pairs(0) });
  expect(range(16).filter((card) => state.wonBy[card] === 'a')).toEqual(pairs(0));
  expect(game.legalMoves(state)).toEqual(range(16).filter((card) => faces[card] !== 0));
});

test('a miss stays face up, with no third card, until it is turned back', () => {
  const missed = after(game, MISS);
  expect(missed).toMatchObject({ turn: 'a', turned: MISS });
  expect(game.legalMoves(missed)).toEqual([TURN_BACK]);

  const passed = game.play(missed, TURN_BACK);
  expect(passed).toMatchObject({ turn: 'b', turned: [], faces });
  expect(game.legalMoves(passed)).toEqual(range(16));
});

test('an earned go lasts until the turn passes', () => {
  expect(after(game, [...pairs(0), MISS[0]]).goAgain).toBe(true);
  expect(after(game, [...pairs(0), ...MISS, TURN_BACK]).goAgain).toBe(false);
});

test.each([
  [5, 'a'],
  [4, 'draw'],
  [3, 'b'],
])('with %i of the 8 pairs to the first player, the outcome is %s', (count, outcome) => {
  const moves = [...pairs(...range(count)), ...MISS, TURN_BACK, ...pairs(...range(8).slice(count))];
  expect(game.outcome(after(game, moves))).toBe(outcome);
});
