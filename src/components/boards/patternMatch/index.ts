import type { PatternRound } from '@/puzzles/patternMatch/round';

import type { PuzzleView } from '../contract';
import { Board } from './Board';
import { Emblem, Example } from './pictures';

export const patternMatchView: PuzzleView<PatternRound> = {
  Board,
  Example,
  Emblem,
  movesOnByItself: true,
};
