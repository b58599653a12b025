import * as v from 'valibot';

import { PICTURE_IDS } from '@/content/pictures';

import type { Fits } from '../tiles';

export const CLUE_PART = 'clue';

const lettersSchema = v.pipe(v.string(), v.regex(/^[a-z]{3,7}$/));
const sorted = (letters: string): string => [...letters].sort().join('');

export const roundSchema = v.pipe(
  v.object({
    clue: v.union([
      v.strictObject({ picture: v.picklist(PICTURE_IDS) }),
      v.strictObject({ meaning: v.pipe(v.string(), v.nonEmpty(), v.maxLength(40)) }),
    ]),
    word: lettersSchema,
    /** The tiles, as they are first laid out. */
    letters: lettersSchema,
  }),
  v.check(({ word, letters }) => sorted(word) === sorted(letters)),
);

export type ScrambleRound = v.InferOutput<typeof roundSchema>;

/** Compares letters, so that twin tiles are right in either order. */
export function fitsIn({ word, letters }: ScrambleRound): Fits {
  return (tile, slot) => letters[tile] === word[slot];
}
