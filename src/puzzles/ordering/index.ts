import { withoutClueTicks } from '../clues';
import type { Puzzle } from '../contract';
import { acceptsTiles, checkTiles } from '../tiles';
import { generate } from './generate';
import { belongsIn, roundSchema, type OrderingRound } from './round';
import { nextStep } from './steps';

export const ordering: Puzzle<OrderingRound> = {
  generate,
  schema: roundSchema,
  instruction: () => ({ key: 'ordering.instruction' }),
  accepts: ({ line, clues }, answer) =>
    acceptsTiles(withoutClueTicks(answer, clues), line.length, line.length),
  check: (round, answer) => checkTiles(answer, round.line.length, belongsIn(round)),
  nextStep,
};
