import type { Page, Standing } from '@/types/records';

import { playableFreshPage } from './access';
import { gritForSolving, type SolveReason } from './grit';
import { worldOf, type WorldKey } from './worlds';

/** What a celebration shows. */
export interface Reward {
  world: WorldKey;
  stars: number;
  gritReasons: SolveReason[];
  gritBefore: number;
  gritAfter: number;
  newWorlds: WorldKey[];
  /** The difficulty rose, and there is a page to play at it. A fall is never told. */
  trickierPages: boolean;
}

/** Read off what was stored, so a child is never shown a reward that was not kept. */
export function rewardFor(
  page: Page,
  before: Standing,
  after: Standing,
  subscribed: boolean,
): Reward {
  const world = worldOf(page.puzzleType);
  const rose = after.workbooks[world].difficulty > before.workbooks[world].difficulty;
  return {
    world,
    stars: page.stars,
    gritReasons: gritForSolving(page),
    gritBefore: before.gritPoints,
    gritAfter: after.gritPoints,
    newWorlds: after.unlocked.filter((place) => !before.unlocked.includes(place)),
    trickierPages: rose && playableFreshPage(after, [world], subscribed) !== undefined,
  };
}
