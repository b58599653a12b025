import type { Frame } from '@/components/Measured';
import { range } from '@/lib/lists';
import { CARDS, PAIRS } from '@/puzzles/vocabMatch/round';

import { rowOfRects, type Rect } from '../tiles/rects';

interface Tray {
  /** How much larger than on a small phone everything is. */
  zoom: number;
  gap: number;
  card: Frame;
  homes: Rect[];
  /** What is left for the clues, at the top left. */
  clueArea: Frame;
  size: Frame;
}

interface Layout extends Tray {
  clues: Rect[];
  slots: Rect[];
}

const PHONE_WIDTH = 336;
const CARD_WIDTH = 108;
const TRAY_COLUMNS = 3;
/** Room under the last card for its thick edge. */
const EDGE = 4;

function trayBelow(frame: Frame): Tray {
  const zoom = Math.min(frame.width / PHONE_WIDTH, Math.max(1, frame.height / 400));
  const width = PHONE_WIDTH * zoom;
  const height = Math.min(frame.height, 540 * zoom);
  const gap = height / 60;
  const card = {
    width: CARD_WIDTH * zoom,
    height: Math.max(height / 9, Math.min(48 * zoom, height / 7.4)),
  };
  const rowPitch = card.height + gap + EDGE / 2;
  const lastRow = height - EDGE - card.height / 2;
  const row = (count: number, y: number): Rect[] =>
    rowOfRects(count, card, (width - TRAY_COLUMNS * card.width) / 2, { x: width / 2, y });
  return {
    zoom,
    gap,
    card,
    homes: [...row(TRAY_COLUMNS, lastRow - rowPitch), ...row(CARDS - TRAY_COLUMNS, lastRow)],
    clueArea: { width, height: height - 2 * rowPitch - gap - EDGE / 2 },
    size: { width, height },
  };
}

function trayBeside({ width: room, height }: Frame): Tray {
  const zoom = Math.min(room / 520, height / 270);
  const gap = 8 * zoom;
  const rowPitch = (height - EDGE + gap) / CARDS;
  const card = { width: CARD_WIDTH * zoom, height: rowPitch - gap };
  const width = 520 * zoom;
  return {
    zoom,
    gap,
    card,
    homes: range(CARDS).map((index) => ({ ...card, x: width - card.width, y: index * rowPitch })),
    clueArea: { width: width - card.width - 3 * gap, height },
    size: { width, height },
  };
}

/** Pictures stand two by two above their slots. Words run down the page beside theirs. */
export function layOut(frame: Frame, hasPictures: boolean): Layout {
  const tray = frame.width > frame.height * 1.5 ? trayBeside(frame) : trayBelow(frame);
  const { gap, card, clueArea, zoom } = tray;
  const columns = hasPictures ? 2 : 1;
  const width = (clueArea.width + gap) / columns - gap;
  const height = ((clueArea.height + gap) * columns) / PAIRS - gap;
  const clues = range(PAIRS).map((index) => ({
    x: (index % columns) * (width + gap),
    y: Math.floor(index / columns) * (height + gap),
    width,
    height,
  }));

  const spare = { x: width - card.width, y: height - card.height };
  const inset = hasPictures
    ? { x: spare.x / 2, y: spare.y - gap }
    : { x: spare.x - Math.min(spare.y / 2, 8 * zoom), y: spare.y / 2 };
  const slots = clues.map(({ x, y }) => ({ ...card, x: x + inset.x, y: y + inset.y }));
  return { ...tray, clues, slots };
}
