import { at } from '@/lib/lists';
import { retry, type Random } from '@/lib/random';

import type { Difficulty } from '../contract';
import { gridRound, lineRound, type GridWay } from './figureRounds';
import { repeatRound, THEMES, type RepeatPlan } from './repeats';
import type { PatternRound, Rule } from './round';
import { hasOneAnswer } from './solve';

// Each table has a line for each round of a page, from its easiest to its hardest.

/** Two full repeats come before the gap. */
const WHAT_COMES_NEXT: readonly RepeatPlan[] = [
  { period: 2, spellings: ['ABAB?', 'ABABA?'] },
  { period: 2, spellings: ['ABABA?', 'ABABAB?'] },
  { period: 3, spellings: ['AABAAB?', 'AABAABA?'] },
  { period: 3, spellings: ['ABBABB?', 'ABBABBA?'] },
  { period: 3, spellings: ['AABAABA?', 'AABAABAA?', 'ABBABBAB?'] },
];

/** A full repeat lies on each side of the gap. */
const GAP_IN_THE_MIDDLE: readonly RepeatPlan[] = [
  { period: 3, spellings: ['ABC?BCAB', 'ABCA?CAB'] },
  { period: 4, spellings: ['AABB?ABBA', 'AABBA?BBAA'] },
  { period: 3, spellings: ['ABCA?CABC', 'ABCAB?ABC'] },
  { period: 4, spellings: ['ABBA?BBAAB', 'ABBAA?BAAB'] },
  { period: 4, spellings: ['ABACA?ACAB', 'ABCC?BCCA', 'ABBCA?BCAB'] },
];

const GROWING_AND_TURNING: readonly Rule['feature'][][] = [
  ['count', 'perch'],
  ['facing', 'shell'],
  ['count', 'shell'],
  ['facing', 'perch'],
  ['facing', 'count'],
];

const TWO_RULES: readonly GridWay[][] = [
  ['columns', 'rows'],
  ['columns', 'rows'],
  ['once', 'rows'],
  ['once', 'columns'],
  ['once', 'once'],
];

const THREE_RULES: readonly GridWay[][] = [
  ['once', 'once', 'rows'],
  ['once', 'once', 'columns'],
  ['adds', 'once', 'rows'],
  ['once', 'once', 'once'],
  ['adds', 'once', 'once'],
];

function repeats(plans: readonly RepeatPlan[], options: number, random: Random): PatternRound[] {
  const themes = random.sample(THEMES, plans.length);
  return plans.map((plan, index) =>
    repeatRound(plan, random.sample(at(themes, index), options), random),
  );
}

const PAGES: Record<Difficulty, (random: Random) => PatternRound[]> = {
  1: (random) => repeats(WHAT_COMES_NEXT, 3, random),
  2: (random) => repeats(GAP_IN_THE_MIDDLE, 4, random),
  3: (random) => GROWING_AND_TURNING.map((features) => lineRound(features, random)),
  4: (random) => TWO_RULES.map((ways) => gridRound(ways, random)),
  5: (random) => THREE_RULES.map((ways) => gridRound(ways, random)),
};

export function generate(difficulty: Difficulty, random: Random): PatternRound[] {
  return retry(() => {
    const rounds = PAGES[difficulty](random);
    return rounds.every(hasOneAnswer) ? rounds : undefined;
  });
}
