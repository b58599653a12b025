import type { GameKind } from '@/games/registry';
import type { PageState, Standing } from '@/types/records';

import { isFreePage, type PageAddress, type WorkbookKey } from './workbooks';

const FREE_GAMES: readonly GameKind[] = ['ultimate_ttt', 'memory'];

/** Only new pages are ever padlocked: what a child has begun stays theirs. */
export function isPagePadlocked(page: PageAddress, state: PageState, subscribed: boolean): boolean {
  return state === 'new' && !subscribed && !isFreePage(page);
}

export function isGamePadlocked(kind: GameKind, subscribed: boolean): boolean {
  return !subscribed && !FREE_GAMES.includes(kind);
}

function openWorkbooks(standing: Standing): WorkbookKey[] {
  return ['starter', ...standing.unlocked];
}

export function isWorkbookOpen(standing: Standing, workbook: WorkbookKey): boolean {
  return openWorkbooks(standing).includes(workbook);
}

/** Each workbook's first new page, or the one to add. The Starter Workbook never grows. */
function freshPages(standing: Standing, workbooks: WorkbookKey[]): PageAddress[] {
  return workbooks.flatMap((workbook) => {
    const { firstNewIndex, pageCount } = standing.workbooks[workbook];
    if (firstNewIndex === null && workbook === 'starter') return [];
    return [{ workbook, index: firstNewIndex ?? pageCount }];
  });
}

function unfinishedPages(standing: Standing, workbooks: WorkbookKey[]): PageAddress[] {
  return workbooks.flatMap((workbook) => {
    const index = standing.workbooks[workbook].firstStartedIndex;
    return index === null ? [] : [{ workbook, index }];
  });
}

export function playableFreshPage(
  standing: Standing,
  workbooks: WorkbookKey[],
  subscribed: boolean,
): PageAddress | undefined {
  return freshPages(standing, workbooks).find(
    (page) => isWorkbookOpen(standing, page.workbook) && !isPagePadlocked(page, 'new', subscribed),
  );
}

/** Where New page leads. The page may be padlocked. */
export function newPageFor(
  standing: Standing,
  workbook: WorkbookKey,
  subscribed: boolean,
): PageAddress | undefined {
  return (
    freshPages(standing, [workbook])[0] ??
    playableFreshPage(standing, standing.unlocked, subscribed) ??
    freshPages(standing, standing.unlocked)[0]
  );
}

/** Where Next page leads after a celebration. Never to a padlock. */
export function nextPageAfter(
  standing: Standing,
  workbook: WorkbookKey,
  subscribed: boolean,
): PageAddress | undefined {
  const anywhere = [workbook, ...openWorkbooks(standing)];
  return (
    playableFreshPage(standing, [workbook], subscribed) ??
    unfinishedPages(standing, anywhere)[0] ??
    playableFreshPage(standing, anywhere, subscribed)
  );
}
