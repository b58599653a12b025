import * as v from 'valibot';

import type { Answer, Entry, Verdict } from './contract';

export function wholeNumber(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/**
 * The largest number that can be typed into a blank. It is the same for a whole level, so it says
 * nothing about any one answer.
 */
export const largestSchema = wholeNumber(9, 999);

export const MOST_DOTS = 10;

/** A small sum as dots to count: some to start with, then the rest. */
export interface Dots {
  start: number;
  rest: number;
  restAre: 'added' | 'missing' | 'taken';
}

/** Goes round the signs of a sum in a hint, so that the sum stays on one line. */
export const NO_BREAK = '\u00A0';

export function canBeTyped(entry: Entry, largest: number): boolean {
  return typeof entry === 'number' && Number.isInteger(entry) && entry >= 0 && entry <= largest;
}

/** A digit that will not fit starts a new number, so no key is ever dead. */
export function withDigit(entry: Entry | undefined, digit: number, largest: number): number {
  const longer = typeof entry === 'number' ? entry * 10 + digit : digit;
  return longer <= largest ? longer : digit;
}

export function withoutLastDigit(entry: Entry | undefined): number | null {
  return typeof entry === 'number' && entry >= 10 ? Math.floor(entry / 10) : null;
}

export function checkBlanks(solution: Answer, answer: Answer): Verdict {
  const blanks = Object.keys(solution);
  return {
    wrong: blanks.filter((blank) => blank in answer && answer[blank] !== solution[blank]),
    filled: blanks.every((blank) => blank in answer),
  };
}
