import * as v from 'valibot';

import { KIND_IDS } from '@/content/kinds';
import { PICTURE_IDS } from '@/content/pictures';

import { FEATURES, figureSchema } from '../figures';

const MIN_CARDS = 4;
const MAX_CARDS = 9;

/** The index of the odd card. */
const odd = v.pipe(v.number(), v.integer(), v.minValue(0));

const pictureRoundSchema = v.object({
  shows: v.literal('pictures'),
  cards: v.array(v.picklist(PICTURE_IDS)),
  odd,
  /** What all the other cards are. */
  kind: v.picklist(KIND_IDS),
});

const figureRoundSchema = v.object({
  shows: v.literal('figures'),
  cards: v.array(figureSchema),
  odd,
  /** What all the other cards share. */
  feature: v.picklist(FEATURES),
});

export const roundSchema = v.pipe(
  v.variant('shows', [pictureRoundSchema, figureRoundSchema]),
  v.check(({ cards }) => cards.length >= MIN_CARDS && cards.length <= MAX_CARDS),
  v.check((round) => round.odd < round.cards.length),
);

export type PictureRound = v.InferOutput<typeof pictureRoundSchema>;
export type FigureRound = v.InferOutput<typeof figureRoundSchema>;
export type OddRound = PictureRound | FigureRound;
