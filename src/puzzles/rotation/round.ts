import * as v from 'valibot';

import { isTurnOf, looksLike, type Shape } from './shape';

export const COLOURS = ['red', 'blue', 'green', 'pink', 'yellow'] as const;
export type Colour = (typeof COLOURS)[number];

/** A longer shape would be drawn too small on a phone. */
export const MAX_SPAN = 4;

const shapeSchema: v.GenericSchema<unknown, Shape> = v.pipe(
  v.array(v.pipe(v.string(), v.regex(/^\.*#[#.]*$/), v.maxLength(MAX_SPAN))),
  v.nonEmpty(),
  v.maxLength(MAX_SPAN),
  v.check((rows) => rows.every((row) => row.length === rows[0]?.length)),
);

const partsSchema = v.object({
  model: shapeSchema,
  options: v.pipe(v.array(shapeSchema), v.minLength(3), v.maxLength(6)),
  colour: v.picklist(COLOURS),
});

export type RotationRound = v.InferOutput<typeof partsSchema>;

function hasOneAnswer({ model, options }: RotationRound): boolean {
  const [answer, ...rivals] = options.filter((option) => isTurnOf(option, model));
  return answer !== undefined && rivals.length === 0 && !looksLike(answer, model);
}

export const roundSchema = v.config(v.pipe(partsSchema, v.check(hasOneAnswer)), {
  abortEarly: true,
});

export function rightCard({ model, options }: RotationRound): number {
  return options.findIndex((option) => isTurnOf(option, model));
}
