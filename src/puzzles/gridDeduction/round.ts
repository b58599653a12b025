import * as v from 'valibot';

import { PROPERTIES } from '@/content/cast';
import { PICTURE_IDS, type PictureId } from '@/content/pictures';
import { allDifferent, at, range } from '@/lib/lists';

import { differentPictures } from '../clues';
import type { Answer, Entry, Part } from '../contract';

export const MAX_CLUES = 7;

export const TICK = 'yes';
export const CROSS = 'no';

type Pictures = ReturnType<typeof differentPictures>;

function about(animals: number, things: number): { animals: Pictures; things: Pictures } {
  return {
    animals: differentPictures(animals, animals),
    things: differentPictures(things, things),
  };
}

const clueSchema = v.variant('kind', [
  v.object({ kind: v.picklist(['has', 'not']), ...about(1, 1) }),
  v.object({ kind: v.picklist(['either', 'neither']), ...about(1, 2) }),
  v.object({ kind: v.literal('eitherAnimal'), ...about(2, 1) }),
  v.object({ kind: v.picklist(['link', 'notLink']), ...about(0, 2) }),
  // The child is told only the property. `things` are the two that the clue leaves open.
  v.object({
    kind: v.literal('property'),
    property: v.picklist(PROPERTIES),
    hasIt: v.boolean(),
    ...about(1, 2),
  }),
]);

export const roundSchema = v.pipe(
  v.object({
    /** One for each row. */
    animals: differentPictures(3, 4),
    /** One for each column: a category with a thing for each animal, and then perhaps another. */
    things: differentPictures(3, 8),
    /** Who has each thing. */
    owners: v.array(v.picklist(PICTURE_IDS)),
    clues: v.pipe(v.array(clueSchema), v.minLength(1), v.maxLength(MAX_CLUES)),
    /** The clues are drawn for a child who cannot read. */
    pictured: v.boolean(),
  }),
  v.check(
    ({ animals, things, owners, clues }) =>
      things.length % animals.length === 0 &&
      owners.length === things.length &&
      owners.every((owner) => animals.includes(owner)) &&
      allDifferent(owners.slice(0, animals.length)) &&
      allDifferent(owners.slice(animals.length)) &&
      clues.every(
        (clue) =>
          clue.animals.every((animal) => animals.includes(animal)) &&
          clue.things.every((thing) => things.includes(thing)),
      ),
  ),
);

export type GridRound = v.InferOutput<typeof roundSchema>;
export type GridClue = GridRound['clues'][number];

/** Cells are numbered down each column in turn. `size` is the number of animals. */
export function cellAt(size: number, row: number, column: number): number {
  return column * size + row;
}

export function rowOf(size: number, cell: number): number {
  return cell % size;
}

export function columnOf(size: number, cell: number): number {
  return Math.floor(cell / size);
}

export function cellPart(cell: number): Part {
  return `cell-${cell}`;
}

export function animalAt({ animals }: GridRound, cell: number): PictureId {
  return at(animals, rowOf(animals.length, cell));
}

export function thingAt({ animals, things }: GridRound, cell: number): PictureId {
  return at(things, columnOf(animals.length, cell));
}

export function cellsOf({ animals, things }: GridRound): number[] {
  return range(animals.length * things.length);
}

export function cellsMarked(round: GridRound, answer: Answer, mark: Entry): number[] {
  return cellsOf(round).filter((cell) => answer[cellPart(cell)] === mark);
}

/** Ticks where there should be none, and crosses where a tick belongs. */
export function wrongCells(round: GridRound, answer: Answer): number[] {
  return cellsOf(round).filter((cell) => {
    const owned = round.owners[columnOf(round.animals.length, cell)] === animalAt(round, cell);
    return answer[cellPart(cell)] === (owned ? CROSS : TICK);
  });
}
