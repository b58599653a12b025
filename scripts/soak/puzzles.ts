import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { examinePage } from '@/__tests__/puzzles/examination';
import { EXAMINERS } from '@/__tests__/puzzles/examiners';
import { DIFFICULTIES, type Difficulty } from '@/puzzles/contract';
import { PUZZLE_TYPES, type PuzzleType } from '@/rules/worlds';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { seeds: { type: 'string', default: '5000' } },
});
const seeds = Number(values.seeds);
const named = PUZZLE_TYPES.filter((type) => positionals.includes(type));
if (named.length < positionals.length || !(seeds >= 1)) {
  console.error(`Usage: npm run soak:puzzles -- [--seeds <count>] [${PUZZLE_TYPES.join('|')}]...`);
  process.exit(2);
}

const run = randomUUID().slice(0, 8);

/** Prints each failing seed, and gives the mean effort and how many pages were different. */
function soak(puzzleType: PuzzleType, difficulty: Difficulty): string {
  const examiner = EXAMINERS[puzzleType];
  const firstThousand = new Set<string>();
  let effort = 0;
  for (let index = 0; index < seeds; index++) {
    const seed = `${run}-${index}`;
    try {
      const rounds = examinePage({ puzzleType, difficulty, seed }, examiner);
      effort += examiner.effort.of(rounds);
      if (index < 1000) firstThousand.add(JSON.stringify(rounds));
    } catch (error) {
      console.error(`FAILED  npm run puzzle -- ${puzzleType} ${difficulty} ${seed}\n${error}`);
      process.exitCode = 1;
    }
  }
  return `${(effort / seeds).toFixed(1)} (${firstThousand.size})`;
}

console.log(`${seeds} seeds for each level: mean effort (different pages in the first 1,000)`);
for (const type of named.length > 0 ? named : PUZZLE_TYPES) {
  const levels = DIFFICULTIES.map((difficulty) => soak(type, difficulty));
  console.log(`| ${[`\`${type}\``, EXAMINERS[type].effort.measure, ...levels].join(' | ')} |`);
}
