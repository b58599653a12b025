import { at } from '@/lib/lists';

import { applyMove, type Advice, type Move } from './contract';
import { stepOf, verdictsOf, type Progress } from './progress';
import { puzzleFor } from './registry';

type CheckOutcome = 'solved' | 'mistakes' | 'keepGoing';

export function shownAdvice(progress: Progress): Advice | undefined {
  const hint = typeof progress.remark === 'number' ? progress.hints[progress.remark] : undefined;
  return hint && stepOf(progress, hint)[hint.kind];
}

/** Makes a move on the board in view. One that the board cannot hold changes nothing. */
export function playMove(progress: Progress, move: Move): Progress {
  const board = at(progress.boards, progress.shown);
  const answer = applyMove(board.answer, move);
  const unchanged = (part: string): boolean => answer[part] === board.answer[part];
  if (Object.keys(move).every(unchanged)) return progress;
  if (!puzzleFor(progress.puzzleType).accepts(board.round, answer)) return progress;

  const moved = { ...board, answer, marks: board.marks.filter(unchanged) };
  const boards = progress.boards.map((other) => (other === board ? moved : other));
  // A hint stays up while the child works where it points, right or wrong: only Check judges.
  const hintStays = shownAdvice(progress)?.focus.some((part) => part in move);
  return { ...progress, boards, remark: hintStays ? progress.remark : 'instruction' };
}

export function showBoard(progress: Progress, shown: number): Progress {
  return shown === progress.shown ? progress : { ...progress, shown, remark: 'instruction' };
}

/** Judges every round, and turns to the first that is wrong or else unanswered. */
export function checkPage(progress: Progress): { outcome: CheckOutcome; progress: Progress } {
  const verdicts = verdictsOf(progress);
  const boards = progress.boards.map((board, index) => ({
    ...board,
    marks: at(verdicts, index).wrong,
  }));
  const checked: Progress = { ...progress, boards, remark: 'instruction' };

  const firstWrong = verdicts.findIndex(({ wrong }) => wrong.length > 0);
  if (firstWrong >= 0) return { outcome: 'mistakes', progress: { ...checked, shown: firstWrong } };

  const firstOpen = verdicts.findIndex(({ filled }) => !filled);
  return firstOpen >= 0
    ? { outcome: 'keepGoing', progress: { ...checked, shown: firstOpen, remark: 'keepGoing' } }
    : { outcome: 'solved', progress: checked };
}
