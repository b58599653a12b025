import naughtyWords from 'naughty-words/en.json';

import blocked from './blocked.json';
import { wordsIn } from './wordFile';

const SINGLE_WORD = /^[a-z]{3,}$/;

/**
 * What a grid or a shuffle must never spell by chance. Some are ordinary words, such as names for
 * groups of people, that would read as a taunt with no sentence around them.
 */
export const BLOCKED_WORDS: readonly string[] = [
  ...naughtyWords.filter((word) => SINGLE_WORD.test(word)),
  ...wordsIn(blocked),
];
