import type { Puzzle } from '../contract';
import { acceptsTiles, checkTiles } from '../tiles';
import { generate } from './generate';
import { CARDS, fitsIn, kindOf, PAIRS, roundSchema, type VocabRound } from './round';
import { nextStep } from './steps';

export const vocabMatch: Puzzle<VocabRound> = {
  generate,
  schema: roundSchema,
  instruction: (round) => ({ key: `vocab_match.${kindOf(round)}.instruction` }),
  accepts: (_round, answer) => acceptsTiles(answer, PAIRS, CARDS),
  check: (round, answer) => checkTiles(answer, PAIRS, fitsIn(round)),
  nextStep,
};
