import { withoutClueTicks } from '../clues';
import type { Puzzle } from '../contract';
import { generate } from './generate';
import { gridOf } from './grid';
import { cellPart, cellsOf, CROSS, roundSchema, TICK, wrongCells, type GridRound } from './round';
import { nextStep } from './steps';

export const gridDeduction: Puzzle<GridRound> = {
  generate,
  schema: roundSchema,
  nextStep,

  instruction: ({ animals, things }) => ({
    key: 'grid_deduction.instruction',
    values: { count: things.length / animals.length },
  }),

  accepts(round, answer) {
    const parts = cellsOf(round).map(cellPart);
    return Object.entries(withoutClueTicks(answer, round.clues)).every(
      ([part, mark]) => parts.includes(part) && (mark === TICK || mark === CROSS),
    );
  },

  check: (round, answer) => ({
    wrong: wrongCells(round, answer).map(cellPart),
    filled: gridOf(round).rows.every(({ cells }) =>
      cells.some((cell) => answer[cellPart(cell)] === TICK),
    ),
  }),
};
