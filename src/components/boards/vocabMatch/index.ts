import type { VocabRound } from '@/puzzles/vocabMatch/round';

import type { PuzzleView } from '../contract';
import { Board } from './Board';
import { Emblem, Example } from './Example';

export const vocabMatchView: PuzzleView<VocabRound> = { Board, Example, Emblem };
