import { blanksHands } from './blanks';
import { choiceHands } from './choice';
import { gridDeductionHands } from './gridDeduction';
import { orderingHands } from './ordering';
import { scrambleHands } from './scramble';
import { spotDifferenceHands } from './spotDifference';
import { tileHands } from './tiles';
import { wordSearchHands } from './wordSearch';

export const HANDS = {
  equation_fill: blanksHands,
  grid_deduction: gridDeductionHands,
  number_grid: blanksHands,
  odd_one_out: choiceHands,
  ordering: orderingHands,
  pattern_match: choiceHands,
  rotation: choiceHands,
  scramble: scrambleHands,
  spot_difference: spotDifferenceHands,
  vocab_match: tileHands,
  word_search: wordSearchHands,
};
