import type { Category } from '@/content/cast';
import type { PictureId } from '@/content/pictures';
import { at } from '@/lib/lists';
import type { Random } from '@/lib/random';

import type { Line } from './grid';
import { animalAt, thingAt, type GridClue, type GridRound } from './round';
import type { Reasons } from './solver';

export type Wording = Exclude<GridClue['kind'], 'link'>;

/** A line that the clues so far do not settle, and all that is known by then. */
interface Gap {
  round: GridRound;
  categories: Category[];
  line: Line;
  ticks: number[];
  reasons: Reasons;
}

/** A true clue that rules out more of a line, if one can be worded this way. */
export function writeClue(
  kind: Wording,
  { round, categories, line, ticks, reasons }: Gap,
  random: Random,
): GridClue | undefined {
  const wrong = random.shuffle(line.wrong);
  const rivals = wrong.filter((cell) => !reasons[cell]);
  const rival = at(rivals, 0);
  // The other half of an either/or is one already ruled out, where there is one.
  const decoy = wrong.find((cell) => reasons[cell]) ?? at(rivals, rivals.length - 1);
  const pair = line.cells.filter((cell) => cell === line.right || cell === decoy);

  const animalsIn = (cells: number[]): PictureId[] => cells.map((cell) => animalAt(round, cell));
  const thingsIn = (cells: number[]): PictureId[] => cells.map((cell) => thingAt(round, cell));
  const animals = animalsIn([line.right]);
  const thing = thingAt(round, line.right);

  if (kind === 'has') return { kind, animals, things: [thing] };
  if (kind === 'not') return { kind, animals: animalsIn([rival]), things: thingsIn([rival]) };
  if (kind === 'notLink') {
    const known = ticks.find((cell) => animalAt(round, cell) === animalAt(round, rival));
    if (known === undefined) return undefined;
    return { kind, animals: [], things: thingsIn(random.shuffle([known, rival])) };
  }
  if (kind === 'eitherAnimal') {
    return line.along === 'row' ? undefined : { kind, animals: animalsIn(pair), things: [thing] };
  }

  if (line.along === 'column') return undefined;
  if (kind === 'either') return { kind, animals, things: thingsIn(pair) };
  if (kind === 'neither') {
    return { kind, animals, things: thingsIn(line.wrong.filter((cell) => cell !== decoy)) };
  }

  const { property, having } = at(categories, Math.floor(line.right / line.cells.length ** 2));
  const hasIt = having.includes(thing);
  const things = thingsIn(line.cells).filter((other) => having.includes(other) === hasIt);
  const helps = thingsIn(rivals).filter((other) => !things.includes(other)).length;
  return helps < Math.min(2, rivals.length)
    ? undefined
    : { kind, property, hasIt, animals, things };
}
