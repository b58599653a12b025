import * as v from 'valibot';

import { PICTURE_IDS } from '@/content/pictures';

import type { Part } from '../contract';
import { BOLD_FEATURES, figureSchema } from '../figures';

/** Figures along each side of a grid. */
export const SIDE = 3;
export const LINE_LENGTH = 5;

const pictureSchema = v.picklist(PICTURE_IDS);
const feature = v.picklist(BOLD_FEATURES);
const figureSlots = v.array(v.nullable(figureSchema));
const figureOptions = v.pipe(v.array(figureSchema), v.length(4));
const lineRule = v.object({
  feature,
  way: v.picklist(['grows', 'shrinks', 'turns', 'alternates']),
});
const gridRule = v.object({ feature, way: v.picklist(['rows', 'columns', 'once', 'adds']) });

// In every round the one empty slot is the gap.
const repeatSchema = v.object({
  shows: v.literal('repeat'),
  slots: v.pipe(v.array(v.nullable(pictureSchema)), v.maxLength(10)),
  options: v.pipe(v.array(pictureSchema), v.minLength(3), v.maxLength(4)),
  /** How many pictures go by before they start again. */
  period: v.picklist([2, 3, 4]),
});

const lineSchema = v.object({
  shows: v.literal('line'),
  slots: v.pipe(figureSlots, v.length(LINE_LENGTH)),
  options: figureOptions,
  rules: v.pipe(v.array(lineRule), v.length(2)),
});

const gridSchema = v.object({
  shows: v.literal('grid'),
  /** Row by row. */
  slots: v.pipe(figureSlots, v.length(SIDE * SIDE)),
  options: figureOptions,
  rules: v.pipe(v.array(gridRule), v.minLength(2), v.maxLength(3)),
});

export type RepeatRound = v.InferOutput<typeof repeatSchema>;
export type LineRound = v.InferOutput<typeof lineSchema>;
export type GridRound = v.InferOutput<typeof gridSchema>;
export type FigureRound = LineRound | GridRound;
export type PatternRound = RepeatRound | FigureRound;

/** The way in which one feature changes. A round lists its hardest rule first. */
export type Rule = FigureRound['rules'][number];

export function gapOf({ slots }: PatternRound): number {
  return slots.indexOf(null);
}

export function slotPart(index: number): Part {
  return `slot-${index}`;
}

export const roundSchema = v.pipe(
  v.variant('shows', [repeatSchema, lineSchema, gridSchema]),
  v.check(({ slots }) => slots.filter((slot) => slot === null).length === 1),
  v.check((round) => round.shows !== 'repeat' || gapOf(round) >= round.period),
);
