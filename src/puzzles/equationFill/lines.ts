import type { PictureId } from '@/content/pictures';
import { at } from '@/lib/lists';

import type { Answer, Entry, Part } from '../contract';
import { sumsOf, type EquationRound, type Problem, type ProblemOf } from './round';
import { resultOf, type Sign, type Sum } from './sums';

export interface Gap {
  part: Part;
  right: Entry;
  /** Gaps with the same picture are one part, so they always hold the same number. */
  picture?: PictureId;
}

type Printed = number | Sign | '=' | '(' | ')';
export type Token = Printed | Gap;

/** One equation as the child sees it. */
interface Line {
  part: Part;
  tokens: Token[];
}

export function isGap(token: Token): token is Gap {
  return typeof token === 'object';
}

export function gapPart(problem: number): Part {
  return `gap-${problem}`;
}

export function linePart(problem: number, line = 0): Part {
  return `line-${problem}-${line}`;
}

/** Only 3 + 4 + 5 and 3 + 4 − 5 come to the same whichever sign is taken first. */
export function needsBrackets({ sum, side, sign }: ProblemOf<'chain'>): boolean {
  return !(side === 'left' && sum.sign === '+' && (sign === '+' || sign === '−'));
}

function pictureTokens(problem: ProblemOf<'pictures'>): Token[][] {
  const gapFor = ({ picture, value }: typeof problem.first): Gap => ({
    part: picture,
    right: value,
    picture,
  });
  return sumsOf(problem).map((sum, line) => {
    const second = problem.twins && line === 0 ? problem.first : problem.second;
    return [gapFor(problem.first), sum.sign, gapFor(second), '=', resultOf(sum)];
  });
}

function tokensOf(problem: Problem, part: Part): Token[][] {
  if (problem.kind === 'pictures') return pictureTokens(problem);

  const slot = (place: typeof problem.gap, right: number | Sign): Token =>
    place === problem.gap ? { part, right } : right;
  const equals = (sum: Sum): Token[] => ['=', slot('result', resultOf(sum))];
  const { first, sign, second } = problem.sum;
  const sum = [slot('first', first), slot('sign', sign), slot('second', second)];
  switch (problem.kind) {
    case 'single':
      return [[...sum, ...equals(problem.sum)]];
    case 'balance':
      return [[problem.known.first, problem.known.sign, problem.known.second, '=', ...sum]];
    case 'chain': {
      const inner: Token[] = needsBrackets(problem) ? ['(', ...sum, ')'] : sum;
      const other = [slot('other', problem.other)];
      const [left, right] = problem.side === 'left' ? [inner, other] : [other, inner];
      return [[...left, problem.sign, ...right, ...equals(at(sumsOf(problem), 1))]];
    }
  }
}

export function linesOf({ problems }: EquationRound): Line[] {
  return problems.flatMap((problem, index) =>
    tokensOf(problem, gapPart(index)).map((tokens, line) => ({
      part: linePart(index, line),
      tokens,
    })),
  );
}

/** The right entry for every gap, in reading order. */
export function solutionOf(round: EquationRound): Answer {
  const gaps = linesOf(round).flatMap(({ tokens }) => tokens.filter(isGap));
  return Object.fromEntries(gaps.map(({ part, right }) => [part, right]));
}
