import { acceptsChoice, checkChoice } from '../choice';
import type { Puzzle } from '../contract';
import { generate } from './generate';
import { rightCard, roundSchema, type RotationRound } from './round';
import { isTurnOf, mirrored } from './shape';
import { nextStep } from './steps';

function offersMirror({ model, options }: RotationRound): boolean {
  return options.some((option) => isTurnOf(option, mirrored(model)) && !isTurnOf(option, model));
}

export const rotation: Puzzle<RotationRound> = {
  generate,
  schema: roundSchema,
  instruction: (round) => ({
    key: offersMirror(round) ? 'rotation.mirrorInstruction' : 'rotation.instruction',
  }),
  accepts: ({ options }, answer) => acceptsChoice(options.length, answer),
  check: (round, answer) => checkChoice(rightCard(round), answer),
  nextStep,
};
