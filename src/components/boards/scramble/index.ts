import type { ScrambleRound } from '@/puzzles/scramble/round';

import type { PuzzleView } from '../contract';
import { Board } from './Board';
import { Emblem } from './Emblem';
import { Example } from './Example';

export const scrambleView: PuzzleView<ScrambleRound> = { Board, Example, Emblem };
