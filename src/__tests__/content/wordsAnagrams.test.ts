import { PICTURED_WORDS } from '@/content/pictures';
import listedAnagrams from '@/content/words/anagrams.json';
import { BLOCKED_WORDS } from '@/content/words/blockList';
import { DEFINITIONS } from '@/content/words/meanings';
import unscramblable from '@/content/words/unscramblable.json';
import { wordsIn } from '@/content/words/wordFile';
import { anagramsOf, canScramble, gradeOf } from '@/content/words/words';

import { lettersOf, LISTED_WORDS, wordsByLetters } from './dictionary';

const HARMLESS_RIVALS = Object.keys(listedAnagrams).flatMap((word) =>
  anagramsOf(word).map((rival) => `${word}/${rival}`),
);

const WORDS_WITH_A_CLUE = new Set([
  ...PICTURED_WORDS.map(({ word }) => word).filter((word) => word.length <= 6),
  ...DEFINITIONS.map(({ word }) => word).filter((word) => [6, 7].includes(word.length)),
]);

describe('canScramble', () => {
  it('refuses a word whose rival fits its picture, and allows one whose rival does not', () => {
    expect(canScramble('lemon')).toBe(false);
    expect(canScramble('cat')).toBe(true);
  });

  it('refuses every word whose letters spell a blocked word or its plural', () => {
    const rude = new Set(BLOCKED_WORDS.flatMap((word) => [word, `${word}s`]).map(lettersOf));
    const risky = LISTED_WORDS.filter((word) => word.length <= 7 && rude.has(lettersOf(word)));
    expect(risky.filter(canScramble)).toEqual([]);
  });

  it('allows a word only when each of its rivals has been judged harmless', () => {
    const anagrams = wordsByLetters();
    const rivals = [...WORDS_WITH_A_CLUE]
      .filter(canScramble)
      .flatMap((word) =>
        (anagrams.get(lettersOf(word)) ?? [])
          .filter((rival) => rival !== word)
          .map((rival) => `${word}/${rival}`),
      );
    expect(rivals.sort()).toEqual([...HARMLESS_RIVALS].sort());
  });

  it('sets aside only listed words short enough for a scramble', () => {
    expect(wordsIn(unscramblable).filter((word) => word.length > 7 || !gradeOf(word))).toEqual([]);
  });
});
