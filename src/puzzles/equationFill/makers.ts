import { at } from '@/lib/lists';
import type { Random } from '@/lib/random';

import { CROPS, type Problem, type ProblemOf } from './round';
import { resultOf, type Sign, type Sum } from './sums';

export type Maker<Made> = (random: Random) => Made;

export function oneOf<Made>(...makers: Maker<Made>[]): Maker<Made> {
  return (random) => random.pick(makers)(random);
}

/** Neither part is under a sixth of the total, so a big sum is never just one or two more. */
function split(total: number, random: Random): Sum {
  const least = Math.ceil(total / 6);
  const first = random.int(least, total - least);
  return { first, sign: '+', second: total - first };
}

/** An addition or a subtraction with the given result. */
function making(result: number, random: Random): Sum {
  if (random.pick([true, false])) return split(result, random);
  const second = random.int(3, 20);
  return { first: result + second, sign: '−', second };
}

export function adding(leastTotal: number, mostTotal: number): Maker<Sum> {
  return (random) => split(random.int(leastTotal, mostTotal), random);
}

export function times(tables: readonly number[], upTo: number): Maker<Sum> {
  return (random) => ({ first: random.int(3, upTo), sign: '×', second: random.pick(tables) });
}

/** Turns an addition into a subtraction, or a multiplication into a division that comes out. */
export function undoing(makeSum: Maker<Sum>): Maker<Sum> {
  return (random) => {
    const sum = makeSum(random);
    return { first: resultOf(sum), sign: sum.sign === '+' ? '−' : '÷', second: sum.second };
  };
}

export function eitherWay(makeSum: Maker<Sum>): Maker<Sum> {
  return oneOf(makeSum, undoing(makeSum));
}

export function single(makeSum: Maker<Sum>, ...gaps: ProblemOf<'single'>['gap'][]): Maker<Problem> {
  return (random) => ({ kind: 'single', sum: makeSum(random), gap: random.pick(gaps) });
}

export function balance(makeKnown: Maker<Sum>): Maker<Problem> {
  return (random) => {
    const known = makeKnown(random);
    const sum = making(resultOf(known), random);
    return { kind: 'balance', known, sum, gap: random.pick(['first', 'second'] as const) };
  };
}

type ChainGap = ProblemOf<'chain'>['gap'];

/** A sum, and then a number added or taken away. */
export function thenMore(makeSum: Maker<Sum>, ...gaps: ChainGap[]): Maker<Problem> {
  return (random) => ({
    kind: 'chain',
    sum: makeSum(random),
    side: 'left',
    sign: random.pick<Sign>(['+', '−']),
    other: random.int(4, 30),
    gap: random.pick(gaps),
  });
}

/** A times or division fact whose first number is written as a sum in brackets. */
export function bracketed(makeFact: Maker<Sum>, ...gaps: ChainGap[]): Maker<Problem> {
  return (random) => {
    const { first, sign, second } = makeFact(random);
    const side = sign === '×' ? random.pick(['left', 'right'] as const) : 'left';
    const sum = making(first, random);
    return { kind: 'chain', sum, side, sign, other: second, gap: random.pick(gaps) };
  };
}

export function linkedPictures(random: Random): Problem {
  const pictures = random.sample(CROPS, 2);
  const larger = random.int(5, 12);
  const twins = random.pick([true, false]);
  return {
    kind: 'pictures',
    first: { picture: at(pictures, 0), value: larger },
    second: { picture: at(pictures, 1), value: random.int(3, larger - 1) },
    twins,
    topSign: random.pick(['+', '×'] as const),
    bottomSign: twins ? '×' : '−',
  };
}
