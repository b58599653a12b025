import { colors, tones } from '@/config/colors';
import type { Message } from '@/i18n/message';
import { at } from '@/lib/lists';
import type { Advice, Part } from '@/puzzles/contract';
import { shownAdvice } from '@/puzzles/play';
import { verdictsOf, type Progress } from '@/puzzles/progress';
import { puzzleFor } from '@/puzzles/registry';

const NOTHING: Part[] = [];

interface Remark extends Advice {
  background: string;
  pointsAtCheck: boolean;
}

function plain(message: Message): Remark {
  return { message, focus: NOTHING, background: colors.card, pointsAtCheck: false };
}

/** What Ponder says about a page as it stands, and what lights up with it. */
export function remarkOn(progress: Progress, done: boolean): Remark {
  if (done) return { ...plain({ key: 'puzzle.done' }), background: tones.main.tint };

  const advice = shownAdvice(progress);
  if (advice) return { ...advice, background: tones.hint.tint, pointsAtCheck: false };

  const { remark, boards, shown, puzzleType } = progress;
  const { round, marks } = at(boards, shown);
  if (remark === 'keepGoing') return plain({ key: 'puzzle.keepGoing' });
  if (remark === 'ready') {
    return { ...plain({ key: 'puzzle.ready' }), background: tones.hint.tint, pointsAtCheck: true };
  }
  if (marks.length > 0) {
    const message: Message = { key: 'puzzle.mistakes', values: { count: marks.length } };
    return { ...plain(message), background: tones.lookAgain.tint };
  }

  const unmarked = boards.every((board) => board.marks.length === 0);
  return unmarked && verdictsOf(progress).every(({ filled }) => filled)
    ? { ...plain({ key: 'puzzle.filled' }), pointsAtCheck: true }
    : plain(puzzleFor(puzzleType).instruction(round));
}
