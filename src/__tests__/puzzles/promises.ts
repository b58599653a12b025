import { range, sum } from '@/lib/lists';
import { DIFFICULTIES } from '@/puzzles/contract';
import { generateRounds } from '@/puzzles/registry';

import { examinePage } from './examination';

const SEEDS = 200;
/** With this many turns each, chance alone keeps a fair position well within a tenth. */
const TURNS_PER_POSITION = 1500;

/** The tests that every puzzle type must pass, at every level. */
export function describePromises(puzzleType, examiner) {
  const pagesAt = (difficulty, count) =>
    range(count).map((seed) => generateRounds({ puzzleType, difficulty, seed: `page-${seed}` }));

  describe.each(DIFFICULTIES)(`${puzzleType} at level %i`, (difficulty) => {
    it('agrees with its brute-force solver, and hints truly from any board', () => {
      const faults = range(SEEDS).flatMap((seed) => {
        try {
          examinePage({ puzzleType, difficulty, seed: String(seed) }, examiner);
          return [];
        } catch (error) {
          return [`seed ${seed}: ${error.message}`];
        }
      });
      expect(faults.slice(0, 5)).toEqual([]);
    });

    it('gives at least 990 different pages in 1,000 seeds', () => {
      const pages = pagesAt(difficulty, 1000).map((rounds) => JSON.stringify(rounds));
      expect(new Set(pages).size).toBeGreaterThanOrEqual(990);
    });

    if (!examiner.rightOption) return;

    it('puts the right option in each position about equally often', () => {
      const [sample] = pagesAt(difficulty, 1);
      const { outOf } = examiner.rightOption(sample[0]);
      const rounds = pagesAt(difficulty, (TURNS_PER_POSITION * outOf) / sample.length).flat();
      const turns = range(outOf).fill(0);
      for (const round of rounds) turns[examiner.rightOption(round).index]++;
      for (const count of turns) {
        expect(Math.abs((count * outOf) / rounds.length - 1)).toBeLessThanOrEqual(0.1);
      }
    });
  });

  it(`${puzzleType} takes more effort at every level: ${examiner.effort.measure}`, () => {
    const efforts = DIFFICULTIES.map((level) => sum(pagesAt(level, SEEDS).map(examiner.effort.of)));
    efforts.slice(1).forEach((effort, below) => expect(effort).toBeGreaterThan(efforts[below]));
  });
}
