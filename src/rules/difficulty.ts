import { DIFFICULTIES, type Difficulty } from '@/puzzles/contract';

const STRONG_PAGES_TO_RISE = 5;
const HARD_PAGES_TO_FALL = 3;

/** Where one player stands in one world. */
export interface Ladder {
  difficulty: Difficulty;
  /** Pages of two or three stars at this difficulty, in a row or not. */
  strongPages: number;
  /** One-star pages in a row. */
  hardPages: number;
}

export function climb(ladder: Ladder, page: { difficulty: Difficulty; stars: number }): Ladder {
  const { difficulty } = ladder;
  if (page.difficulty !== difficulty) return ladder;

  const strong = page.stars >= 2;
  const strongPages = ladder.strongPages + (strong ? 1 : 0);
  const hardPages = strong ? 0 : ladder.hardPages + 1;
  const moves = strong ? strongPages >= STRONG_PAGES_TO_RISE : hardPages >= HARD_PAGES_TO_FALL;
  const neighbour = DIFFICULTIES.find((level) => level === difficulty + (strong ? 1 : -1));

  return moves && neighbour
    ? { difficulty: neighbour, strongPages: 0, hardPages: 0 }
    : { difficulty, strongPages, hardPages };
}
