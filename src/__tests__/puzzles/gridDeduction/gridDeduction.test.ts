import * as v from 'valibot';

import { say } from '@/i18n';
import { gridDeduction } from '@/puzzles/gridDeduction';
import { gridOf, ruleOf } from '@/puzzles/gridDeduction/grid';
import { spareClue } from '@/puzzles/gridDeduction/spareClue';
import { walkSteps } from '@/puzzles/progress';

import { describePromises } from '../promises';
import { gridDeductionExaminer as examiner } from './examiner';

describePromises('grid_deduction', examiner);

const clue = (kind, animals, things) => ({ kind, animals, things });

// Cells run down each column: 0 to 2 are under the apple, 9 to 11 under the kite.
const round = {
  animals: ['fox', 'owl', 'frog'],
  things: ['apple', 'pear', 'egg', 'kite', 'drum', 'ball'],
  owners: ['fox', 'owl', 'frog', 'fox', 'frog', 'owl'],
  pictured: false,
  clues: [
    clue('link', [], ['apple', 'kite']),
    clue('not', ['owl'], ['apple']),
    clue('not', ['frog'], ['kite']),
    clue('not', ['frog'], ['pear']),
    clue('notLink', [], ['pear', 'drum']),
  ],
};
const withClues = (clues) => ({ ...round, clues });

describe('a grid with two categories', () => {
  it('is explained one tick at a time', () => {
    const { steps } = walkSteps(gridDeduction, round, {});
    expect(steps.map(({ worked }) => say(worked.message))).toEqual([
      'Frog cannot have the apple or the pear. That leaves the egg.',
      'Owl cannot have the apple or the egg. That leaves the pear.',
      'Fox cannot have the pear or the egg. That leaves the apple.',
      'Fox has the apple, and the kite goes with it. So Fox has the kite too.',
      'Owl cannot have the kite or the drum. That leaves the ball.',
      'Frog cannot have the kite or the ball. That leaves the drum.',
    ]);
  });

  it('lights the clue and the whole line, and crosses what forces the tick', () => {
    const step = gridDeduction.nextStep(round, {
      'cell-0': 'yes',
      'cell-4': 'yes',
      'cell-8': 'yes',
    });
    expect(step.nudge.focus).toEqual(['clue-0', 'cell-9', 'cell-10', 'cell-11', 'cell-0']);
    expect(step.move).toEqual({ 'cell-9': 'yes', 'cell-10': 'no', 'cell-11': 'no' });
  });

  it.each([
    [
      { 'cell-1': 'yes' },
      'The lit clue shows that Owl cannot have the apple. So that tick comes off.',
    ],
    [{ 'cell-0': 'no' }, 'No clue stops Fox from having the apple. So that cross comes off.'],
    [
      { 'cell-0': 'yes', 'cell-6': 'yes' },
      'Fox has the apple, so cannot have the egg too. That tick comes off.',
    ],
    [
      { 'cell-12': 'yes' },
      'If Fox has the drum, one of the lit clues cannot work. So that tick comes off.',
    ],
  ])('explains the mistake in %j', (answer, words) => {
    expect(say(gridDeduction.nextStep(round, answer).worked.message)).toBe(words);
  });

  it('needs only the ticks, and never judges a ticked-off clue', () => {
    const answer = Object.fromEntries([0, 4, 8, 9, 14, 16].map((cell) => [`cell-${cell}`, 'yes']));
    expect(gridDeduction.check(round, { ...answer, 'clue-1': 'done' })).toEqual({
      wrong: [],
      filled: true,
    });
  });

  it.each([{ 'cell-18': 'yes' }, { 'cell-0': 1 }, { 'clue-5': 'done' }, { 'clue-0': 'yes' }])(
    'cannot hold %j',
    (answer) => expect(gridDeduction.accepts(round, answer)).toBe(false),
  );

  it.each([
    { owners: ['fox', 'fox', 'frog', 'fox', 'frog', 'owl'] },
    { clues: [clue('not', ['bear'], ['apple'])] },
    { clues: [clue('link', [], ['apple'])] },
  ])('is refused when damaged by %j', (damage) => {
    expect(v.is(gridDeduction.schema, round)).toBe(true);
    expect(v.is(gridDeduction.schema, { ...round, ...damage })).toBe(false);
  });
});

describe('a spoilt grid', () => {
  it('has two answers once a clue is dropped', () => {
    expect(examiner.solutions(round)).toHaveLength(1);
    expect(examiner.solutions(withClues(round.clues.slice(0, 4)))).toHaveLength(2);
  });

  it('is caught by the app and the examiner alike when a clue adds nothing', () => {
    const padded = withClues([...round.clues, clue('not', ['owl'], ['egg'])].reverse());
    const grid = gridOf(padded);
    expect(
      spareClue(
        grid,
        padded.clues.map((each) => ruleOf(padded, grid, each)),
      ),
    ).toBe(0);
    expect(() => examiner.inspectPage([padded], 4)).toThrow(
      'Adds nothing: Owl does not have the egg.',
    );
  });

  it('is caught when a hint leaves out a clue that it uses', () => {
    const step = gridDeduction.nextStep(round, {});
    const nudge = { ...step.nudge, focus: step.nudge.focus.slice(1) };
    expect(() => examiner.inspectStep(round, {}, { ...step, nudge })).toThrow('A guess');
  });
});
