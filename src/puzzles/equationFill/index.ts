import { canBeTyped, checkBlanks } from '../blanks';
import type { Answer, Puzzle } from '../contract';
import { generate } from './generate';
import { solutionOf } from './lines';
import { roundSchema, type EquationRound } from './round';
import { nextStep } from './steps';
import { isSign } from './sums';

function accepts(round: EquationRound, answer: Answer): boolean {
  const solution = solutionOf(round);
  return Object.entries(answer).every(([part, entry]) =>
    isSign(solution[part])
      ? isSign(entry) && round.signs.includes(entry)
      : typeof solution[part] === 'number' && canBeTyped(entry, round.largest),
  );
}

export const equationFill: Puzzle<EquationRound> = {
  generate,
  schema: roundSchema,
  instruction: ({ problems }) => ({
    key: problems.some(({ kind }) => kind === 'pictures')
      ? 'equation_fill.instructionPictures'
      : 'equation_fill.instruction',
  }),
  accepts,
  check: (round, answer) => checkBlanks(solutionOf(round), answer),
  nextStep,
};
