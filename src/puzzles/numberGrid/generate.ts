import { allDifferent, at, range } from '@/lib/lists';
import { retry, type Random } from '@/lib/random';

import type { Difficulty } from '../contract';
import { canBeDeduced } from './deduce';
import { DIGITS, linesOf, type GridRound } from './round';

interface Level {
  rounds: number;
  size: number;
  gaps: number;
  /** The least and the most in a cell. Without it the grid holds 1 to 9, once each. */
  span?: [number, number];
  maxTotal: number;
  largest: number;
}

const LEVELS: Record<Difficulty, Level> = {
  1: { rounds: 3, size: 2, gaps: 2, span: [1, 7], maxTotal: 10, largest: 20 },
  2: { rounds: 1, size: 3, gaps: 4, span: [1, 9], maxTotal: 20, largest: 99 },
  3: { rounds: 1, size: 3, gaps: 5, span: [2, 33], maxTotal: 99, largest: 99 },
  4: { rounds: 1, size: 4, gaps: 7, span: [3, 33], maxTotal: 99, largest: 99 },
  5: { rounds: 1, size: 3, gaps: 7, maxTotal: 24, largest: 9 },
};

/** Each gap ties its row to its column. One that ties lines already tied would close a loop. */
function gapsWithoutLoops({ size, gaps: count }: Level, random: Random): number[] {
  let groups = range(size * 2);
  const gaps: number[] = [];
  for (const cell of random.shuffle(range(size * size))) {
    const rowGroup = at(groups, Math.floor(cell / size));
    const columnGroup = at(groups, size + (cell % size));
    if (rowGroup === columnGroup) continue;
    groups = groups.map((group) => (group === rowGroup ? columnGroup : group));
    gaps.push(cell);
    if (gaps.length === count) break;
  }
  return gaps;
}

function attemptRound(level: Level, random: Random): GridRound | undefined {
  const { size, span, maxTotal, largest } = level;
  const cells = range(size * size);
  const numbers = span ? cells.map(() => random.int(...span)) : random.shuffle(DIGITS);
  const gaps = span ? gapsWithoutLoops(level, random) : random.sample(cells, level.gaps);
  gaps.sort((one, other) => one - other);

  const round = { size, numbers, gaps, eachOnce: !span, largest };
  const lines = linesOf(round);
  const varied = new Set(numbers).size > size;
  return varied && lines.every(({ total }) => total <= maxTotal) && canBeDeduced(round, lines)
    ? round
    : undefined;
}

export function generate(difficulty: Difficulty, random: Random): GridRound[] {
  const level = LEVELS[difficulty];
  return retry(() => {
    const rounds = range(level.rounds).map(() => retry(() => attemptRound(level, random)));
    return allDifferent(rounds.map(({ numbers }) => numbers.join())) ? rounds : undefined;
  });
}
