import { colors } from './colors';

/** The least size of anything that a finger has to hit, in points. */
export const target = { button: 48, dot: 44, denseCell: 34 } as const;

/** A device counts as a tablet when its shorter side reaches this. */
export const TABLET_SIDE = 600;

/** How much larger text and controls are on a tablet. */
export const TABLET_SCALE = 1.35;

/** The width of a column of text or buttons, before the tablet scale. */
export const COLUMN_WIDTH = 440;

export const softShadow = { boxShadow: `0 2px 8px ${colors.shadow}` } as const;
