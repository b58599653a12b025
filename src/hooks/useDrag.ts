import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { cancelPress } from './cancelPress';

/** Measured from the top left of the view that the gesture is attached to. */
export interface Point {
  x: number;
  y: number;
}

export interface Drag {
  /** Where the finger first came down. */
  from: Point;
  to: Point;
}

interface DragHandlers {
  enabled: boolean;
  /** Called as the finger moves, and with undefined once it has lifted or was cancelled. */
  onDrag: (drag: Drag | undefined) => void;
  onDrop: (drag: Drag) => void;
}

/** A finger that moves less than this is tapping, and the tap goes to whatever is under it. */
const WOBBLE = 10;

// One board is in view at a time, so one finger is dragging at most.
const finger = { from: { x: 0, y: 0 }, down: false };

function touch({ x, y }: Point): void {
  finger.from = { x, y };
  finger.down = true;
}

function lift(): void {
  finger.down = false;
}

export function isDragging(): boolean {
  return finger.down;
}

/** A one-finger drag, for a GestureDetector around a board. */
export function useDrag({ enabled, onDrag, onDrop }: DragHandlers): PanGesture {
  useEffect(() => lift, []);
  return Gesture.Pan()
    .enabled(enabled)
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(WOBBLE)
    .onBegin(touch)
    .onStart(cancelPress)
    .onUpdate(({ x, y }) => onDrag({ from: finger.from, to: { x, y } }))
    .onEnd(({ x, y }, completed) => {
      if (completed) onDrop({ from: finger.from, to: { x, y } });
    })
    .onFinalize(() => {
      lift();
      onDrag(undefined);
    });
}
