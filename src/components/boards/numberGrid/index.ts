import type { GridRound } from '@/puzzles/numberGrid/round';

import type { PuzzleView } from '../contract';
import { Board } from './Board';
import { Emblem } from './Emblem';
import { Example } from './Example';

export const numberGridView: PuzzleView<GridRound> = { Board, Example, Emblem };
