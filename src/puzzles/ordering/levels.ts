import type { Difficulty } from '../contract';
import { MAX_CLUES, type ClueKind } from './round';

export interface Plan {
  size: number;
  maxClues: number;
  /** The clues that may place the first animal, and those that may place the rest. */
  opening: ClueKind[];
  later: ClueKind[];
  /** The round has a clue from each of these lists. */
  features: ClueKind[][];
}

const ENDS: ClueKind[] = ['first', 'last'];
const PLACES: ClueKind[] = [...ENDS, 'middle'];
const TWO_PLACES: ClueKind[] = ['end', 'firstTwo', 'lastTwo'];
const NOT_ENDS: ClueKind[] = ['notFirst', 'notLast'];
const NOTS: ClueKind[] = ['notNextTo', 'notEnd'];
const WIDE_GAPS: ClueKind[] = ['gapOf2', 'gapOf3'];

/** One plan for each round of a page. */
export const PLANS: Record<Difficulty, Plan[]> = {
  1: [
    { size: 3, maxClues: 2, opening: ENDS, later: PLACES, features: [] },
    { size: 3, maxClues: 2, opening: ENDS, later: ['justBefore'], features: [] },
    { size: 3, maxClues: 2, opening: PLACES, later: NOT_ENDS, features: [] },
  ],
  2: [
    { size: 4, maxClues: 3, opening: ENDS, later: ['justBefore', ...NOT_ENDS], features: [] },
    {
      size: 4,
      maxClues: 4,
      opening: ENDS,
      later: ['justBefore', 'before'],
      features: [['before']],
    },
  ],
  3: [
    {
      size: 5,
      maxClues: 5,
      opening: PLACES,
      later: ['nextTo', 'justBefore', 'before', 'end'],
      features: [['nextTo']],
    },
  ],
  4: [
    {
      size: 5,
      maxClues: 5,
      opening: [...ENDS, ...TWO_PLACES, 'before'],
      later: ['between', 'nextTo', 'before', 'end', ...NOTS],
      features: [['between'], NOTS],
    },
  ],
  5: [
    {
      size: 6,
      maxClues: MAX_CLUES,
      opening: [...TWO_PLACES, 'before', 'justBefore'],
      later: ['gapOf1', 'between', 'nextTo', 'before', ...WIDE_GAPS, ...NOTS],
      features: [WIDE_GAPS, ['between', 'notNextTo'], ['gapOf1']],
    },
  ],
};
