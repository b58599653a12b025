import * as v from 'valibot';

import { PICTURE_IDS } from '@/content/pictures';
import { allDifferent, at } from '@/lib/lists';

import type { Part } from '../contract';
import type { Fits } from '../tiles';

export const PAIRS = 4;
/** One card is spare, so that the last pair is not free. */
export const CARDS = PAIRS + 1;
export const LONGEST_WORD = 10;

const wordSchema = v.pipe(v.string(), v.regex(/^[a-z]+$/), v.maxLength(LONGEST_WORD));

const clueSchema = v.variant('kind', [
  v.object({ kind: v.literal('picture'), picture: v.picklist(PICTURE_IDS) }),
  v.object({ kind: v.picklist(['opposite', 'alike']), given: wordSchema }),
  v.object({
    kind: v.literal('meaning'),
    meaning: v.pipe(v.string(), v.nonEmpty(), v.maxLength(40)),
  }),
  v.object({
    kind: v.literal('analogy'),
    first: wordSchema,
    second: wordSchema,
    third: wordSchema,
  }),
]);

export const roundSchema = v.pipe(
  v.object({
    pairs: v.pipe(v.array(v.object({ clue: clueSchema, word: wordSchema })), v.length(PAIRS)),
    cards: v.pipe(v.array(wordSchema), v.length(CARDS)),
  }),
  v.check(({ pairs, cards }) => {
    const words = pairs.map(({ word }) => word);
    return (
      allDifferent(cards) && allDifferent(words) && words.every((word) => cards.includes(word))
    );
  }),
);

export type Clue = v.InferOutput<typeof clueSchema>;
export type VocabRound = v.InferOutput<typeof roundSchema>;

export function cluePart(slot: number): Part {
  return `clue-${slot}`;
}

/** All the clues of a round are of one kind. */
export function kindOf({ pairs }: VocabRound): Clue['kind'] {
  return at(pairs, 0).clue.kind;
}

export function fitsIn({ pairs, cards }: VocabRound): Fits {
  return (tile, slot) => cards[tile] === at(pairs, slot).word;
}
