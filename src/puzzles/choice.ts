import { range } from '@/lib/lists';

import type { Answer, Move, Part, Verdict } from './contract';

// A round that is answered by choosing one card. Its answer is `{}`, or like `{ 'card-2': 'chosen' }`.

const PREFIX = 'card-';
const CHOSEN = 'chosen';

/** Cards are counted from 0. */
export function cardPart(index: number): Part {
  return `${PREFIX}${index}`;
}

export function chosenCard(answer: Answer): number | undefined {
  const [part] = Object.keys(answer);
  return part === undefined ? undefined : Number(part.slice(PREFIX.length));
}

/** Chooses a card in place of any other: the move of a worked step. */
export function chooseCard(index: number, answer: Answer): Move {
  const before = chosenCard(answer);
  return { ...(before !== undefined && { [cardPart(before)]: null }), [cardPart(index)]: CHOSEN };
}

/** What a tap does: chooses the card, or takes it back if it is the chosen one. */
export function tapCard(index: number, answer: Answer): Move {
  return chosenCard(answer) === index ? { [cardPart(index)]: null } : chooseCard(index, answer);
}

export function acceptsChoice(cardCount: number, answer: Answer): boolean {
  const filled = Object.keys(answer).length;
  const isChosen = (index: number): boolean => answer[cardPart(index)] === CHOSEN;
  return filled === 0 || (filled === 1 && range(cardCount).some(isChosen));
}

export function checkChoice(rightCard: number, answer: Answer): Verdict {
  const parts = Object.keys(answer);
  return { wrong: parts.filter((part) => part !== cardPart(rightCard)), filled: parts.length > 0 };
}
