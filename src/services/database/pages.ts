import hash from '@emotion/hash';

import type { Progress } from '@/puzzles/progress';
import { isFreePage, puzzleTypeAt, type PageAddress, type WorkbookKey } from '@/rules/workbooks';
import type { Page, PageSummary } from '@/types/records';

import type { Database } from './database';

/** The workbook's id holds its player's random id, so no two pages anywhere share a seed. */
export function unopenedPage(workbookId: string, address: PageAddress): Page {
  return {
    id: `${workbookId}/${address.index}`,
    workbookId,
    index: address.index,
    puzzleType: puzzleTypeAt(address),
    seed: `${hash(workbookId)}-${address.index}`,
    difficulty: 1,
    state: 'new',
    stars: 0,
    hintsUsed: 0,
    wrongChecks: 0,
  };
}

export async function insertPages(
  database: Database,
  workbook: WorkbookKey,
  pages: Page[],
  now: number,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO pages (id, workbookId, "index", puzzleType, seed, isFree, updatedAt)
     VALUES ${pages.map(() => '(?, ?, ?, ?, ?, ?, ?)').join()} ON CONFLICT DO NOTHING`,
    pages.flatMap(({ id, workbookId, index, puzzleType, seed }) => {
      return [id, workbookId, index, puzzleType, seed, isFreePage({ workbook, index }), now];
    }),
  );
}

/** The stored page, or the unopened one that would be added at that address. */
export async function readPage(
  database: Database,
  workbookId: string,
  address: PageAddress,
): Promise<Page & { progressJson: string }> {
  const [row] = await database.getAllAsync<Page & { progressJson: string }>(
    `SELECT id, workbookId, "index", puzzleType, seed, difficulty, state, stars, hintsUsed,
       wrongChecks, progressJson
     FROM pages WHERE workbookId = ? AND "index" = ?`,
    [workbookId, address.index],
  );
  return row ?? { ...unopenedPage(workbookId, address), progressJson: '' };
}

export function readPageSummaries(
  database: Database,
  workbookId: string,
  firstIndex: number,
  count: number,
): Promise<PageSummary[]> {
  return database.getAllAsync(
    `SELECT "index", puzzleType, state, stars FROM pages
     WHERE workbookId = ? AND "index" >= ? AND "index" < ? ORDER BY "index"`,
    [workbookId, firstIndex, firstIndex + count],
  );
}

/** Saves a page that is not yet done, and answers whether there was one to save. */
export async function savePage(
  database: Database,
  { id, difficulty, state, stars, hintsUsed, wrongChecks }: Page,
  progress: Progress,
  now: number,
): Promise<boolean> {
  const { changes } = await database.runAsync(
    `UPDATE pages SET difficulty = ?, state = ?, stars = ?, hintsUsed = ?, wrongChecks = ?,
       progressJson = ?, updatedAt = ?
     WHERE id = ? AND state <> 'done'`,
    [difficulty, state, stars, hintsUsed, wrongChecks, JSON.stringify(progress), now, id],
  );
  return changes > 0;
}

/** Replaces damaged progress, also on a done page. Stars are not touched. */
export async function mendPage(database: Database, page: Page, progress: Progress): Promise<void> {
  await database.runAsync('UPDATE pages SET hintsUsed = ?, progressJson = ? WHERE id = ?', [
    page.hintsUsed,
    JSON.stringify(progress),
    page.id,
  ]);
}
