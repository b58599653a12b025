import * as v from 'valibot';

import { acceptsChoice, checkChoice } from '../choice';
import type { Puzzle } from '../contract';
import { generate } from './generate';
import { gapOf, roundSchema, type PatternRound } from './round';
import { hasOneAnswer, rightOption } from './solve';
import { nextStep } from './steps';

export const patternMatch: Puzzle<PatternRound> = {
  generate,
  schema: v.pipe(roundSchema, v.check(hasOneAnswer)),
  instruction(round) {
    if (round.shows === 'grid') return { key: 'pattern_match.instruction.grid' };
    const isLast = gapOf(round) === round.slots.length - 1;
    return { key: `pattern_match.instruction.${isLast ? 'next' : 'middle'}` };
  },
  accepts: ({ options }, answer) => acceptsChoice(options.length, answer),
  check: (round, answer) => checkChoice(rightOption(round), answer),
  nextStep,
};
