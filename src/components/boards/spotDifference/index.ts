import type { SpotRound } from '@/puzzles/spotDifference/round';

import type { PuzzleView } from '../contract';
import { Board } from './Board';
import { Emblem } from './Emblem';
import { Example } from './Example';

export const spotDifferenceView: PuzzleView<SpotRound> = { Board, Example, Emblem };
