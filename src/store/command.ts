import type { Thunk } from './types';

export type Command<Result = void> = Thunk<Promise<Result | undefined>>;

/**
 * Marks a thunk that waits for the database. While one runs, others do nothing and give
 * undefined, so a double tap never adds two pages or pays twice.
 */
export function command<Result>(thunk: Command<Result>): Command<Result> {
  return async (dispatch, getState, services) =>
    services.commandLock.isLocked()
      ? undefined
      : services.commandLock.runExclusive(() => thunk(dispatch, getState, services));
}
