import { PICTURED_WORDS } from '@/content/pictures';
import {
  ANALOGIES,
  CONFUSABLE_PICTURES,
  DEFINITIONS,
  MEANING_GROUPS,
  OPPOSITES,
} from '@/content/words/meanings';
import { gradeOf } from '@/content/words/words';
import { allDifferent } from '@/lib/lists';

import { dictionary, repeatsIn } from './dictionary';

const DEFINED = DEFINITIONS.map(({ word, topics }) => ({ words: [word], topics }));
const ENTRIES = [...OPPOSITES, ...MEANING_GROUPS, ...DEFINED, ...ANALOGIES];

const inGrades = (word: string, grades: number[]) => grades.includes(gradeOf(word));
const overlap = (first: readonly string[], second: readonly string[]) =>
  first.some((item) => second.includes(item));

describe('every entry', () => {
  it('uses only graded words, each once', () => {
    expect(ENTRIES.flatMap(({ words }) => words).filter((word) => !gradeOf(word))).toEqual([]);
    expect(ENTRIES.filter(({ words }) => !allDifferent(words))).toEqual([]);
  });

  it('has topics that other entries use too, so that a mistyped one shows', () => {
    const topics = ENTRIES.flatMap((entry) => entry.topics);
    const shared = new Set(repeatsIn(topics));
    expect(topics.filter((topic) => !/^[a-z]+$/.test(topic) || !shared.has(topic))).toEqual([]);
  });

  it('shares a topic with each entry that has the same card, or one of like meaning', () => {
    const answers = ANALOGIES.map(({ words, topics }) => ({ words: [words[3]], topics }));
    const cardSets = [...OPPOSITES, ...MEANING_GROUPS, ...DEFINED, ...answers];
    const clashes = cardSets.flatMap(({ words, topics }) => {
      const groups = MEANING_GROUPS.filter((group) => overlap(group.words, words));
      const alike = [...words, ...groups.flatMap((group) => group.words)];
      return cardSets
        .filter((other) => overlap(other.words, alike) && !overlap(other.topics, topics))
        .map((other) => `${words.join('/')} and ${other.words.join('/')}`);
    });
    expect(clashes).toEqual([]);
  });
});

describe('opposites', () => {
  it('include 110 pairs within grades 1 to 3, and no pair twice', () => {
    const easy = OPPOSITES.filter(({ words }) => words.every((word) => inGrades(word, [1, 2, 3])));
    expect(easy.length).toBeGreaterThanOrEqual(110);
    expect(repeatsIn(OPPOSITES.map(({ words }) => [...words].sort().join()))).toEqual([]);
  });

  it('never pair two words of one meaning group', () => {
    const alike = OPPOSITES.filter(({ words }) =>
      MEANING_GROUPS.some((group) => words.every((word) => group.words.includes(word))),
    );
    expect(alike).toEqual([]);
  });
});

describe('meaning groups', () => {
  it('include 110 with two words below grade 5', () => {
    const usable = MEANING_GROUPS.filter(
      ({ words }) => words.filter((word) => inGrades(word, [1, 2, 3, 4])).length >= 2,
    );
    expect(usable.length).toBeGreaterThanOrEqual(110);
  });

  it('have two words or more, and share none', () => {
    expect(MEANING_GROUPS.filter(({ words }) => words.length < 2)).toEqual([]);
    expect(repeatsIn(MEANING_GROUPS.flatMap(({ words }) => words))).toEqual([]);
  });
});

describe('definitions', () => {
  it.each([
    [450, 'words in all', () => true],
    [
      90,
      'six-letter words of grades 2 to 4',
      (word) => word.length === 6 && inGrades(word, [2, 3, 4]),
    ],
    [
      90,
      'seven-letter words of grades 3 to 5',
      (word) => word.length === 7 && inGrades(word, [3, 4, 5]),
    ],
    [130, 'words of grade 4', (word) => gradeOf(word) === 4],
    [130, 'words of grade 5', (word) => gradeOf(word) === 5],
  ])('cover at least %i %s', (least, _kind, counts) => {
    expect(DEFINITIONS.filter(({ word }) => counts(word)).length).toBeGreaterThanOrEqual(least);
  });

  it('give each word one meaning, and each meaning one word', () => {
    expect(repeatsIn(DEFINITIONS.map(({ word }) => word))).toEqual([]);
    expect(repeatsIn(DEFINITIONS.map(({ meaning }) => meaning))).toEqual([]);
  });

  it('fit two short lines', () => {
    expect(DEFINITIONS.filter(({ meaning }) => meaning.length > 38)).toEqual([]);
  });

  it('are written in common words, rightly spelt', () => {
    const common = dictionary(['english', 'british']);
    const words = DEFINITIONS.flatMap(({ meaning }) => meaning.split(/,? /));
    expect(words.filter((word) => word.length !== 1 && !common.has(word))).toEqual([]);
  });

  it('use no word more than a grade above the word they explain', () => {
    const tooHard = DEFINITIONS.filter(({ word, meaning }) =>
      meaning.split(/,? /).some((used) => (gradeOf(used) ?? 0) > gradeOf(word) + 1),
    );
    expect(tooHard).toEqual([]);
  });

  it('never give away the word or its stem', () => {
    const giveaways = DEFINITIONS.filter(
      ({ word, meaning }) =>
        meaning.includes(word.slice(0, 5)) ||
        meaning.split(/,? /).some((used) => used.length >= 4 && word.includes(used)),
    );
    expect(giveaways).toEqual([]);
  });
});

describe('analogies', () => {
  it('ask at least 80 different questions', () => {
    expect(ANALOGIES.length).toBeGreaterThanOrEqual(80);
    expect(repeatsIn(ANALOGIES.map(({ words }) => words.slice(0, 3).join()))).toEqual([]);
  });

  it('each have a graded lure that answers no analogy it could be shown with', () => {
    const faulty = ANALOGIES.filter(
      ({ words, lure, topics }) =>
        !gradeOf(lure) ||
        words.includes(lure) ||
        ANALOGIES.some((other) => other.words[3] === lure && !overlap(other.topics, topics)),
    );
    expect(faulty).toEqual([]);
  });
});

describe('confusable pictures', () => {
  it('are all pictured words', () => {
    const pictured = PICTURED_WORDS.map(({ word }) => word);
    const words = CONFUSABLE_PICTURES.flatMap((group) => group.words);
    expect(words.filter((word) => !pictured.includes(word))).toEqual([]);
  });
});
