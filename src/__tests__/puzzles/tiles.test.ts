import { carry, oneTap, tapThenTap } from '@/components/boards/tiles/handling';
import { applyMove } from '@/puzzles/contract';
import { acceptsTiles, checkTiles } from '@/puzzles/tiles';

const slot = (index) => ({ kind: 'slot' as const, index });
const home = (index) => ({ kind: 'home' as const, index });

function afterTaps(rule, start, spots) {
  let state = { answer: start, chosen: undefined };
  for (const spot of spots) {
    const { move = {}, chosen } = rule(state.answer, state.chosen, spot, 3);
    state = { answer: applyMove(state.answer, move), chosen };
  }
  return state.answer;
}

const TWO_PLACED = { 'slot-0': 2, 'slot-2': 0 };

describe('tap, then tap', () => {
  it.each([
    ['places a tile', [home(1), slot(1)], { ...TWO_PLACED, 'slot-1': 1 }],
    ['takes the slot first too', [slot(1), home(1)], { ...TWO_PLACED, 'slot-1': 1 }],
    ['allows a change of mind', [home(1), home(3), slot(1)], { ...TWO_PLACED, 'slot-1': 3 }],
    ['lets go of a tile tapped twice', [home(1), home(1), slot(1)], TWO_PLACED],
    ['sends a replaced tile home', [home(1), slot(0)], { 'slot-0': 1, 'slot-2': 0 }],
    ['moves a tile along', [slot(0), slot(1)], { 'slot-1': 2, 'slot-2': 0 }],
    ['swaps two tiles', [slot(0), slot(2)], { 'slot-0': 0, 'slot-2': 2 }],
    ['takes back a tile tapped twice', [slot(0), slot(0)], { 'slot-2': 0 }],
    ['calls a tile back from its empty home', [home(2)], { 'slot-2': 0 }],
  ])('%s', (_name, spots, expected) => {
    expect(afterTaps(tapThenTap, TWO_PLACED, spots)).toEqual(expected);
  });
});

describe('one tap', () => {
  it.each([
    ['fills the first gap', [home(1)], { ...TWO_PLACED, 'slot-1': 1 }],
    ['is not undone by a double tap', [home(1), home(1)], { ...TWO_PLACED, 'slot-1': 1 }],
    ['takes a tile back', [slot(0)], { 'slot-2': 0 }],
    ['fills a chosen gap', [slot(0), slot(1), home(1)], { 'slot-1': 1, 'slot-2': 0 }],
  ])('%s', (_name, spots, expected) => {
    expect(afterTaps(oneTap, TWO_PLACED, spots)).toEqual(expected);
  });
});

it('sends a tile home when it is dropped away from the slots', () => {
  expect(carry(TWO_PLACED, slot(0), undefined)).toEqual({ 'slot-0': null });
  expect(carry(TWO_PLACED, home(1), undefined)).toEqual({});
  expect(carry(TWO_PLACED, home(2), slot(1))).toEqual({});
});

it.each([
  [TWO_PLACED, true],
  [{ 'slot-0': 1, 'slot-1': 1 }, false],
  [{ 'slot-3': 0 }, false],
  [{ 'slot-0': 4 }, false],
  [{ 'slot-0': 0.5 }, false],
  [{ 'slot-0': '1' }, false],
])('three slots and four tiles can hold %j: %s', (answer, expected) => {
  expect(acceptsTiles(answer, 3, 4)).toBe(expected);
});

it('marks only the filled slots that are wrong', () => {
  expect(checkTiles(TWO_PLACED, 3, (tile) => tile === 2)).toEqual({
    wrong: ['slot-2'],
    filled: false,
  });
});
