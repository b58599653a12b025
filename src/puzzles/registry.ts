import { seededRandom } from '@/lib/random';
import type { PuzzleType } from '@/rules/worlds';

import type { Difficulty, Puzzle } from './contract';
import { equationFill } from './equationFill';
import { gridDeduction } from './gridDeduction';
import { numberGrid } from './numberGrid';
import { oddOneOut } from './oddOneOut';
import { ordering } from './ordering';
import { patternMatch } from './patternMatch';
import { rotation } from './rotation';
import { scramble } from './scramble';
import { spotDifference } from './spotDifference';
import { vocabMatch } from './vocabMatch';
import { wordSearch } from './wordSearch';

const PUZZLES = {
  grid_deduction: gridDeduction,
  ordering,
  number_grid: numberGrid,
  equation_fill: equationFill,
  word_search: wordSearch,
  scramble,
  vocab_match: vocabMatch,
  spot_difference: spotDifference,
  odd_one_out: oddOneOut,
  pattern_match: patternMatch,
  rotation,
} satisfies Record<PuzzleType, Puzzle<unknown>>;

export type RoundOf<Type extends PuzzleType> = ReturnType<
  (typeof PUZZLES)[Type]['generate']
>[number];

/** To the code above the contract, a round is something to hand back to its own puzzle. */
export function puzzleFor(type: PuzzleType): Puzzle<unknown> {
  return PUZZLES[type];
}

/** All that it takes to make the same page again on any device. */
export interface Recipe {
  puzzleType: PuzzleType;
  difficulty: Difficulty;
  seed: string;
}

export function generateRounds({ puzzleType, difficulty, seed }: Recipe): unknown[] {
  const random = seededRandom(`${puzzleType}/${difficulty}/${seed}`);
  return puzzleFor(puzzleType).generate(difficulty, random);
}
