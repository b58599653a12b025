import { at } from '@/lib/lists';
import type { MoveMaker } from '@/puzzles/contract';
import * as hints from '@/puzzles/hints';
import * as play from '@/puzzles/play';
import type { Progress } from '@/puzzles/progress';
import { rewardFor, type Reward } from '@/rules/reward';
import { starsFor } from '@/rules/stars';
import type { Page } from '@/types/records';

import { command, type Command } from './command';
import { selectStanding, standingChanged } from './family';
import { pageChanged, selectOpenPage } from './page';
import { cue } from './settings';
import { selectSubscribed } from './subscription';
import type { Thunk } from './types';

/** Shows the page at once and saves it behind. */
function keep(page: Page, progress: Progress): Thunk {
  return (dispatch, getState, { repository, now }) => {
    dispatch(pageChanged({ ...selectOpenPage(getState()), page, progress }));
    if (page.state !== 'done') void repository.savePage(page, progress, now());
  };
}

/** Changes the open page, unless it is done or being checked. Answers whether it changed. */
function edit(change: (progress: Progress) => Progress): Thunk<boolean> {
  return (dispatch, getState, { commandLock }) => {
    const open = selectOpenPage(getState());
    if (open.page.state === 'done' || commandLock.isLocked()) return false;
    const progress = change(open.progress);
    if (progress === open.progress) return false;
    dispatch(keep({ ...open.page, hintsUsed: progress.hints.length }, progress));
    return true;
  };
}

/** Gives the page as the move leaves it. */
export function makeMove(moveFor: MoveMaker): Thunk<Progress> {
  return (dispatch, getState) => {
    const move = (progress: Progress): Progress =>
      play.playMove(progress, moveFor(at(progress.boards, progress.shown).answer));
    if (dispatch(edit(move))) dispatch(cue('tap'));
    return selectOpenPage(getState()).progress;
  };
}

export const takeHint = (): Thunk<boolean> => edit(hints.takeHint);

export const rereadHint = (): Thunk<boolean> => edit(hints.rereadHint);

/** Works on a done page too, so that all its rounds can be looked at. */
export function showBoard(index: number): Thunk {
  return (dispatch, getState) => {
    const { page, progress } = selectOpenPage(getState());
    dispatch(keep(page, play.showBoard(progress, index)));
  };
}

/** Gives the reward, once it is stored, if the page is solved. */
export function checkPage(): Command<Reward> {
  return command(async (dispatch, getState, { repository, now }) => {
    const open = selectOpenPage(getState());
    if (open.page.state === 'done') return undefined;

    const { outcome, progress } = play.checkPage(open.progress);
    if (outcome !== 'solved') {
      const wrong = outcome === 'mistakes';
      dispatch(
        keep({ ...open.page, wrongChecks: open.page.wrongChecks + Number(wrong) }, progress),
      );
      dispatch(cue(wrong ? 'lookAgain' : 'tap'));
      return undefined;
    }

    const page: Page = { ...open.page, state: 'done', stars: starsFor(open.page.hintsUsed) };
    const before = selectStanding(getState());
    const after = await repository.solvePage({ ...open, page, progress }, now());
    const reward = rewardFor(page, before, after, selectSubscribed(getState()));
    dispatch(standingChanged(after));
    dispatch(keep(page, progress));
    dispatch(cue(reward.newWorlds.length > 0 ? 'unlock' : 'solved'));
    return reward;
  });
}
