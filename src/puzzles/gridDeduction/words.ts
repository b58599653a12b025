import { pictureName } from '@/content/pictures';
import type { Message } from '@/i18n/message';

import { animalName } from '../clues';
import { animalAt, thingAt, type GridClue, type GridRound } from './round';

export function clueMessage(clue: GridClue): Message {
  const [animal = '', otherAnimal = ''] = clue.animals.map(animalName);
  const [thing = '', otherThing = ''] = clue.things.map(pictureName);
  const values = { animal, otherAnimal, thing, otherThing };
  if (clue.kind !== 'property') return { key: `grid_deduction.clue.${clue.kind}`, values };
  const wording = clue.hasIt ? 'having' : 'lacking';
  return { key: `grid_deduction.clue.${wording}.${clue.property}`, values };
}

export function namesAt(round: GridRound, cell: number): { animal: string; thing: string } {
  return { animal: animalName(animalAt(round, cell)), thing: pictureName(thingAt(round, cell)) };
}
