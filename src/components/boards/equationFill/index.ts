import type { EquationRound } from '@/puzzles/equationFill/round';

import type { PuzzleView } from '../contract';
import { Board } from './Board';
import { Emblem } from './Emblem';
import { Example } from './Example';

export const equationFillView: PuzzleView<EquationRound> = { Board, Example, Emblem };
