import type { OrderingRound } from '@/puzzles/ordering/round';

import type { PuzzleView } from '../contract';
import { Board } from './Board';
import { Emblem } from './Emblem';
import { Example } from './Example';

export const orderingView: PuzzleView<OrderingRound> = { Board, Example, Emblem };
