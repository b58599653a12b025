import { useRef, useState } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useDrag, type Drag, type Point } from '@/hooks/useDrag';

import { nearestRect, type Rect } from './rects';

/** How far a small finger may miss when it picks a tile up, and when it lets go. */
const GRAB_REACH = 6;
const DROP_REACH = 28;
/** A finger that slides no further than this, and stays on one spot, meant to tap it. */
const SLIP = 24;

interface Options {
  enabled: boolean;
  /** Where each spot can be dragged from, and where it catches a drop. */
  grabAreas: readonly Rect[];
  dropAreas: readonly Rect[];
  onTap: (spot: number) => void;
  onCarry: (from: number, to: number | undefined) => void;
}

interface TileDrag {
  gesture: PanGesture;
  /** The spot that the finger started on, and the one that it is over. */
  from: number | undefined;
  over: number | undefined;
  /** How far the finger has gone. It is not state, so a drag redraws only on reaching a spot. */
  travel: SharedValue<Point>;
}

export function useTileDrag({ enabled, grabAreas, dropAreas, onTap, onCarry }: Options): TileDrag {
  const [from, setFrom] = useState<number>();
  const [over, setOver] = useState<number>();
  const travel = useSharedValue({ x: 0, y: 0 });
  const furthest = useRef(0);
  const startOf = (drag: Drag): number | undefined => nearestRect(grabAreas, drag.from, GRAB_REACH);
  const endOf = (drag: Drag): number | undefined => nearestRect(dropAreas, drag.to, DROP_REACH);

  const gesture = useDrag({
    enabled,
    onDrag(drag) {
      const gone = drag && { x: drag.to.x - drag.from.x, y: drag.to.y - drag.from.y };
      if (gone) travel.set(gone);
      furthest.current = gone ? Math.max(furthest.current, Math.hypot(gone.x, gone.y)) : 0;
      setFrom(drag && startOf(drag));
      setOver(drag && endOf(drag));
    },
    onDrop(drag) {
      const start = startOf(drag);
      const end = endOf(drag);
      if (start === undefined) return;
      if (end === start && furthest.current <= SLIP) onTap(start);
      else onCarry(start, end);
    },
  });
  return { gesture, from, over, travel };
}
