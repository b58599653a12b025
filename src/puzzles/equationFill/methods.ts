import { pictureName } from '@/content/pictures';
import type { Message } from '@/i18n/message';
import { at } from '@/lib/lists';

import { MOST_DOTS, type Dots } from '../blanks';
import type { Answer, Part } from '../contract';
import { needsBrackets } from './lines';
import { sumsOf, type EquationRound, type Problem, type ProblemOf } from './round';
import { resultOf, staysWithin, workedOut, written } from './sums';

type NameIn<Key> = Key extends `equation_fill.methods.${infer Name}.nudge` ? Name : never;

/** A way to think about a gap. Its name picks the words of the nudge and of the worked step. */
interface Method {
  name: NameIn<Message['key']>;
  values: Message['values'];
  /** Which of the problem's lines it reads, if not just the first. */
  lines?: number[];
}

/** Whether every sum on the page is small enough to be shown as dots. */
export function isCountable({ problems }: EquationRound): boolean {
  return problems.flatMap(sumsOf).every((sum) => staysWithin(sum, MOST_DOTS));
}

export function dotsOf(problem: Problem): Dots | undefined {
  if (problem.kind !== 'single' || problem.gap === 'sign') return undefined;
  const { sum, gap } = problem;
  if (sum.sign === '+') {
    const [start, rest] = gap === 'first' ? [sum.second, sum.first] : [sum.first, sum.second];
    return { start, rest, restAre: gap === 'result' ? 'added' : 'missing' };
  }
  return sum.sign === '−' && gap !== 'first'
    ? { start: resultOf(sum), rest: sum.second, restAre: 'taken' }
    : undefined;
}

/** How far a child counts, up or back, in an addition or a subtraction. */
function jumpIn({ sum, gap }: ProblemOf<'single'>): number {
  return gap === 'first' ? sum.first : sum.second;
}

function singleName(problem: ProblemOf<'single'>, withDots: boolean): Method['name'] {
  const { sum, gap } = problem;
  if (gap === 'sign') return 'trySigns';
  const hasTensAndOnes = jumpIn(problem) > 10 && jumpIn(problem) % 10 > 0;
  switch (sum.sign) {
    case '+':
      if (withDots) return gap === 'result' ? 'dotsTogether' : 'dotsMissing';
      if (gap !== 'result') return hasTensAndOnes ? 'jumpUp' : 'countUp';
      return hasTensAndOnes ? 'addTens' : 'countOn';
    case '−':
      if (gap === 'first') return 'putBack';
      if (withDots) return gap === 'result' ? 'dotsLeft' : 'dotsTaken';
      if (gap === 'second') return hasTensAndOnes ? 'jumpUp' : 'difference';
      return hasTensAndOnes ? 'takeTens' : 'countBack';
    case '×':
      return gap === 'result' ? 'lotsOf' : 'howManyLots';
    case '÷':
      return gap === 'first' ? 'unshare' : 'howManyLots';
  }
}

function singleMethod(problem: ProblemOf<'single'>, withDots: boolean): Method {
  const { sum, gap } = problem;
  const { first, second, sign } = sum;
  const result = resultOf(sum);
  const grows = sign === '+' || sign === '×';
  // Any sum is two parts and a whole. `known` is the part on show when the other is the gap.
  const [otherPart, whole] = grows ? [first, result] : [result, first];
  const known = gap === 'second' ? otherPart : second;
  const ones = jumpIn(problem) % 10;
  const tens = jumpIn(problem) - ones;
  const midway = gap === 'result' ? first + (grows ? tens : -tens) : known + tens;
  return {
    name: singleName(problem, withDots),
    values: { first, second, result, known, whole, tens, ones, midway, sum: workedOut(sum) },
  };
}

function bothSums(problem: Problem): Message['values'] {
  const sums = sumsOf(problem);
  const opening = at(sums, 0);
  return { opening: written(opening), sum: workedOut(opening), next: workedOut(at(sums, 1)) };
}

function chainMethod(problem: ProblemOf<'chain'>): Method {
  const { gap, sign, other } = problem;
  const values = bothSums(problem);
  if (gap === 'other' || gap === 'result') {
    return { name: needsBrackets(problem) ? 'bracketsFirst' : 'leftFirst', values };
  }
  const result = resultOf(at(sumsOf(problem), 1));
  return {
    name: 'backwards',
    values: { ...values, sign, other, result, inner: resultOf(problem.sum) },
  };
}

function picturesMethod(problem: ProblemOf<'pictures'>, part: Part, answer: Answer): Method {
  const { first, second, twins } = problem;
  const [wanted, other] = part === first.picture ? [first, second] : [second, first];
  const values = {
    ...bothSums(problem),
    picture: pictureName(wanted.picture),
    other: pictureName(other.picture),
    otherValue: other.value,
    top: resultOf(at(sumsOf(problem), 0)),
    apart: first.value - second.value,
  };
  const adds = problem.topSign === '+';
  if (twins && wanted === first) return { name: adds ? 'double' : 'square', values };
  if (answer[other.picture] === other.value) return { name: 'swapIn', values, lines: [1] };
  if (twins) return { name: 'twinsFirst', values, lines: [0, 1] };
  return { name: adds ? 'pairsAdding' : 'pairsTimes', values, lines: [0, 1] };
}

export function methodFor(
  round: EquationRound,
  problem: Problem,
  part: Part,
  answer: Answer,
): Method {
  switch (problem.kind) {
    case 'single':
      return singleMethod(problem, isCountable(round));
    case 'balance':
      return { name: 'balance', values: bothSums(problem) };
    case 'chain':
      return chainMethod(problem);
    case 'pictures':
      return picturesMethod(problem, part, answer);
  }
}
