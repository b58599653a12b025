import * as v from 'valibot';

import { PICTURE_IDS } from '@/content/pictures';
import { FOOTINGS, SCENE, SCENE_IDS } from '@/content/scenes';

import type { Part } from '../contract';

/** The only entry that an answer holds. */
export const RING = 'ring';

/** The share of its full size at which a shrunken thing is drawn. */
const SHRUNKEN_SCALE = 0.62;

function between(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

const thingSchema = v.object({
  picture: v.picklist(PICTURE_IDS),
  shrunken: v.boolean(),
  flipped: v.boolean(),
});

const placeSchema = v.object({
  x: between(0, SCENE.width),
  y: between(0, SCENE.height),
  /** The side of a full-sized thing, centred on x and y. */
  size: between(20, 90),
  /** The side of the square that takes taps, on the same centre. */
  reach: between(34, 90),
  footing: v.picklist(FOOTINGS),
  /** What stands here in the first picture and in the second. */
  things: v.pipe(
    v.strictTuple([v.nullable(thingSchema), v.nullable(thingSchema)]),
    v.check((things) => things.some((thing) => thing !== null)),
  ),
});

export type Thing = v.InferOutput<typeof thingSchema>;
export type Place = v.InferOutput<typeof placeSchema>;
export type Difference = 'missing' | 'swapped' | 'resized' | 'flipped';

/** The first picture or the second. */
export type Side = 0 | 1;

export function sizeOf({ shrunken }: Thing, { size }: Place): number {
  return shrunken ? size * SHRUNKEN_SCALE : size;
}

export function differenceAt({ things: [first, second] }: Place): Difference | undefined {
  if (!first || !second) return 'missing';
  if (first.picture !== second.picture) return 'swapped';
  if (first.shrunken !== second.shrunken) return 'resized';
  return first.flipped === second.flipped ? undefined : 'flipped';
}

export function countDifferences(places: readonly Place[]): number {
  return places.filter(differenceAt).length;
}

/** A nudge hides its difference among this many places that are the same in both pictures. */
export const DECOYS = 2;

export const roundSchema = v.object({
  scene: v.picklist(SCENE_IDS),
  /** The backdrop is drawn right to left. The places already allow for it. */
  mirrored: v.boolean(),
  places: v.pipe(
    v.array(placeSchema),
    v.maxLength(18),
    v.check((places) => {
      const differences = countDifferences(places);
      return differences > 0 && differences + DECOYS <= places.length;
    }),
  ),
});

export type SpotRound = v.InferOutput<typeof roundSchema>;

export function placePart(index: number): Part {
  return `place-${index}`;
}
