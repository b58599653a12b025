import * as v from 'valibot';

import type { Puzzle } from './contract';

const advice = { message: { key: 'common.ok' as const }, focus: ['only'] };

/** Holds the registry place of a type that is not built yet. */
export const unbuilt: Puzzle<number> = {
  generate: () => [1, 2, 3],
  schema: v.number(),
  instruction: () => advice.message,
  accepts: () => true,
  check: (_, answer) => ({ wrong: [], filled: 'only' in answer }),
  nextStep: () => ({ id: 'only', nudge: advice, worked: advice, move: { only: 1 } }),
};
