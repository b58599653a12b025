import * as v from 'valibot';

import { say } from '@/i18n';
import { numberGrid } from '@/puzzles/numberGrid';
import { canBeDeduced } from '@/puzzles/numberGrid/deduce';
import { linesOf } from '@/puzzles/numberGrid/round';
import { dotsFor } from '@/puzzles/numberGrid/steps';

import { describePromises } from '../promises';
import { numberGridExaminer as examiner } from './examiner';

describePromises('number_grid', examiner);

const SMALL = { size: 2, numbers: [3, 6, 2, 1], gaps: [1, 3], eachOnce: false, largest: 20 };
// prettier-ignore
const MEDIUM = {
  size: 3,
  numbers: [
    2, 6, 1,
    3, 5, 4,
    7, 2, 8,
  ],
  gaps: [1, 5, 6, 8], eachOnce: false, largest: 99,
};
// prettier-ignore
const EACH_ONCE = {
  size: 3,
  numbers: [
    5, 7, 9,
    8, 1, 6,
    4, 2, 3,
  ],
  gaps: [1, 2, 3, 4, 5, 6, 7], eachOnce: true, largest: 9,
};

function hint(round, answer) {
  const { nudge, worked, move } = numberGrid.nextStep(round, answer);
  const words = ({ message }) => say(message).replace(/\s/g, ' ');
  return { nudge: words(nudge), worked: words(worked), focus: nudge.focus, move };
}

describe('loops', () => {
  it('four gaps at the corners of a box have several fillings, and both solvers say so', () => {
    const looped = { ...SMALL, gaps: [0, 1, 2, 3] };
    expect(examiner.solutions(looped).map((answer) => answer['cell-0'])).toEqual([2, 3, 4, 5]);
    expect(canBeDeduced(looped, linesOf(looped))).toBe(false);
  });

  it('are settled by using each digit once', () => {
    const anyNumbers = { ...EACH_ONCE, eachOnce: false };
    expect(examiner.solutions(EACH_ONCE)).toHaveLength(1);
    expect(canBeDeduced(EACH_ONCE, linesOf(EACH_ONCE))).toBe(true);
    expect(examiner.solutions(anyNumbers).length).toBeGreaterThan(1);
    expect(canBeDeduced(anyNumbers, linesOf(anyNumbers))).toBe(false);
  });
});

describe('hints', () => {
  it('show the smallest grids as dots, and no others', () => {
    const { nudge, focus } = hint(SMALL, {});
    expect(nudge).toBe('3 and what make 9? Count the empty dots.');
    expect(dotsFor(SMALL, focus)).toEqual({ start: 3, rest: 6, restAre: 'missing' });
    expect(dotsFor(MEDIUM, hint(MEDIUM, {}).focus)).toBeUndefined();
  });

  it('mend a mistake before taking an easier step', () => {
    expect(hint(MEDIUM, { 'cell-5': 7 })).toEqual({
      nudge: 'With 7, this row makes 15. 3 + 5 and what make 12?',
      worked: '3 + 5 = 8. It takes 4 more to make 12, so 4 goes here.',
      focus: ['cell-5', 'row-1'],
      move: { 'cell-5': 4 },
    });
  });

  it('try a pair both ways round when no line has one gap', () => {
    expect(hint(EACH_ONCE, {})).toMatchObject({
      worked: 'Only 7 and 9 fit this row. With 9 here, the column cannot make 10. So it is 7.',
      focus: ['cell-1', 'row-0', 'column-1'],
    });
  });

  it.each([
    [MEDIUM, 'cell-8', 20, 'This row must make 17. Add it up with 20 here. Does it work?'],
    [MEDIUM, 'cell-8', 5, '5 will not fit once more gaps are filled. Work out the lit row first.'],
    [EACH_ONCE, 'cell-3', 5, '5 cannot go in both of these. Each number is used just once.'],
  ])('rub out a mistake that cannot be put right yet (%#)', (round, part, entry, nudge) => {
    expect(hint(round, { [part]: entry })).toMatchObject({ nudge, move: { [part]: null } });
  });

  it('are refused by the examiner if the lit line does not force the move', () => {
    const step = { ...numberGrid.nextStep(MEDIUM, {}), move: { 'cell-8': 8 } };
    step.nudge.focus = ['cell-8', 'row-2'];
    expect(() => examiner.inspectStep(MEDIUM, {}, step)).toThrow('do not force');
  });
});

it.each([
  { 'cell-0': 3 },
  { 'cell-1': 21 },
  { 'cell-1': -1 },
  { 'cell-1': 1.5 },
  { 'cell-1': '6' },
])('the board cannot hold %j', (answer) => expect(numberGrid.accepts(SMALL, answer)).toBe(false));

it.each([
  { size: 3 },
  { gaps: [] },
  { gaps: [1, 1] },
  { gaps: [4] },
  { gaps: [0, 1, 2, 3] },
  { eachOnce: true },
  { numbers: [3, 60, 2, 1] },
])('a round damaged with %j is refused', (damage) =>
  expect(v.is(numberGrid.schema, { ...SMALL, ...damage })).toBe(false),
);
