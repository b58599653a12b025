import { PICTURED_WORDS } from '@/content/pictures';
import { WORDS_BY_GRADE, type Grade } from '@/content/words/words';
import { retry, type Random } from '@/lib/random';

import type { Difficulty } from '../contract';
import { buildGrid, type GridPlan } from './buildGrid';
import { reversed } from './grid';
import type { ListedWord, WordSearchRound } from './round';

interface Level extends GridPlan {
  /** The most letters that each word may have, which always leaves room in the grid. */
  lengths: readonly number[];
  grades: readonly Grade[];
  pictured: boolean;
}

// prettier-ignore
export const LEVELS: Record<Difficulty, Level> = {
  1: { size: 5, hardestWay: 'across', decoys: 0, pictured: true, grades: [1], lengths: [3, 4, 4] },
  2: { size: 6, hardestWay: 'down', decoys: 0, pictured: true, grades: [1, 2], lengths: [4, 5, 5, 6] },
  3: { size: 7, hardestWay: 'diagonal', decoys: 0, pictured: false, grades: [2, 3], lengths: [4, 5, 5, 6, 7] },
  4: { size: 7, hardestWay: 'diagonal', decoys: 2, pictured: false, grades: [3, 4], lengths: [4, 4, 5, 5, 5, 6] },
  5: { size: 8, hardestWay: 'backwards', decoys: 2, pictured: false, grades: [4, 5], lengths: [4, 5, 5, 5, 6, 7, 8] },
};

/** Inside it from either end, or the same up to an ending, as cherry is to cherries. */
function isEchoedBy(word: string, other: string): boolean {
  return (
    other.includes(word) || other.includes(reversed(word)) || other.startsWith(word.slice(0, -1))
  );
}

export function canJoin(word: string, others: readonly string[]): boolean {
  return (
    word !== reversed(word) &&
    others.every((other) => !isEchoedBy(word, other) && !isEchoedBy(other, word))
  );
}

function chooseWords({ lengths, grades, pictured }: Level, random: Random): ListedWord[] {
  const list: ListedWord[] = [];
  for (const length of lengths) {
    const chosen = list.map(({ word }) => word);
    const next = retry(() => {
      const entry = pictured
        ? random.pick(PICTURED_WORDS)
        : { word: random.pick(WORDS_BY_GRADE[random.pick(grades)]) };
      const suits =
        entry.word.length <= length &&
        grades.some((grade) => WORDS_BY_GRADE[grade].includes(entry.word)) &&
        canJoin(entry.word, chosen);
      return suits ? entry : undefined;
    });
    list.push(next);
  }
  return list;
}

export function generate(difficulty: Difficulty, random: Random): WordSearchRound[] {
  const level = LEVELS[difficulty];
  const list = chooseWords(level, random);
  const words = list.map(({ word }) => word);
  return [{ rows: buildGrid(words, level, random), list, hardestWay: level.hardestWay }];
}
