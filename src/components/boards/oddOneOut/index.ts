import type { OddRound } from '@/puzzles/oddOneOut/round';

import type { PuzzleView } from '../contract';
import { Board } from './Board';
import { Emblem, Example } from './pictures';

export const oddOneOutView: PuzzleView<OddRound> = {
  Board,
  Example,
  Emblem,
  movesOnByItself: true,
};
