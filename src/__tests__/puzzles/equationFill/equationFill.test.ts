import * as v from 'valibot';

import { say } from '@/i18n';
import { equationFill } from '@/puzzles/equationFill';
import { dotsFor } from '@/puzzles/equationFill/steps';
import { generateRounds } from '@/puzzles/registry';

import { describePromises } from '../promises';
import { answersTo, equationFillExaminer as examiner, printed } from './examiner';

describePromises('equation_fill', examiner);

const sum = (first, sign, second) => ({ first, sign, second });
const single = (first, sign, second, gap) => ({
  kind: 'single',
  sum: sum(first, sign, second),
  gap,
});
const chain = (inner, sign, other, gap) => ({
  kind: 'chain',
  sum: inner,
  side: 'left',
  sign,
  other,
  gap,
});
const page = (...problems) => ({ problems, signs: ['+', '−', '×'], largest: 999 });
const isAdmitted = (problem) => v.is(equationFill.schema, page(problem));

const PICTURES = {
  kind: 'pictures',
  first: { picture: 'apple', value: 8 },
  second: { picture: 'pear', value: 5 },
  twins: false,
  topSign: '+',
  bottomSign: '−',
};

function hint(problem, answer = {}) {
  const { nudge, worked } = equationFill.nextStep(page(problem), answer);
  return [nudge, worked].map(({ message }) => say(message).replace(/\s/g, ' '));
}

describe('second answers', () => {
  it.each([
    ['2 ? 2 = 4', single(2, '+', 2, 'sign'), 2],
    ['4 ? 2 = 2', single(4, '−', 2, 'sign'), 2],
    ['7 ? 1 = 7', single(7, '×', 1, 'sign'), 2],
    ['7 ? 0 = 7', single(7, '+', 0, 'sign'), 2],
    ['0 × ? = 0', single(0, '×', 5, 'second'), 160],
    ['two pictures that could swap', { ...PICTURES, bottomSign: '×' }, 2],
  ])('%s is refused, and the examiner finds them', (_, problem, answers) => {
    expect(isAdmitted(problem)).toBe(false);
    expect(examiner.solutions(page(problem))).toHaveLength(answers);
  });

  it('two gaps in one sum need a second sum to settle them', () => {
    const lines = printed(page(PICTURES));
    expect(answersTo(lines)).toEqual([{ apple: 8, pear: 5 }]);
    expect(answersTo(lines.slice(0, 1))).toHaveLength(14);
  });
});

it.each([
  ['negative', chain(sum(3, '−', 5), '+', 9, 'result')],
  ['fractional', chain(sum(7, '÷', 2), '×', 4, 'result')],
])('a %s step is refused, by the examiner too', (_, problem) => {
  const [{ problems }] = generateRounds({ puzzleType: 'equation_fill', difficulty: 5, seed: '1' });
  expect(isAdmitted(problem)).toBe(false);
  expect(() => examiner.inspectPage([page(problem, ...problems.slice(1))], 5)).toThrow(
    'Out of range',
  );
});

it.each([
  [chain(sum(3, '+', 4), '−', 5, 'result'), '3 + 4 − 5 = gap-0'],
  [chain(sum(9, '−', 4), '+', 2, 'result'), '( 9 − 4 ) + 2 = gap-0'],
  [chain(sum(3, '×', 4), '+', 5, 'other'), '( 3 × 4 ) + gap-0 = 17'],
  [{ ...chain(sum(3, '+', 4), '×', 5, 'first'), side: 'right' }, '5 × ( gap-0 + 4 ) = 35'],
])('brackets are drawn wherever the order could matter (%#)', (problem, line) => {
  expect(printed(page(problem))[0].join(' ')).toBe(line);
});

describe('hints', () => {
  it.each([
    [single(3, '+', 4, 'result'), { start: 3, rest: 4, restAre: 'added' }],
    [single(3, '+', 4, 'first'), { start: 4, rest: 3, restAre: 'missing' }],
    [single(9, '−', 4, 'result'), { start: 5, rest: 4, restAre: 'taken' }],
    [single(9, '+', 4, 'result'), undefined],
  ])('show sums to ten as dots (%#)', (problem, dots) => {
    const round = page(problem);
    expect(dotsFor(round, equationFill.nextStep(round, {}).nudge.focus)).toEqual(dots);
  });

  it('split a big number into tens and ones', () => {
    expect(hint(single(62, '−', 27, 'result'))).toEqual([
      'Start at 62. Take away 20, then take away 7 more.',
      '62 − 20 = 42. Taking 7 more away leaves 35.',
    ]);
    expect(hint(single(48, '+', 25, 'first'))).toEqual([
      'How far is it from 25 up to 73? Jump in tens, then ones.',
      'A jump of 40 takes 25 to 65. Then 8 more reaches 73. That is 48 in all.',
    ]);
    expect(hint(single(73, '−', 48, 'second'))).toEqual(hint(single(48, '+', 25, 'first')));
  });

  it('work backwards into brackets', () => {
    expect(hint(chain(sum(3, '+', 4), '×', 6, 'second'))).toEqual([
      'Cover the brackets. What × 6 makes 42? Now make that inside.',
      '7 × 6 = 42, so the brackets make 7. 3 + 4 = 7, so 4 goes here.',
    ]);
  });

  it('use a picture only once the child has it right', () => {
    expect(hint(PICTURES, { apple: 8 })[0]).toBe(
      'The apple is 8. What must the pear be in this sum?',
    );
    expect(hint(PICTURES, { apple: 9 })[0]).toBe(
      '9 is too big. Try pairs that add up to 13. Which pair is 3 apart?',
    );
  });

  it('say what a mistake makes, unless that is below nought', () => {
    const problem = single(12, '−', 5, 'second');
    expect(hint(problem, { 'gap-0': 4 })[0]).toMatch(/^12 − 4 makes 8\. /);
    expect(hint(problem, { 'gap-0': 19 })[0]).toMatch(/^19 is too big\. /);
  });
});

it.each([{ 'gap-0': 3 }, { 'gap-0': '÷' }, { 'gap-1': '+' }, { 'gap-1': 1000 }, { 'gap-2': 1 }])(
  'the board cannot hold %j',
  (answer) => {
    const round = page(single(9, '+', 4, 'sign'), single(3, '+', 4, 'result'));
    expect(equationFill.accepts(round, answer)).toBe(false);
  },
);
