import * as v from 'valibot';

import { say } from '@/i18n';
import { range } from '@/lib/lists';
import { DIFFICULTIES } from '@/puzzles/contract';
import { ordering } from '@/puzzles/ordering';
import { walkSteps } from '@/puzzles/progress';
import { generateRounds } from '@/puzzles/registry';

import { numbersOf } from '../clueReading';
import { describePromises } from '../promises';
import { orderingExaminer as examiner } from './examiner';

describePromises('ordering', examiner);

const clue = (kind, ...animals) => ({ kind, animals });

const round = {
  animals: ['cat', 'dog', 'pig', 'cow'],
  line: ['pig', 'cat', 'cow', 'dog'],
  pictured: false,
  clues: [clue('end', 'pig'), clue('justBefore', 'pig', 'cat'), clue('notNextTo', 'dog', 'cat')],
};

it.each(DIFFICULTIES)('uses every clue on the way to the answer at level %i', (difficulty) => {
  const rounds = range(50).flatMap((seed) =>
    generateRounds({ puzzleType: 'ordering', difficulty, seed: String(seed) }),
  );
  for (const each of rounds) {
    const lit = walkSteps(ordering, each, {}).steps.flatMap(({ nudge }) => nudge.focus);
    expect(new Set(numbersOf('clue', lit)).size).toBe(each.clues.length);
  }
});

describe('a line of four', () => {
  it('is explained one animal at a time', () => {
    const { steps } = walkSteps(ordering, round, {});
    expect(steps.map(({ worked }) => say(worked.message))).toEqual([
      'Clue 1 puts Pig in place 1 or 4. Of those, only place 1 works with clue 2.',
      'Pig is just before Cat. So Cat goes in place 2.',
      'Dog is not next to Cat. So Dog goes in place 4.',
      'Everyone else has a place. That leaves place 3 for Cow.',
    ]);
    expect(steps[0].nudge.focus).toEqual(['clue-0', 'clue-1', 'tile-2', 'slot-0', 'slot-3']);
  });

  it.each([
    [{ 'slot-1': 2 }, 'Pig is first or last. So Pig is not in place 2.'],
    [
      { 'slot-1': 1, 'slot-2': 0 },
      'The line did not fit the lit clue. Dog steps out to try another place.',
    ],
    [{ 'slot-0': 3 }, 'With Cow in place 1, one of the lit clues cannot work. So Cow steps out.'],
  ])('explains the mistake in %j', (answer, words) => {
    expect(say(ordering.nextStep(round, answer).worked.message)).toBe(words);
  });

  it('holds ticked-off clues, but only ones that it has', () => {
    expect(ordering.accepts(round, { 'slot-0': 1, 'clue-0': 'done', 'clue-2': 'done' })).toBe(true);
    expect(ordering.accepts(round, { 'clue-3': 'done' })).toBe(false);
  });

  it.each([
    { line: ['pig', 'cat', 'cow'] },
    { clues: [clue('first', 'goat')] },
    { clues: [clue('between', 'pig', 'cat')] },
  ])('is refused when damaged by %j', (damage) => {
    expect(v.is(ordering.schema, round)).toBe(true);
    expect(v.is(ordering.schema, { ...round, ...damage })).toBe(false);
  });
});

describe('a spoilt line', () => {
  it.each([
    ['a clue is dropped', round.clues.slice(0, 2)],
    ['"just before" is "somewhere before"', round.clues.with(1, clue('before', 'pig', 'cat'))],
  ])('has two answers when %s', (_, clues) => {
    expect(examiner.solutions({ ...round, clues })).toHaveLength(2);
    expect(() => walkSteps(ordering, { ...round, clues }, {})).toThrow('do not settle');
  });

  it('is refused when its one answer takes three clues at once', () => {
    const clues = range(3).map((place) => clue('before', ...round.line.slice(place, place + 2)));
    expect(examiner.solutions({ ...round, clues })).toHaveLength(1);
    expect(() => ordering.nextStep({ ...round, clues }, {})).toThrow('do not settle');
  });

  it('is caught when a hint leaves out a clue that it uses', () => {
    const step = ordering.nextStep(round, {});
    const nudge = { ...step.nudge, focus: ['clue-0', 'slot-0', 'slot-3'] };
    expect(() => examiner.inspectStep(round, {}, { ...step, nudge })).toThrow('A guess');
  });
});
