import type { GenericSchema } from 'valibot';

import type { Message } from '@/i18n/message';
import type { Random } from '@/lib/random';

export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** Names one thing on a board (a cell, a slot, a clue) so that it can be filled, lit or marked. */
export type Part = string;
export type Entry = number | string;

/** What the child has put on a board. A blank board is `{}`. */
export type Answer = Readonly<Record<Part, Entry>>;

/** The parts that one move changes. `null` empties a part. */
export type Move = Readonly<Record<Part, Entry | null>>;

/** Works out a move from the answer as it stands, so that quick taps never act on an old one. */
export type MoveMaker = (answer: Answer) => Move;

export interface Verdict {
  /** The filled parts that are wrong. */
  wrong: Part[];
  /** Nothing is left to fill in, right or wrong. A round is solved when filled with none wrong. */
  filled: boolean;
}

export interface Advice {
  message: Message;
  /** The parts to light up. They must help a child who cannot read the message. */
  focus: Part[];
}

/** One piece of reasoning, told two ways. */
export interface Step {
  /** Names what the step settles, so it stays the same while the child is still working on it. */
  id: string;
  /** Where to look and how to think, without the answer. */
  nudge: Advice;
  /** Why `move` is right. Shown once the move has been made. */
  worked: Advice;
  move: Move;
}

/**
 * All that is particular to one puzzle type. A page is one or more rounds. A round is plain JSON
 * and is saved whole, so everything but `generate` reads the round alone, never the word lists.
 */
export interface Puzzle<Round> {
  /** The rounds of one page, each proved to have one answer that needs no guess. */
  generate(difficulty: Difficulty, random: Random): Round[];
  /** Admits only a round that the functions below and the board can handle. */
  schema: GenericSchema<unknown, Round>;
  instruction(round: Round): Message;
  /** Whether the board can hold this answer, right or wrong. Guards moves and saved pages. */
  accepts(round: Round, answer: Answer): boolean;
  check(round: Round, answer: Answer): Verdict;
  /** For a round that is not solved: mends a mistake first, or else takes the easiest open step. */
  nextStep(round: Round, answer: Answer): Step;
}

export function applyMove(answer: Answer, move: Move): Answer {
  const next = { ...answer };
  for (const [part, entry] of Object.entries(move)) {
    if (entry === null) delete next[part];
    else next[part] = entry;
  }
  return next;
}

export function isSolved({ wrong, filled }: Verdict): boolean {
  return filled && wrong.length === 0;
}
