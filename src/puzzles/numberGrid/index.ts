import * as v from 'valibot';

import { canBeTyped, checkBlanks } from '../blanks';
import type { Puzzle } from '../contract';
import { canBeDeduced } from './deduce';
import { generate } from './generate';
import { cellPart, isWellFormed, linesOf, roundSchema, solutionOf, type GridRound } from './round';
import { nextStep } from './steps';

export const numberGrid: Puzzle<GridRound> = {
  generate,
  schema: v.pipe(
    roundSchema,
    v.check((round) => isWellFormed(round) && canBeDeduced(round, linesOf(round))),
  ),
  instruction: ({ eachOnce }) => ({
    key: eachOnce ? 'number_grid.instructionEachOnce' : 'number_grid.instruction',
  }),
  accepts: ({ gaps, largest }, answer) =>
    Object.entries(answer).every(
      ([part, entry]) => gaps.map(cellPart).includes(part) && canBeTyped(entry, largest),
    ),
  check: (round, answer) => checkBlanks(solutionOf(round), answer),
  nextStep,
};
