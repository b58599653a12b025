import * as v from 'valibot';

import { say } from '@/i18n';
import { range } from '@/lib/lists';
import { seededRandom } from '@/lib/random';
import { patternMatch } from '@/puzzles/patternMatch';

import { choiceOf } from '../choiceMoves';
import { ladybird } from '../ladybird';
import { describePromises } from '../promises';
import { patternMatchExaminer as examiner } from './examiner';

describePromises('pattern_match', examiner);

const repeat = {
  shows: 'repeat',
  slots: ['duck', 'duck', 'frog', 'duck', 'duck', 'frog', 'duck', null],
  options: ['frog', 'duck', 'crab'],
  period: 3,
};

const SHELLS = ['spots', 'stars', 'hearts'];

/** A grid with one shell to a row, these counts, and the gap last. */
const gridOf = (counts, offered) => ({
  shows: 'grid',
  slots: [
    ...counts.map((count, slot) => ladybird({ count, shell: SHELLS[Math.floor(slot / 3)] })),
    null,
  ],
  options: offered.flatMap((count) =>
    ['hearts', 'stars'].map((shell) => ladybird({ count, shell })),
  ),
  rules: [
    { feature: 'count', way: 'adds' },
    { feature: 'shell', way: 'rows' },
  ],
});
const sums = gridOf([2, 1, 3, 1, 3, 4, 3, 2], [5, 6]);

const inspecting = (round, level) => () => examiner.inspectPage(Array(5).fill(round), level);

describe('the examiner', () => {
  it('finds the one answer of a sound round', () => {
    expect(examiner.solutions(repeat)).toEqual([choiceOf(1)]);
    expect(examiner.solutions(sums)).toEqual([choiceOf(0)]);
  });

  it('finds two rules that fit and disagree', () => {
    const addsOrClimbs = gridOf([1, 2, 3, 2, 4, 6, 2, 3], [5, 4]);
    expect(examiner.solutions(addsOrClimbs)).toEqual([choiceOf(0), choiceOf(2)]);
  });

  it('refuses fewer than two full repeats', () => {
    const slots = ['duck', 'frog', 'frog', 'duck', 'frog', null];
    expect(inspecting({ ...repeat, slots }, 1)).toThrow('Fewer than two full repeats');
  });

  it('refuses twin options', () => {
    expect(inspecting({ ...repeat, options: ['frog', 'duck', 'frog'] }, 1)).toThrow('Twin options');
  });

  it('refuses options that are each one change from the answer', () => {
    const changes = [{}, { count: 6 }, { shell: 'stars' }, { perch: 'log' }];
    const options = changes.map((change) => ({ ...sums.options[0], ...change }));
    expect(inspecting({ ...sums, options }, 4)).toThrow('One option stands out');
  });
});

describe('the options alone', () => {
  it.each([3, 4, 5])('do not favour the larger or the smaller count at level %i', (level) => {
    const rounds = range(300)
      .flatMap((seed) => patternMatch.generate(level, seededRandom(`${seed}`)))
      .filter(({ options }) => options.some(({ count }) => count !== options[0].count));
    const larger = rounds.filter((round) => {
      const right = round.options[examiner.rightOption(round).index];
      return round.options.some(({ count }) => count < right.count);
    });
    expect(larger.length / rounds.length).toBeCloseTo(0.5, 1);
  });
});

describe('hints', () => {
  it('light the part that repeats', () => {
    const { nudge, worked } = patternMatch.nextStep(repeat, {});
    expect(nudge.focus).toEqual(['slot-0', 'slot-1', 'slot-2']);
    expect(worked.focus).toEqual(['slot-1', 'slot-4', 'slot-7', 'card-1']);
    expect(say(worked.message)).toBe('It keeps going duck, duck, frog. So the duck fits.');
  });

  it.each([
    [{}, 'Count the shapes in a full row: 1, 3, 4. How do the first two make the last?'],
    [choiceOf(1), 'That card has stars. But it has to match the rest of its row.'],
    [choiceOf(2), 'That card has 6 shapes. But the first two in a row add up to the last.'],
  ])('speak of the rule that matters for %j', (answer, words) => {
    expect(say(patternMatch.nextStep(sums, answer).nudge.message)).toBe(words);
  });

  it('give a reason for each rule', () => {
    expect(say(patternMatch.nextStep(sums, {}).worked.message)).toBe(
      'Add the first two: it has 5 shapes. Each one in its row has hearts.',
    );
  });
});

describe('a saved round', () => {
  it.each([
    [repeat, { period: 2 }],
    [repeat, { slots: repeat.slots.slice(0, -1) }],
    [repeat, { options: ['duck', 'duck', 'frog'] }],
    [sums, { rules: [] }],
    [sums, { slots: sums.slots.slice(1) }],
  ])('is refused once damaged (%#)', (round, damage) => {
    expect(v.is(patternMatch.schema, round)).toBe(true);
    expect(v.is(patternMatch.schema, { ...round, ...damage })).toBe(false);
  });
});
