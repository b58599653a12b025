import { retry, seededRandom } from '@/lib/random';
import { applyMove } from '@/puzzles/contract';
import { puzzleFor } from '@/puzzles/registry';

import { EXAMINERS } from '../puzzles/examiners';

/** A move that leaves a mistake on the board in view. */
export function wrongMove({ puzzleType, boards, shown }) {
  const { round, answer } = boards[shown];
  const random = seededRandom('mistake');
  return retry(() => {
    const move = EXAMINERS[puzzleType].randomMove(round, answer, random);
    const { wrong } = puzzleFor(puzzleType).check(round, applyMove(answer, move));
    return wrong.length > 0 ? move : undefined;
  });
}
