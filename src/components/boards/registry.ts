import type { RoundOf } from '@/puzzles/registry';
import type { PuzzleType } from '@/rules/worlds';

import type { PuzzleView } from './contract';
import { equationFillView } from './equationFill';
import { gridDeductionView } from './gridDeduction';
import { numberGridView } from './numberGrid';
import { oddOneOutView } from './oddOneOut';
import { orderingView } from './ordering';
import { patternMatchView } from './patternMatch';
import { rotationView } from './rotation';
import { scrambleView } from './scramble';
import { spotDifferenceView } from './spotDifference';
import { vocabMatchView } from './vocabMatch';
import { wordSearchView } from './wordSearch';

const VIEWS: { [Type in PuzzleType]: PuzzleView<RoundOf<Type>> } = {
  equation_fill: equationFillView,
  grid_deduction: gridDeductionView,
  number_grid: numberGridView,
  odd_one_out: oddOneOutView,
  ordering: orderingView,
  pattern_match: patternMatchView,
  rotation: rotationView,
  scramble: scrambleView,
  spot_difference: spotDifferenceView,
  vocab_match: vocabMatchView,
  word_search: wordSearchView,
};

/** The cast holds because a page's rounds are always made or checked by its own puzzle type. */
export function viewFor(type: PuzzleType): PuzzleView<unknown> {
  return VIEWS[type] as PuzzleView<unknown>;
}
