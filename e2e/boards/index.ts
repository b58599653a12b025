import { equationFillHands } from './equationFill';
import { gridDeductionHands } from './gridDeduction';
import { numberGridHands } from './numberGrid';
import { oddOneOutHands } from './oddOneOut';
import { orderingHands } from './ordering';
import { patternMatchHands } from './patternMatch';
import { rotationHands } from './rotation';
import { scrambleHands } from './scramble';
import { spotDifferenceHands } from './spotDifference';
import { vocabMatchHands } from './vocabMatch';
import { wordSearchHands } from './wordSearch';

export const HANDS = {
  equation_fill: equationFillHands,
  grid_deduction: gridDeductionHands,
  number_grid: numberGridHands,
  odd_one_out: oddOneOutHands,
  ordering: orderingHands,
  pattern_match: patternMatchHands,
  rotation: rotationHands,
  scramble: scrambleHands,
  spot_difference: spotDifferenceHands,
  vocab_match: vocabMatchHands,
  word_search: wordSearchHands,
};
