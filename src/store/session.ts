import { freshSession, isStretchDue, sessionAfterPlay, sessionOnReturn } from '@/rules/breaks';

import { changeSettings } from './settings';
import { refreshEntitlement } from './subscription';
import type { Thunk } from './types';

/** Never while a page is being opened or checked, since the screen is about to change. */
export function shouldOfferStretch(): Thunk<boolean> {
  return (_, getState, { commandLock }) =>
    isStretchDue(getState().settings) && !commandLock.isLocked();
}

/** At start, and on every return to the foreground. */
export function enterForeground(): Thunk {
  return (dispatch, getState, { now }) => {
    dispatch(changeSettings(sessionOnReturn(getState().settings, now())));
    void dispatch(refreshEntitlement());
  };
}

/** Now and then while in the foreground, and on leaving it. */
export function notePlayTime(): Thunk {
  return (dispatch, getState, { now }) =>
    dispatch(changeSettings(sessionAfterPlay(getState().settings, now())));
}

export function restartPlayTime(): Thunk {
  return (dispatch, _, { now }) => dispatch(changeSettings(freshSession(now())));
}
