import { at } from '@/lib/lists';
import type { Progress } from '@/puzzles/progress';
import { climb, type Ladder } from '@/rules/difficulty';
import { GRIT_POINTS, gritForSolving, type GritReason } from '@/rules/grit';
import type { WorkbookKey } from '@/rules/workbooks';
import { worldOf } from '@/rules/worlds';
import type { Page, Standing } from '@/types/records';

import type { Database } from './database';
import { insertPages, savePage } from './pages';
import { readStanding, unlockWorlds } from './players';

// The three moments in a page's life that change where its player stands.

export interface OpenPage {
  playerId: string;
  workbook: WorkbookKey;
  page: Page;
  progress: Progress;
}

/** An event's id names its occasion, so the same occasion can never pay twice. */
async function payGrit(
  database: Database,
  { playerId, page }: OpenPage,
  reason: GritReason,
  occasion: string,
  now: number,
): Promise<void> {
  await database.runAsync(
    'INSERT INTO grit_events VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING',
    [`${page.id}/${occasion}`, playerId, page.id, reason, GRIT_POINTS[reason], now],
  );
}

export async function startPage(
  database: Database,
  open: OpenPage,
  now: number,
): Promise<Standing> {
  await insertPages(database, open.workbook, [open.page], now);
  await savePage(database, open.page, open.progress, now);
  return readStanding(database, open.playerId);
}

export async function returnToPage(
  database: Database,
  open: OpenPage,
  day: string,
  now: number,
): Promise<Standing> {
  await payGrit(database, open, 'returned_to_page', day, now);
  return readStanding(database, open.playerId);
}

export async function solvePage(
  database: Database,
  open: OpenPage,
  now: number,
): Promise<Standing> {
  const { playerId, page, progress } = open;
  if (!(await savePage(database, page, progress, now))) return readStanding(database, playerId);

  for (const reason of gritForSolving(page)) await payGrit(database, open, reason, reason, now);

  const ladders = await database.getAllAsync<Ladder & { id: string }>(
    `SELECT id, difficulty, strongPages, hardPages FROM workbooks
     WHERE playerId = ? AND worldKey = ?`,
    [playerId, worldOf(page.puzzleType)],
  );
  const world = at(ladders, 0);
  const { difficulty, strongPages, hardPages } = climb(world, page);
  await database.runAsync(
    'UPDATE workbooks SET difficulty = ?, strongPages = ?, hardPages = ? WHERE id = ?',
    [difficulty, strongPages, hardPages, world.id],
  );
  // A Starter page counts in the Starter Workbook and in its own world.
  await database.runAsync('UPDATE workbooks SET stars = stars + ? WHERE id IN (?, ?)', [
    page.stars,
    page.workbookId,
    world.id,
  ]);
  return unlockWorlds(database, playerId, now);
}
