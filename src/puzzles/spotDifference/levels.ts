import type { Difficulty } from '../contract';
import type { Difference } from './round';

/** A look-alike is a swap that is harder to see. */
export type Change = Difference | 'lookAlike';

export interface Level {
  places: number;
  /** Fewer things are drawn larger. */
  zoom: number;
  /** The side of the smallest tap area. 42 still gives 34 points between a phone's system bars. */
  reach: number;
  /** Every page has these, listed with the hardest to find a place for first. */
  changes: readonly Change[];
  /** And one of these, so that the last difference cannot be told from the others. */
  extras: readonly Change[];
}

export const LEVELS: Record<Difficulty, Level> = {
  1: {
    places: 6,
    zoom: 1.3,
    reach: 52,
    changes: ['swapped', 'missing'],
    extras: ['swapped', 'missing'],
  },
  2: {
    places: 9,
    zoom: 1.15,
    reach: 48,
    changes: ['swapped', 'swapped', 'missing'],
    extras: ['swapped', 'missing'],
  },
  3: {
    places: 12,
    zoom: 1.08,
    reach: 44,
    changes: ['resized', 'swapped', 'swapped', 'missing'],
    extras: ['resized', 'missing'],
  },
  4: {
    places: 15,
    zoom: 1,
    reach: 42,
    changes: ['flipped', 'flipped', 'resized', 'swapped', 'missing'],
    extras: ['resized', 'swapped', 'missing'],
  },
  5: {
    places: 18,
    zoom: 1,
    reach: 42,
    changes: ['lookAlike', 'lookAlike', 'flipped', 'flipped', 'resized', 'missing'],
    extras: ['lookAlike', 'flipped', 'resized', 'swapped'],
  },
};
