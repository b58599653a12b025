import type { ClueKind } from './round';

export interface Meaning {
  /** How many animals the clue names. */
  names: number;
  /** Takes the place at the back of the line, then each named animal's place. The front is 0. */
  holds: (back: number, ...places: number[]) => boolean;
}

function gapOf(gap: number): Meaning {
  return { names: 2, holds: (_, one, other) => Math.abs(one - other) === gap + 1 };
}

export const MEANINGS: Record<ClueKind, Meaning> = {
  first: { names: 1, holds: (_, place) => place === 0 },
  middle: { names: 1, holds: (back, place) => place === back / 2 },
  last: { names: 1, holds: (back, place) => place === back },
  end: { names: 1, holds: (back, place) => place === 0 || place === back },
  firstTwo: { names: 1, holds: (_, place) => place <= 1 },
  lastTwo: { names: 1, holds: (back, place) => place >= back - 1 },
  notFirst: { names: 1, holds: (_, place) => place > 0 },
  notLast: { names: 1, holds: (back, place) => place < back },
  notEnd: { names: 1, holds: (back, place) => place > 0 && place < back },
  justBefore: { names: 2, holds: (_, one, other) => one + 1 === other },
  before: { names: 2, holds: (_, one, other) => one < other },
  nextTo: gapOf(0),
  notNextTo: { names: 2, holds: (_, one, other) => Math.abs(one - other) > 1 },
  gapOf1: gapOf(1),
  gapOf2: gapOf(2),
  gapOf3: gapOf(3),
  between: { names: 3, holds: (_, place, one, other) => (place - one) * (place - other) < 0 },
};
