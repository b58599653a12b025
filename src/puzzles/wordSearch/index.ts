import type { Puzzle } from '../contract';
import { generate } from './generate';
import { roundSchema, type WordSearchRound } from './round';
import { DRAWN, lineOf, selectionsIn } from './selections';
import { nextStep } from './steps';

export const wordSearch: Puzzle<WordSearchRound> = {
  generate,
  schema: roundSchema,
  instruction: ({ hardestWay }) => ({ key: `word_search.${hardestWay}.instruction` }),
  accepts: (round, answer) =>
    Object.entries(answer).every(([part, entry]) => entry === DRAWN && lineOf(round, part)),
  check(round, answer) {
    const selections = selectionsIn(round, answer);
    return {
      wrong: selections.filter(({ word }) => !word).map(({ part }) => part),
      filled: round.list.every((listed) => selections.some(({ word }) => word === listed.word)),
    };
  },
  nextStep,
};
