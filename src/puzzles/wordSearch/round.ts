import * as v from 'valibot';

import { PICTURE_IDS } from '@/content/pictures';
import { allDifferent } from '@/lib/lists';

/** The ways in which a word can run, easiest first. */
export const WAYS = ['across', 'down', 'diagonal', 'backwards'] as const;
export type Way = (typeof WAYS)[number];

const lettersSchema = v.pipe(v.string(), v.regex(/^[a-z]{3,8}$/));

export const roundSchema = v.object({
  rows: v.pipe(
    v.array(lettersSchema),
    v.nonEmpty(),
    v.check((rows) => rows.every((row) => row.length === rows.length)),
  ),
  list: v.pipe(
    v.array(v.object({ word: lettersSchema, picture: v.optional(v.picklist(PICTURE_IDS)) })),
    v.nonEmpty(),
    v.maxLength(7),
    v.check((list) => allDifferent(list.map(({ word }) => word))),
  ),
  /** Words run this way and every easier one. */
  hardestWay: v.picklist(WAYS),
});

export type WordSearchRound = v.InferOutput<typeof roundSchema>;
export type ListedWord = WordSearchRound['list'][number];
