import type { GridRound } from '@/puzzles/gridDeduction/round';

import type { PuzzleView } from '../contract';
import { Board } from './Board';
import { Emblem } from './Emblem';
import { Example } from './Example';

export const gridDeductionView: PuzzleView<GridRound> = { Board, Example, Emblem };
