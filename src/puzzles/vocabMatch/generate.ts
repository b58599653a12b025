import { gradeOf, type Grade } from '@/content/words/words';
import { at, range } from '@/lib/lists';
import { retry, type Random } from '@/lib/random';

import type { Difficulty } from '../contract';
import { LONGEST_WORD, PAIRS, type VocabRound } from './round';
import { analogies, definitions, likeMeanings, opposites, pictures } from './sources';
import type { Candidate, Source } from './sources';

interface Plan {
  source: Source;
  /** The grades that the hardest word of a pair may have. */
  grades: readonly Grade[];
}

// prettier-ignore
const LEVELS: Record<Difficulty, readonly Plan[]> = {
  1: [{ source: pictures, grades: [1] }, { source: pictures, grades: [1] }],
  2: [{ source: opposites, grades: [1, 2] }, { source: opposites, grades: [2, 3] }],
  3: [{ source: likeMeanings, grades: [2, 3] }, { source: likeMeanings, grades: [3, 4] }],
  4: [{ source: definitions, grades: [3] }, { source: definitions, grades: [4] }],
  5: [{ source: definitions, grades: [5] }, { source: analogies, grades: [2, 3, 4, 5] }],
};

function suits({ words }: Candidate, { grades }: Plan): boolean {
  const hardest = Math.max(...words.map((word) => gradeOf(word) ?? Infinity));
  return (
    grades.some((grade) => grade === hardest) && words.every((word) => word.length <= LONGEST_WORD)
  );
}

/** No two cards of a round share a topic, so each clue has one card that fits it. */
function generateRound(plan: Plan, wordsOnPage: Set<string>, random: Random): VocabRound {
  const topicsInRound = new Set<string>();
  const isNew = ({ words, topics }: Candidate): boolean =>
    !topics.some((topic) => topicsInRound.has(topic)) &&
    !words.some((word) => wordsOnPage.has(word));

  function draw(): Candidate {
    const drawn = retry(() => {
      const candidate = plan.source(random);
      return isNew(candidate) && suits(candidate, plan) ? candidate : undefined;
    });
    drawn.topics.forEach((topic) => topicsInRound.add(topic));
    drawn.words.forEach((word) => wordsOnPage.add(word));
    return drawn;
  }

  const drawn = range(PAIRS).map(draw);
  const spare = at(drawn, 0).lure ?? draw().word;
  return {
    pairs: random.shuffle(drawn).map(({ clue, word }) => ({ clue, word })),
    cards: random.shuffle([...drawn.map(({ word }) => word), spare]),
  };
}

export function generate(difficulty: Difficulty, random: Random): VocabRound[] {
  const wordsOnPage = new Set<string>();
  return LEVELS[difficulty].map((plan) => generateRound(plan, wordsOnPage, random));
}
