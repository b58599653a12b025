import type { Puzzle } from '../contract';
import { acceptsTiles, checkTiles } from '../tiles';
import { generate } from './generate';
import { fitsIn, roundSchema, type ScrambleRound } from './round';
import { nextStep } from './steps';

export const scramble: Puzzle<ScrambleRound> = {
  generate,
  schema: roundSchema,
  instruction: ({ clue }) => ({
    key: `scramble.instruction.${'picture' in clue ? 'picture' : 'meaning'}`,
  }),
  accepts: ({ word }, answer) => acceptsTiles(answer, word.length, word.length),
  check: (round, answer) => checkTiles(answer, round.word.length, fitsIn(round)),
  nextStep,
};
