import * as v from 'valibot';

import type { PictureId } from '@/content/pictures';
import { allDifferent } from '@/lib/lists';

import { largestSchema, wholeNumber } from '../blanks';
import { hasOneSign, resultOf, SIGNS, staysWithin, type Sum } from './sums';

/** The end of the twelve times table. */
export const MOST = 144;

// prettier-ignore
export const CROPS = [
  'apple', 'banana', 'carrot', 'corn', 'lemon', 'onion', 'pear', 'pepper',
] as const satisfies PictureId[];

const numberSchema = wholeNumber(1, MOST);
const signSchema = v.picklist(SIGNS);
const sumSchema = v.object({ first: numberSchema, sign: signSchema, second: numberSchema });
const unknownSchema = v.object({ picture: v.picklist(CROPS), value: numberSchema });

const problemSchema = v.variant('kind', [
  // 3 + □ = 9
  v.object({
    kind: v.literal('single'),
    sum: sumSchema,
    gap: v.picklist(['first', 'sign', 'second', 'result']),
  }),
  // 3 × 4 = □ + 5
  v.object({
    kind: v.literal('balance'),
    known: sumSchema,
    sum: sumSchema,
    gap: v.picklist(['first', 'second']),
  }),
  // (3 + □) × 4 = 20, where `sum` is worked out first and stands on the given side of `sign`.
  v.object({
    kind: v.literal('chain'),
    sum: sumSchema,
    side: v.picklist(['left', 'right']),
    sign: signSchema,
    other: numberSchema,
    gap: v.picklist(['first', 'second', 'other', 'result']),
  }),
  // Two lines. The top one has the first picture twice (`twins`) or both; the bottom one has both.
  v.object({
    kind: v.literal('pictures'),
    first: unknownSchema,
    second: unknownSchema,
    twins: v.boolean(),
    topSign: v.picklist(['+', '×']),
    bottomSign: signSchema,
  }),
]);

export type Problem = v.InferOutput<typeof problemSchema>;
export type ProblemOf<Kind extends Problem['kind']> = Extract<Problem, { kind: Kind }>;

/** The sums in a finished problem, in the order in which they are worked out. */
export function sumsOf(problem: Problem): Sum[] {
  switch (problem.kind) {
    case 'single':
      return [problem.sum];
    case 'balance':
      return [problem.known, problem.sum];
    case 'chain': {
      const { sum, side, sign, other } = problem;
      const inner = resultOf(sum);
      const [first, second] = side === 'left' ? [inner, other] : [other, inner];
      return [sum, { first, sign, second }];
    }
    case 'pictures': {
      const [first, second] = [problem.first.value, problem.second.value];
      return [
        { first, sign: problem.topSign, second: problem.twins ? first : second },
        { first, sign: problem.bottomSign, second },
      ];
    }
  }
}

/** Whether a problem is true, keeps to whole numbers from 1 to `most`, and has one answer. */
export function isSound(problem: Problem, most: number): boolean {
  if (!sumsOf(problem).every((sum) => staysWithin(sum, most))) return false;
  switch (problem.kind) {
    case 'single':
      return problem.gap !== 'sign' || hasOneSign(problem.sum);
    case 'balance':
      return resultOf(problem.known) === resultOf(problem.sum);
    case 'chain':
      // Hints read the brackets first, which is only fair if the two sides could swap.
      return problem.side === 'left' || problem.sign === '×';
    case 'pictures':
      // Of all the pairs with one total or product, no two are the same distance apart.
      return problem.twins || problem.bottomSign === '−';
  }
}

export function picturesIn(problem: Problem): PictureId[] {
  return problem.kind === 'pictures' ? [problem.first.picture, problem.second.picture] : [];
}

export const roundSchema = v.object({
  problems: v.pipe(
    v.array(problemSchema),
    v.minLength(1),
    v.maxLength(5),
    v.everyItem((problem) => isSound(problem, MOST)),
    v.check((problems) => allDifferent(problems.flatMap(picturesIn))),
  ),
  /** The keys offered for a missing sign. */
  signs: v.pipe(
    v.array(signSchema),
    v.minLength(2),
    v.check((signs) => allDifferent(signs)),
  ),
  largest: largestSchema,
});

export type EquationRound = v.InferOutput<typeof roundSchema>;
