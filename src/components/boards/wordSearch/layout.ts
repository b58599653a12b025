import type { Frame } from '@/components/Measured';
import { space } from '@/config/spacing';
import type { Drag, Point } from '@/hooks/useDrag';
import { lineFrom, placeOf, type Line } from '@/puzzles/wordSearch/grid';
import type { WordSearchRound } from '@/puzzles/wordSearch/round';

export const GRID_PADDING = space.xs;

const PHONE = { width: 336, height: 300 };
const MAX_GROWTH = 1.7;
const SIDE_LIST_WIDTH = 170;
const WORDS_IN_ONE_ROW = 3;
const CARD_HEIGHTS = { plain: { least: 30, most: 46 }, pictured: { least: 44, most: 72 } };

export interface ListLayout {
  width: number;
  columns: number;
  cardHeight: number;
  gap: number;
  /** 1 on a small phone. */
  growth: number;
}

interface Layout {
  sideBySide: boolean;
  gap: number;
  cellSize: number;
  list: ListLayout;
}

/** The grid takes all that the smallest list leaves; the list then grows into what is over. */
export function layOut({ rows, list }: WordSearchRound, { width, height }: Frame): Layout {
  const growth = Math.max(1, Math.min(MAX_GROWTH, width / PHONE.width, height / PHONE.height));
  const sideWidth = SIDE_LIST_WIDTH * growth;
  const sideBySide = width >= height + sideWidth;
  const gap = (sideBySide ? space.lg : space.sm) * growth;
  const cardGap = 6 * growth;
  const { least, most } = CARD_HEIGHTS[list.some(({ picture }) => picture) ? 'pictured' : 'plain'];

  const stackedRows = list.length > WORDS_IN_ONE_ROW ? 2 : 1;
  const listRows = sideBySide ? list.length : stackedRows;
  const cardGaps = cardGap * (listRows - 1);
  const room = sideBySide
    ? Math.min(height, width - gap - sideWidth)
    : Math.min(width, height - gap - cardGaps - least * growth * listRows);
  const cellSize = Math.floor((room - 2 * GRID_PADDING) / rows.length);
  const side = cellSize * rows.length + 2 * GRID_PADDING;
  const listHeight = sideBySide ? side : height - gap - side;

  return {
    sideBySide,
    gap,
    cellSize,
    list: {
      width: sideBySide ? sideWidth : Math.min(width, Math.max(side, PHONE.width * growth)),
      columns: Math.ceil(list.length / listRows),
      cardHeight: Math.min(most * growth, (listHeight - cardGaps) / listRows),
      gap: cardGap,
      growth,
    },
  };
}

export interface GridScale {
  /** Cells along one side. */
  size: number;
  cellSize: number;
}

export function centreOf({ size, cellSize }: GridScale, cell: number): Point {
  const { x, y } = placeOf(size, cell);
  return { x: (x + 0.5) * cellSize, y: (y + 0.5) * cellSize };
}

const EIGHTH_TURN = Math.PI / 4;

/** The straight line nearest to a drag, however the finger wanders or overshoots the grid. */
export function lineUnder(scale: GridScale, { from, to }: Drag): Line {
  const { size, cellSize } = scale;
  const indexAt = (offset: number): number =>
    Math.max(0, Math.min(size - 1, Math.floor(offset / cellSize)));
  const start = indexAt(from.y) * size + indexAt(from.x);
  const centre = centreOf(scale, start);
  const x = (to.x - centre.x) / cellSize;
  const y = (to.y - centre.y) / cellSize;
  const angle = Math.round(Math.atan2(y, x) / EIGHTH_TURN) * EIGHTH_TURN;
  const direction = { x: Math.round(Math.cos(angle)), y: Math.round(Math.sin(angle)) };
  const steps = (x * direction.x + y * direction.y) / (direction.x ** 2 + direction.y ** 2);
  return lineFrom(size, start, direction, Math.round(steps) + 1);
}
