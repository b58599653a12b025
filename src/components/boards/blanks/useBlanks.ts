import { useCallback, useRef, useState } from 'react';

import { at } from '@/lib/lists';
import { withDigit, withoutLastDigit } from '@/puzzles/blanks';
import type { Entry, Part } from '@/puzzles/contract';

import type { BoardProps } from '../contract';

type Board = Pick<BoardProps<unknown>, 'answer' | 'marks' | 'focus' | 'onMove'>;

/** Each time a blank is selected, even the same one again, is a new visit to it. */
interface Visit {
  part: Part;
}

/** One blank is always selected. A tap moves the selection, and so do a hint and a new mark. */
function useVisit(
  parts: readonly Part[],
  { answer, marks, focus }: Board,
): [Visit, (visit: Visit) => void] {
  const hinted = focus.find((part) => parts.includes(part));
  const marked = parts.find((part) => marks.includes(part));
  const [visit, setVisit] = useState<Visit>(() => ({
    part: hinted ?? marked ?? parts.find((part) => !(part in answer)) ?? at(parts, 0),
  }));

  const now = { lit: focus.join(), hintedEntry: hinted && answer[hinted], markCount: marks.length };
  const [before, setBefore] = useState(now);
  const newHint = now.lit !== before.lit;
  const entryChanged = now.hintedEntry !== before.hintedEntry;
  if (newHint || entryChanged || now.markCount !== before.markCount) {
    setBefore(now);
    // A worked step lights what its nudge lit, so it shows only as a change to the hinted blank.
    const workedElsewhere = entryChanged && hinted !== visit.part;
    if (hinted && (newHint || workedElsewhere)) setVisit({ part: hinted });
    else if (marked && now.markCount > before.markCount) setVisit({ part: marked });
  }
  return [visit, setVisit];
}

export interface Blanks {
  selected: Part;
  select: (part: Part) => void;
  typeDigit: (digit: number) => void;
  erase: () => void;
}

/** Typing into a board's blanks. The first digit of a visit replaces whatever the blank held. */
export function useBlanks(parts: readonly Part[], largest: number, board: Board): Blanks {
  const { onMove } = board;
  const [visit, setVisit] = useVisit(parts, board);
  const lastEdit = useRef<{ visit: Visit; entry: number | null }>(undefined);

  const edit = useCallback(
    (change: (held: Entry | undefined, carryingOn: boolean) => number | null) =>
      onMove((answer) => {
        const held = answer[visit.part];
        const last = lastEdit.current;
        const entry = change(held, last?.visit === visit && last.entry === held);
        lastEdit.current = { visit, entry };
        return { [visit.part]: entry };
      }),
    [onMove, visit],
  );

  return {
    selected: visit.part,
    select: useCallback((part) => setVisit({ part }), [setVisit]),
    typeDigit: useCallback(
      (digit) => edit((held, carryingOn) => (carryingOn ? withDigit(held, digit, largest) : digit)),
      [edit, largest],
    ),
    erase: useCallback(() => edit(withoutLastDigit), [edit]),
  };
}
