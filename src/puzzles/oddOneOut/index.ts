import { acceptsChoice, checkChoice } from '../choice';
import type { Puzzle } from '../contract';
import { figureRounds } from './figureRounds';
import { closeKindRounds, farKindRounds } from './pictureRounds';
import { roundSchema, type OddRound } from './round';
import { nextStep } from './steps';

export const oddOneOut: Puzzle<OddRound> = {
  generate(difficulty, random) {
    if (difficulty === 1) return farKindRounds(random);
    return difficulty === 2 ? closeKindRounds(random) : figureRounds(difficulty, random);
  },
  schema: roundSchema,
  instruction: ({ shows }) => ({ key: `odd_one_out.instruction.${shows}` }),
  accepts: ({ cards }, answer) => acceptsChoice(cards.length, answer),
  check: ({ odd }, answer) => checkChoice(odd, answer),
  nextStep,
};
