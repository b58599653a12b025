import { at } from '@/lib/lists';
import { MAX_HINTS } from '@/rules/stars';

import { isSolved } from './contract';
import { playMove } from './play';
import { boardsFromShown, stepOf, verdictsOf, type GivenHint, type Progress } from './progress';
import { puzzleFor } from './registry';

/** A board with a mistake comes first, then an unfinished one; the one in view before others. */
function boardToHelp(progress: Progress): number | undefined {
  const verdicts = verdictsOf(progress);
  const order = boardsFromShown(progress);
  return (
    order.find((index) => at(verdicts, index).wrong.length > 0) ??
    order.find((index) => !at(verdicts, index).filled)
  );
}

/** Whether the step that a hint spoke of is still the one to take. */
function isStepOpen(progress: Progress, hint: GivenHint): boolean {
  const { round, answer } = at(progress.boards, hint.board);
  return (
    !isSolved(puzzleFor(progress.puzzleType).check(round, answer)) &&
    stepOf(progress, { board: hint.board, answer }).id === stepOf(progress, hint).id
  );
}

function nextKind(progress: Progress, board: number): GivenHint['kind'] {
  const previous = progress.hints.at(-1);
  if (!previous) return 'nudge';
  const stillStuck = previous.board === board && isStepOpen(progress, previous);
  return stillStuck || progress.hints.length === MAX_HINTS - 1 ? 'worked' : 'nudge';
}

/** Shows an earlier hint again, for free: the latest first, then each one before it. */
export function rereadHint(progress: Progress): Progress {
  const { remark, hints } = progress;
  if (hints.length === 0) return progress;
  const index = typeof remark === 'number' && remark > 0 ? remark - 1 : hints.length - 1;
  return { ...progress, remark: index, shown: at(hints, index).board };
}

/** Spends a hint, unless there is no step left to help with or no hint left to spend. */
export function takeHint(progress: Progress): Progress {
  const board = boardToHelp(progress);
  if (board === undefined) return { ...progress, remark: 'ready' };
  if (progress.hints.length === MAX_HINTS) return rereadHint(progress);

  const { answer } = at(progress.boards, board);
  const hint = { board, answer, kind: nextKind(progress, board) };
  const turned = { ...progress, shown: board };
  const helped = hint.kind === 'worked' ? playMove(turned, stepOf(turned, hint).move) : turned;
  return { ...helped, hints: [...progress.hints, hint], remark: progress.hints.length };
}
