import * as v from 'valibot';

import { PICTURE_IDS, pictureName, type PictureId } from '@/content/pictures';
import { allDifferent } from '@/lib/lists';
import type { Random } from '@/lib/random';

import { applyMove, type Answer, type Move, type Part } from './contract';

/** A child may tick a clue off. That is a note to themselves, and never right or wrong. */
const TICKED_OFF = 'done';

export function cluePart(index: number): Part {
  return `clue-${index}`;
}

export function isTickedOff(answer: Answer, index: number): boolean {
  return answer[cluePart(index)] === TICKED_OFF;
}

export function toggleClue(answer: Answer, index: number): Move {
  return { [cluePart(index)]: isTickedOff(answer, index) ? null : TICKED_OFF };
}

export function withoutClueTicks(answer: Answer, clues: readonly unknown[]): Answer {
  const ticks = clues.flatMap((_, index) => (isTickedOff(answer, index) ? [cluePart(index)] : []));
  return applyMove(answer, Object.fromEntries(ticks.map((part) => [part, null])));
}

/** In a clue an animal goes by its name: "Pig". */
export function animalName(animal: PictureId): string {
  const name = pictureName(animal);
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export function differentPictures(min: number, max: number): v.GenericSchema<PictureId[]> {
  return v.pipe(
    v.array(v.picklist(PICTURE_IDS)),
    v.minLength(min),
    v.maxLength(max),
    v.check((pictures) => allDifferent(pictures)),
  );
}

/** Kinds of clue in a random order that favours the ones a round has least of. */
export function leastUsedFirst<Kind extends string>(
  kinds: readonly Kind[],
  clues: readonly { kind: string }[],
  random: Random,
): Kind[] {
  return random
    .shuffle(kinds)
    .map((kind) => ({ kind, uses: clues.filter((clue) => clue.kind === kind).length }))
    .sort((one, other) => one.uses - other.uses)
    .map(({ kind }) => kind);
}
