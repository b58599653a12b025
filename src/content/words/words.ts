import anagrams from './anagrams.json';
import grade1 from './grade-1.json';
import grade2 from './grade-2.json';
import grade3 from './grade-3.json';
import grade4 from './grade-4.json';
import grade5 from './grade-5.json';
import unscramblable from './unscramblable.json';
import { wordsIn } from './wordFile';

const GRADES = [1, 2, 3, 4, 5] as const;

/** Grade 1 suits a six-year-old, and grade 5 stretches a ten-year-old. */
export type Grade = (typeof GRADES)[number];

/** Each word is in one grade only. The grades are model-labelled. */
export const WORDS_BY_GRADE: Record<Grade, readonly string[]> = {
  1: wordsIn(grade1),
  2: wordsIn(grade2),
  3: wordsIn(grade3),
  4: wordsIn(grade4),
  5: wordsIn(grade5),
};

const UNSCRAMBLABLE = new Set(wordsIn(unscramblable));

// Built on first use, to keep them out of the app's start.
const wordSets: Partial<Record<Grade, Set<string>>> = {};

export function gradeOf(word: string): Grade | undefined {
  return GRADES.find((grade) => (wordSets[grade] ??= new Set(WORDS_BY_GRADE[grade])).has(word));
}

/**
 * Whether a pictured or defined word makes a fair scramble: its letters spell nothing rude, and no
 * other word that could fit its clue.
 */
export function canScramble(word: string): boolean {
  return !UNSCRAMBLABLE.has(word);
}

const ANAGRAMS: Readonly<Record<string, string>> = anagrams;

/**
 * The other words that a scramble's letters spell. None fits its clue (model-labelled): a word with
 * a rival that could, or that is rude, belongs in unscramblable.json instead.
 */
export function anagramsOf(word: string): string[] {
  return ANAGRAMS[word]?.split(' ') ?? [];
}
