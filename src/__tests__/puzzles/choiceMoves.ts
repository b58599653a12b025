import type { Random } from '@/lib/random';
import { tapCard } from '@/puzzles/choice';
import type { Answer, Move } from '@/puzzles/contract';

/** The answer of a child who has chosen this card. */
export const choiceOf = (index: number): Answer => ({ [`card-${index}`]: 'chosen' });

/** A tap on any card, which takes it back if it is the chosen one. */
export function randomChoice(cardCount: number, answer: Answer, random: Random): Move {
  return tapCard(random.int(0, cardCount - 1), answer);
}
