import * as v from 'valibot';

import { differentPictures } from '../clues';

export const MAX_CLUES = 7;

const clueSchema = v.variant('kind', [
  v.object({
    kind: v.picklist([
      'first',
      'middle',
      'last',
      'end',
      'firstTwo',
      'lastTwo',
      'notFirst',
      'notLast',
      'notEnd',
    ]),
    animals: differentPictures(1, 1),
  }),
  v.object({
    kind: v.picklist(['justBefore', 'before', 'nextTo', 'notNextTo', 'gapOf1', 'gapOf2', 'gapOf3']),
    animals: differentPictures(2, 2),
  }),
  v.object({ kind: v.literal('between'), animals: differentPictures(3, 3) }),
]);

export const roundSchema = v.pipe(
  v.object({
    /** As they wait to be placed. An animal's tile is its index here. */
    animals: differentPictures(3, 6),
    /** The answer, from the front to the back. */
    line: differentPictures(3, 6),
    clues: v.pipe(v.array(clueSchema), v.minLength(1), v.maxLength(MAX_CLUES)),
    /** The clues are drawn for a child who cannot read. */
    pictured: v.boolean(),
  }),
  v.check(
    ({ animals, line, clues }) =>
      line.length === animals.length &&
      line.concat(...clues.map((clue) => clue.animals)).every((animal) => animals.includes(animal)),
  ),
);

export type OrderingRound = v.InferOutput<typeof roundSchema>;
export type OrderingClue = OrderingRound['clues'][number];
export type ClueKind = OrderingClue['kind'];

export function belongsIn({
  animals,
  line,
}: OrderingRound): (tile: number, slot: number) => boolean {
  return (tile, slot) => animals[tile] === line[slot];
}
