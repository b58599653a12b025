import { allDifferent } from '@/lib/lists';
import { retry, type Random } from '@/lib/random';

import type { Difficulty } from '../contract';
import {
  adding,
  balance,
  bracketed,
  eitherWay,
  linkedPictures,
  oneOf,
  single,
  thenMore,
  times,
  undoing,
  type Maker,
} from './makers';
import { isSound, MOST, sumsOf, type EquationRound, type Problem } from './round';
import { resultOf, SIGNS, type Sum } from './sums';

interface Level {
  /** No number in a problem, or met on the way through it, is bigger. */
  most: number;
  largest: number;
  signCount: number;
  /** One for each problem on the page, roughly easiest first. */
  makers: Maker<Problem>[];
}

const firstTables = times([2, 5, 10], 10);
const tablesToTen = times([3, 4, 5, 6, 7, 8, 9], 10);
const tablesToTwelve = times([6, 7, 8, 9, 11, 12], 12);

const LEVELS: Record<Difficulty, Level> = {
  1: {
    most: 10,
    largest: 20,
    signCount: 2,
    makers: [
      single(adding(2, 8), 'result'),
      single(undoing(adding(3, 10)), 'result'),
      single(adding(4, 10), 'second'),
      oneOf(single(adding(5, 10), 'first'), single(undoing(adding(4, 10)), 'second')),
    ],
  },
  2: {
    most: 20,
    largest: 99,
    signCount: 2,
    makers: [
      single(eitherWay(adding(11, 20)), 'result'),
      single(eitherWay(adding(8, 20)), 'sign'),
      single(adding(11, 20), 'first', 'second'),
      single(undoing(adding(11, 20)), 'second'),
      single(eitherWay(adding(11, 20)), 'first', 'sign'),
    ],
  },
  3: {
    most: 100,
    largest: 999,
    signCount: 3,
    makers: [
      single(eitherWay(adding(30, 100)), 'result'),
      single(oneOf(firstTables, eitherWay(adding(21, 60))), 'sign'),
      single(firstTables, 'first', 'result'),
      single(adding(30, 100), 'first', 'second'),
      single(undoing(adding(30, 100)), 'first', 'second'),
    ],
  },
  4: {
    most: 100,
    largest: 999,
    signCount: 4,
    makers: [
      single(tablesToTen, 'first', 'second'),
      single(eitherWay(tablesToTen), 'sign', 'result'),
      single(undoing(tablesToTen), 'first', 'second'),
      thenMore(adding(15, 70), 'other', 'result'),
      balance(tablesToTen),
    ],
  },
  5: {
    most: MOST,
    largest: 999,
    signCount: 4,
    makers: [
      single(eitherWay(times([11, 12], 12)), 'first', 'result'),
      oneOf(bracketed(tablesToTwelve, 'other', 'result'), thenMore(tablesToTwelve, 'other')),
      oneOf(
        bracketed(eitherWay(tablesToTwelve), 'first', 'second'),
        thenMore(eitherWay(tablesToTwelve), 'first', 'second'),
      ),
      linkedPictures,
    ],
  },
};

/** The same for 3 + 4 = 7 and 7 − 4 = 3, either of which gives the other away. */
function familyOf(sum: Sum): string {
  return [sum.first, sum.second, resultOf(sum)].sort().join();
}

export function generate(difficulty: Difficulty, random: Random): EquationRound[] {
  const { most, largest, signCount, makers } = LEVELS[difficulty];
  const families: string[] = [];
  const problems = makers.map((make) =>
    retry(() => {
      const problem = make(random);
      const own = sumsOf(problem).map(familyOf);
      if (!isSound(problem, most) || !allDifferent([...families, ...own])) return undefined;
      families.push(...own);
      return problem;
    }),
  );
  return [{ problems, signs: SIGNS.slice(0, signCount), largest }];
}
