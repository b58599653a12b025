import { useCallback, useRef, useState } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

import { useDrag } from '@/hooks/useDrag';
import { at } from '@/lib/lists';
import { lineBetween, type Line } from '@/puzzles/wordSearch/grid';
import type { WordSearchRound } from '@/puzzles/wordSearch/round';
import { drawLine, rubOutAt } from '@/puzzles/wordSearch/selections';

import type { BoardProps } from '../contract';
import { lineUnder, type GridScale } from './layout';

interface Selecting {
  /** The cell tapped as one end of a word. */
  held: number | undefined;
  /** The line under a finger that is still down. */
  trail: Line | undefined;
  gesture: PanGesture;
  tap: (cell: number) => void;
}

/** Turns drags, and pairs of taps, into moves. */
export function useSelecting(
  { round, readOnly, onMove }: BoardProps<WordSearchRound>,
  scale: GridScale,
): Selecting {
  const [held, setHeld] = useState<number>();
  const [trail, setTrail] = useState<Line>();
  // Taps read this copy, so that `tap` never changes and the other letters are not drawn again.
  const heldNow = useRef(held);

  const hold = useCallback((cell: number | undefined) => {
    heldNow.current = cell;
    setHeld(cell);
  }, []);

  const tap = useCallback(
    (cell: number) => {
      const start = heldNow.current;
      const line = start === undefined ? undefined : lineBetween(round.rows.length, start, cell);
      hold(line || start === cell ? undefined : cell);
      if (line) onMove((answer) => drawLine(round, answer, line));
      else if (start === cell) onMove((answer) => rubOutAt(round, answer, cell));
    },
    [hold, onMove, round],
  );

  const gesture = useDrag({
    enabled: !readOnly,
    onDrag(drag) {
      const line = drag && lineUnder(scale, drag);
      setTrail((shown) => (shown?.join() === line?.join() ? shown : line));
    },
    onDrop(drag) {
      const line = lineUnder(scale, drag);
      // A finger that slid about without leaving its letter meant to tap it.
      if (line.length === 1) return tap(at(line, 0));
      hold(undefined);
      onMove((answer) => drawLine(round, answer, line));
    },
  });

  return { held: readOnly ? undefined : held, trail, gesture, tap };
}
