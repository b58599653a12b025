import type { Frame } from '@/components/Measured';
import { target } from '@/config/layout';
import { space } from '@/config/spacing';

interface ClueLayout {
  beside: boolean;
  gap: number;
  listWidth: number;
  rowHeight: number;
  /** What is left for the puzzle itself. */
  room: Frame;
}

/** What a puzzle and its clues ask for, in a phone's points. */
export interface Needs {
  clueCount: number;
  /** The least height that the puzzle can do with, and the most that it can use. */
  heights: readonly [least: number, most: number];
}

/** The width that a small phone gives a board. */
export const PHONE_FRAME = 336;

const MOST_ROW_GROWTH = 1.4;
const LIST_SHARE = 0.45;

/** The clues get the room to be seen at once, unless the puzzle would be too small to play. */
export function layOut(frame: Frame, scale: number, needs: Needs): ClueLayout {
  const { clueCount, heights } = needs;
  const gap = space.sm * scale ** 2;
  const leastRow = target.button * scale;
  // Each row has a one-point rule above it.
  const rowsIn = (height: number): number =>
    Math.floor(
      Math.min(leastRow * MOST_ROW_GROWTH, Math.max(target.button, height / clueCount - 1)),
    );

  if (frame.width > frame.height * 1.5) {
    const listWidth = frame.width * LIST_SHARE;
    const room = { width: frame.width - listWidth - gap, height: frame.height };
    return { beside: true, gap, listWidth, room, rowHeight: rowsIn(frame.height) };
  }

  const spare = frame.height - gap - clueCount * (leastRow + 1);
  const [least, most] = heights;
  const height = Math.max(least * scale, Math.min((most * frame.width) / PHONE_FRAME, spare));
  const rowHeight = rowsIn(frame.height - gap - height);
  return { beside: false, gap, listWidth: frame.width, rowHeight, room: { ...frame, height } };
}
