import type { Puzzle } from '../contract';
import { generate } from './generate';
import { countDifferences, differenceAt, placePart, RING, roundSchema } from './round';
import type { SpotRound } from './round';
import { nextStep } from './steps';

export const spotDifference: Puzzle<SpotRound> = {
  generate,
  schema: roundSchema,
  nextStep,
  instruction: ({ places }) => ({
    key: 'spot_difference.instruction',
    values: { total: countDifferences(places) },
  }),
  accepts({ places }, answer) {
    const parts = places.map((_place, index) => placePart(index));
    return Object.entries(answer).every(([part, entry]) => entry === RING && parts.includes(part));
  },
  check: ({ places }, answer) => ({
    wrong: places
      .flatMap((place, index) => (differenceAt(place) ? [] : [placePart(index)]))
      .filter((part) => part in answer),
    filled: Object.keys(answer).length >= countDifferences(places),
  }),
};
