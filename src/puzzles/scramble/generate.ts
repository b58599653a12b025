import { PICTURED_WORDS } from '@/content/pictures';
import { BLOCKED_WORDS } from '@/content/words/blockList';
import { DEFINITIONS } from '@/content/words/meanings';
import { anagramsOf, canScramble, gradeOf, type Grade } from '@/content/words/words';
import { retry, type Random } from '@/lib/random';

import type { Difficulty } from '../contract';
import type { ScrambleRound } from './round';

type Pool = () => Omit<ScrambleRound, 'letters'>[];

function pictured(length: number): Pool {
  return () =>
    PICTURED_WORDS.filter(({ word }) => word.length === length).map(({ word, picture }) => ({
      clue: { picture },
      word,
    }));
}

function defined(length: number, grades: readonly Grade[]): Pool {
  return () =>
    DEFINITIONS.filter(
      ({ word }) => word.length === length && grades.some((grade) => grade === gradeOf(word)),
    ).map(({ word, meaning }) => ({ clue: { meaning }, word }));
}

/** Where each round of a page finds its word. */
const LEVELS: Record<Difficulty, readonly Pool[]> = {
  1: [pictured(3), pictured(3), pictured(3), pictured(3)],
  2: [pictured(4), pictured(4), pictured(4), pictured(4)],
  3: [pictured(5), pictured(5), pictured(5), pictured(5)],
  4: [pictured(6), pictured(6), defined(6, [2, 3]), defined(6, [3, 4])],
  5: [defined(7, [2, 3]), defined(7, [3, 4]), defined(7, [4]), defined(7, [5])],
};

function isFairShuffle(letters: string, word: string): boolean {
  const unmoved = [...letters].filter((letter, index) => letter === word[index]);
  return (
    unmoved.length <= 1 &&
    !anagramsOf(word).includes(letters) &&
    !BLOCKED_WORDS.some((blocked) => letters.includes(blocked))
  );
}

export function shuffleLetters(word: string, random: Random): string {
  return retry(() => {
    const letters = random.shuffle([...word]).join('');
    return isFairShuffle(letters, word) ? letters : undefined;
  });
}

export function generate(difficulty: Difficulty, random: Random): ScrambleRound[] {
  const used = new Set<string>();
  return LEVELS[difficulty].map((pool) => {
    const fair = pool().filter(({ word }) => canScramble(word) && !used.has(word));
    const { clue, word } = random.pick(fair);
    used.add(word);
    return { clue, word, letters: shuffleLetters(word, random) };
  });
}
