import app from './app.json';
import games from './games.json';
import equationFill from './puzzles/equationFill.json';
import gridDeduction from './puzzles/gridDeduction.json';
import ladybird from './puzzles/ladybird.json';
import numberGrid from './puzzles/numberGrid.json';
import oddOneOut from './puzzles/oddOneOut.json';
import ordering from './puzzles/ordering.json';
import patternMatch from './puzzles/patternMatch.json';
import rotation from './puzzles/rotation.json';
import scramble from './puzzles/scramble.json';
import spotDifference from './puzzles/spotDifference.json';
import vocabMatch from './puzzles/vocabMatch.json';
import wordSearch from './puzzles/wordSearch.json';

export const en = {
  ...app,
  games,
  ladybird,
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
};
