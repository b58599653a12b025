import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { parseProgress, startProgress, withSolution } from '@/puzzles/progress';
import { isPagePadlocked, isWorkbookOpen } from '@/rules/access';
import { localDay } from '@/rules/grit';
import type { PageAddress } from '@/rules/workbooks';
import type { OpenPage } from '@/services/database/milestones';
import type { Repository } from '@/services/database/repository';
import type { Page, PageSummary } from '@/types/records';

import { command, type Command } from './command';
import { selectStanding, standingChanged } from './family';
import { selectSubscribed } from './subscription';
import type { State, Thunk } from './types';

interface PageOnScreen extends OpenPage {
  /** What coming back to the page has just paid. */
  gritForReturning: number;
}

export const pageSlice = createSlice({
  name: 'page',
  initialState: null as PageOnScreen | null,
  reducers: { pageChanged: (_, { payload }: PayloadAction<PageOnScreen>) => payload },
});

export const { pageChanged } = pageSlice.actions;

export function selectOpenPage(state: State): PageOnScreen {
  if (!state.page) throw new Error('No page is open');
  return state.page;
}

/** Damaged progress is made again from the seed. Stars and grit are not in it, so they stay. */
async function resume(
  repository: Repository,
  stored: Page,
  progressJson: string,
): Promise<Pick<OpenPage, 'page' | 'progress'>> {
  const saved = parseProgress(progressJson, stored);
  const done = stored.state === 'done';
  const playable = saved ?? startProgress(stored);
  const progress = done ? withSolution(playable) : playable;
  const page = done ? stored : { ...stored, hintsUsed: progress.hints.length };
  if (!saved) await repository.mendPage(page, progress);
  return { page, progress };
}

/** Opens a page of the active player's. An address just past a world's last page adds one. */
export function openPage(address: PageAddress): Command<'opened' | 'padlocked'> {
  return command(async (dispatch, getState, { repository, now, minutesBehindUtc }) => {
    const before = selectStanding(getState());
    if (!isWorkbookOpen(before, address.workbook)) return undefined;

    const { id, difficulty } = before.workbooks[address.workbook];
    const { progressJson, ...stored } = await repository.readPage(id, address);
    if (isPagePadlocked(address, stored.state, selectSubscribed(getState()))) return 'padlocked';

    const owner = { playerId: before.playerId, workbook: address.workbook };
    let open: OpenPage;
    let after = before;
    if (stored.state === 'new') {
      const page: Page = { ...stored, difficulty, state: 'in_progress' };
      open = { ...owner, page, progress: startProgress(page) };
      after = await repository.startPage(open, now());
    } else {
      open = { ...owner, ...(await resume(repository, stored, progressJson)) };
      if (stored.state === 'in_progress') {
        after = await repository.returnToPage(open, localDay(now(), minutesBehindUtc()), now());
      }
    }
    dispatch(standingChanged(after));
    dispatch(pageChanged({ ...open, gritForReturning: after.gritPoints - before.gritPoints }));
    return 'opened';
  });
}

export function loadPageSummaries(
  workbookId: string,
  firstIndex: number,
  count: number,
): Thunk<Promise<PageSummary[]>> {
  return (_dispatch, _getState, { repository }) =>
    repository.readPageSummaries(workbookId, firstIndex, count);
}
