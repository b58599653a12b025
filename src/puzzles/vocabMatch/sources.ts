import { PICTURED_WORDS } from '@/content/pictures';
import {
  ANALOGIES,
  CONFUSABLE_PICTURES,
  DEFINITIONS,
  MEANING_GROUPS,
  OPPOSITES,
} from '@/content/words/meanings';
import { at } from '@/lib/lists';
import type { Random } from '@/lib/random';

import type { Clue } from './round';

export interface Candidate {
  clue: Clue;
  word: string;
  /** The words that a child has to know. The hardest sets the grade. */
  words: readonly string[];
  /** The card of one candidate could fit the clue of another only if they share a topic. */
  topics: readonly string[];
  /** A spare card that is tempting for this clue, but wrong. */
  lure?: string;
}

export type Source = (random: Random) => Candidate;

export const pictures: Source = (random) => {
  const { word, picture } = random.pick(PICTURED_WORDS);
  const groups = CONFUSABLE_PICTURES.filter(({ words }) => words.includes(word));
  // A new reader goes by the first letter, so no two cards share one.
  const topics = [at(word, 0), ...groups.flatMap((group) => group.topics)];
  return { clue: { kind: 'picture', picture }, word, words: [word], topics };
};

function twoWordsFrom(sets: typeof MEANING_GROUPS, kind: 'opposite' | 'alike'): Source {
  return (random) => {
    const set = random.pick(sets);
    const words = random.sample(set.words, 2);
    return { clue: { kind, given: at(words, 0) }, word: at(words, 1), words, topics: set.topics };
  };
}

export const opposites = twoWordsFrom(OPPOSITES, 'opposite');

export const likeMeanings = twoWordsFrom(MEANING_GROUPS, 'alike');

export const definitions: Source = (random) => {
  const { word, meaning, topics } = random.pick(DEFINITIONS);
  return { clue: { kind: 'meaning', meaning }, word, words: [word], topics };
};

export const analogies: Source = (random) => {
  const { words, topics, lure } = random.pick(ANALOGIES);
  const [first, second, third, word] = words;
  return {
    clue: { kind: 'analogy', first, second, third },
    word,
    words: [...words, lure],
    topics,
    lure,
  };
};
