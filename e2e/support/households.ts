import { createHousehold } from '@/__tests__/helpers/household';
import { range } from '@/lib/lists';
import { PUZZLE_TYPES } from '@/rules/worlds';
import { meetType } from '@/store/family';

/** A household on the browser's own clock, whose active player needs no How to play cards. */
export async function household(options = {}) {
  const home = await createHousehold({ now: Date.now(), ...options });
  for (const type of PUZZLE_TYPES) home.dispatch(meetType(type));
  return home;
}

/** A player whose 18 stars have opened every world, each at this difficulty. */
export async function seasoned(difficulty = 1, options = {}) {
  const home = await household(options);
  for (const index of range(6)) await home.solve('starter', index);
  home.disk.rows("UPDATE workbooks SET difficulty = ? WHERE kind = 'world'", [difficulty]);
  await home.restart();
  return home;
}
