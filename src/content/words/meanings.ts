import { at } from '@/lib/lists';

import analogies from './analogies.json';
import confusablePictures from './confusable-pictures.json';
import definitions from './definitions.json';
import meaningGroups from './meaning-groups.json';
import opposites from './opposites.json';

/**
 * Each data file lists its entries under their topics, with spaces between the topics. Two entries
 * may share a page only if they have no topic and no word in common, so a word with two meanings
 * (light) needs the topics of both.
 */
interface Topical {
  readonly topics: readonly string[];
}

interface WordSet<Words extends readonly string[] = readonly string[]> extends Topical {
  readonly words: Words;
}

interface Definition extends Topical {
  readonly word: string;
  readonly meaning: string;
}

/** Reads lines such as `"heat": "hot/cold warm/cool"`. */
function wordSetsIn(file: Readonly<Record<string, string>>): WordSet[] {
  return Object.entries(file).flatMap(([heading, line]) => {
    const topics = heading.split(' ');
    return line.split(' ').map((entry) => ({ words: entry.split('/'), topics }));
  });
}

export const OPPOSITES: readonly WordSet<readonly [string, string]>[] = wordSetsIn(opposites).map(
  ({ words, topics }) => ({ words: [at(words, 0), at(words, 1)], topics }),
);

/** Any two words of a group mean about the same. */
export const MEANING_GROUPS: readonly WordSet[] = wordSetsIn(meaningGroups);

export const DEFINITIONS: readonly Definition[] = Object.entries(definitions).flatMap(
  ([heading, meanings]) => {
    const topics = heading.split(' ');
    return Object.entries(meanings).map(([word, meaning]) => ({ word, meaning, topics }));
  },
);

interface Analogy extends WordSet<readonly [string, string, string, string]> {
  /** Goes with the third word, but in the wrong way. It comes last in the data file. */
  readonly lure: string;
}

/**
 * The first word is to the second as the third is to the fourth. The topics allow for the fourth
 * being the one to find, and no other.
 */
export const ANALOGIES: readonly Analogy[] = wordSetsIn(analogies).map(({ words, topics }) => ({
  words: [at(words, 0), at(words, 1), at(words, 2), at(words, 3)],
  lure: at(words, 4),
  topics,
}));

/** Pictured words, one of which a child could fairly give to another's picture (model-labelled). */
export const CONFUSABLE_PICTURES: readonly WordSet[] = wordSetsIn(confusablePictures);
