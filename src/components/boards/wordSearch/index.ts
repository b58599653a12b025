import type { WordSearchRound } from '@/puzzles/wordSearch/round';

import type { PuzzleView } from '../contract';
import { Board } from './Board';
import { Emblem, Example } from './Miniature';

export const wordSearchView: PuzzleView<WordSearchRound> = { Board, Example, Emblem };
