import type { Frame } from '@/components/Measured';
import { space } from '@/config/spacing';

import { rowOfRects, type Rect } from '../tiles/rects';

interface Layout {
  size: Frame;
  clue: Rect;
  slots: Rect[];
  homes: Rect[];
}

const TALLEST_TILE = 140;

/** The clue, then the boxes, then the loose letters if they are still wanted. */
export function layOut(frame: Frame, letterCount: number, hasTray: boolean): Layout {
  const width = Math.min(frame.width, frame.height * 1.6);
  const gap = width * (letterCount > 5 ? 0.012 : 0.024);
  const tallest = Math.min(frame.height * 0.2, TALLEST_TILE);
  const tileWidth = Math.min(tallest, (width + gap) / letterCount - gap);
  const tile = { width: tileWidth, height: Math.min(tallest, tileWidth * 1.35) };

  const rowHeight = tile.height + frame.height * 0.045;
  const clueHeight = Math.min(frame.height - 2 * rowHeight - space.sm, width * 0.8);
  const row = (number: number): Rect[] =>
    rowOfRects(letterCount, tile, gap, {
      x: width / 2,
      y: clueHeight + number * rowHeight - tile.height / 2,
    });
  return {
    size: { width, height: clueHeight + (hasTray ? 2 : 1) * rowHeight + space.xs },
    clue: { x: 0, y: 0, width, height: clueHeight },
    slots: row(1),
    homes: row(2),
  };
}
