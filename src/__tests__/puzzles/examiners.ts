import { equationFillExaminer } from './equationFill/examiner';
import { gridDeductionExaminer } from './gridDeduction/examiner';
import { numberGridExaminer } from './numberGrid/examiner';
import { oddOneOutExaminer } from './oddOneOut/examiner';
import { orderingExaminer } from './ordering/examiner';
import { patternMatchExaminer } from './patternMatch/examiner';
import { rotationExaminer } from './rotation/examiner';
import { scrambleExaminer } from './scramble/examiner';
import { spotDifferenceExaminer } from './spotDifference/examiner';
import { vocabMatchExaminer } from './vocabMatch/examiner';
import { wordSearchExaminer } from './wordSearch/examiner';

export const EXAMINERS = {
  equation_fill: equationFillExaminer,
  grid_deduction: gridDeductionExaminer,
  number_grid: numberGridExaminer,
  odd_one_out: oddOneOutExaminer,
  ordering: orderingExaminer,
  pattern_match: patternMatchExaminer,
  rotation: rotationExaminer,
  scramble: scrambleExaminer,
  spot_difference: spotDifferenceExaminer,
  vocab_match: vocabMatchExaminer,
  word_search: wordSearchExaminer,
};
