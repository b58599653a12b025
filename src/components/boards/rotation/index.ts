import type { RotationRound } from '@/puzzles/rotation/round';

import type { PuzzleView } from '../contract';
import { Board } from './Board';
import { Emblem, Example } from './Miniature';

export const rotationView: PuzzleView<RotationRound> = {
  Board,
  Example,
  Emblem,
  movesOnByItself: true,
};
