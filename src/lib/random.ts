import hash from '@emotion/hash';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { at } from './lists';

export interface Random {
  /** A whole number from `min` to `max`, both included. */
  int(min: number, max: number): number;
  pick<Item>(items: readonly Item[]): Item;
  /** `count` different items, in random order. */
  sample<Item>(items: readonly Item[], count: number): Item[];
  shuffle<Item>(items: readonly Item[]): Item[];
}

export function seededRandom(seed: string): Random {
  // Neighbouring numeric seeds give related streams, so the seed is hashed first.
  const generator = xoroshiro128plus(parseInt(hash(seed), 36));
  const int = (min: number, max: number): number => uniformInt(generator, min, max);

  function sample<Item>(items: readonly Item[], count: number): Item[] {
    const pool = items.slice();
    for (let index = 0; index < count; index++) {
      const other = int(index, pool.length - 1);
      const drawn = at(pool, other);
      pool[other] = at(pool, index);
      pool[index] = drawn;
    }
    return pool.slice(0, count);
  }

  return {
    int,
    sample,
    pick: (items) => at(items, int(0, items.length - 1)),
    shuffle: (items) => sample(items, items.length),
  };
}

const MAX_TRIES = 2000;

/** Repeats a random attempt until it gives a result. The bound turns a bug into an error. */
export function retry<Result>(attempt: () => Result | undefined): Result {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const result = attempt();
    if (result !== undefined) return result;
  }
  throw new Error(`No result in ${MAX_TRIES} tries`);
}
