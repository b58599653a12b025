import { at } from '@/lib/lists';

import { applyMove, isSolved, type Move } from './contract';
import { stepOf, verdictsOf, type GivenHint, type Progress } from './progress';
import { puzzleFor } from './registry';

export type CheckOutcome = 'solved' | 'mistakes' | 'keepGoing';

export function shownHint({ remark, hints }: Progress): GivenHint | undefined {
  return typeof remark === 'number' ? hints[remark] : undefined;
}

/** Whether the step that a hint spoke of is still the one to take. */
export function isStepOpen(progress: Progress, hint: GivenHint): boolean {
  const { round, answer } = at(progress.boards, hint.board);
  return (
    !isSolved(puzzleFor(progress.puzzleType).check(round, answer)) &&
    stepOf(progress, { board: hint.board, answer }).id === stepOf(progress, hint).id
  );
}

/** A nudge stays up while the child works on it. Anything else gives way to the instruction. */
function withFittingRemark(progress: Progress): Progress {
  const hint = shownHint(progress);
  const stillFits =
    hint?.kind === 'nudge' && hint.board === progress.shown && isStepOpen(progress, hint);
  return stillFits ? progress : { ...progress, remark: 'instruction' };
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
  return withFittingRemark({ ...progress, boards });
}

export function showBoard(progress: Progress, shown: number): Progress {
  return shown === progress.shown ? progress : withFittingRemark({ ...progress, shown });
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
