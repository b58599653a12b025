import { colors } from './colors';

/** The least size of anything that a finger has to hit, in points. */
export const target = { button: 48, dot: 44, denseCell: 34 } as const;

interface Size {
  width: number;
  height: number;
}

const TABLET_SIDE = 600;
const MAX_SCALE = 1.35;

export function isTabletSized({ width, height }: Size): boolean {
  return Math.min(width, height) >= TABLET_SIDE;
}

/** Text and controls grow with a tablet's shorter side, so a small one held sideways still fits. */
export function scaleFor({ width, height }: Size): number {
  return Math.max(1, Math.min(MAX_SCALE, width / TABLET_SIDE, height / TABLET_SIDE));
}

/** The width of a column of text or buttons, before the tablet scale. */
export const COLUMN_WIDTH = 440;

export const softShadow = { boxShadow: `0 2px 8px ${colors.shadow}` } as const;
