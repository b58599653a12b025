import { DIFFICULTIES } from '@/puzzles/contract';
import { generateRounds } from '@/puzzles/registry';
import { PUZZLE_TYPES } from '@/rules/worlds';

const MAX_COUNT = 100_000;

const USAGE = `Usage: npm run puzzle -- <type> <difficulty> <seed> [count]

  type        ${PUZZLE_TYPES.join(', ')}
  difficulty  1 to 5
  seed        any text; further pages use <seed>-2, <seed>-3 and so on
  count       1 to ${MAX_COUNT}, and 1 if left out`;

function refuse(problem: string): never {
  console.error(`${problem}\n\n${USAGE}`);
  process.exit(2);
}

const [type = '', level, firstSeed, typedCount = '1', ...extra] = process.argv.slice(2);
if (!firstSeed || extra.length > 0) refuse('Expected three or four arguments.');

const typeName = type
  .trim()
  .toLowerCase()
  .replace(/[\s-]+/g, '_');
const puzzleType =
  PUZZLE_TYPES.find((known) => known === typeName) ?? refuse(`No such type: ${type}`);
const difficulty =
  DIFFICULTIES.find((known) => known === Number(level)) ?? refuse(`No such difficulty: ${level}`);
const count = Number(typedCount);
if (!Number.isInteger(count) || count < 1 || count > MAX_COUNT) refuse(`Bad count: ${typedCount}`);

for (let page = 1; page <= count; page++) {
  const seed = page === 1 ? firstSeed : `${firstSeed}-${page}`;
  const rounds = generateRounds({ puzzleType, difficulty, seed });
  console.log(JSON.stringify({ type: puzzleType, difficulty, seed, rounds }));
}
