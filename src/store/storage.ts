import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { OpenError, type OpenProblem } from '@/services/database/database';
import type { Access, Stored } from '@/services/database/repository';

import { command, type Command } from './command';

interface StorageState {
  status: 'opening' | 'open' | OpenProblem;
  /** The kind of operation that has failed twice and waits for Try again. */
  stuck: Access | null;
}

const initialState: StorageState = { status: 'opening', stuck: null };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageOpened(state, _: PayloadAction<Stored>) {
      state.status = 'open';
    },
    storageFailed(state, { payload }: PayloadAction<OpenProblem>) {
      state.status = payload;
    },
    storageStuck(state, { payload }: PayloadAction<Access>) {
      state.stuck = payload;
    },
    triedAgain(state) {
      state.stuck = null;
    },
  },
});

export const { storageOpened, storageStuck, triedAgain } = storageSlice.actions;

export function openStorage(): Command {
  return command(async (dispatch, _, { repository }) => {
    const { storageFailed } = storageSlice.actions;
    const outcome = await repository
      .open()
      .then(storageOpened, (error: unknown) =>
        storageFailed(error instanceof OpenError ? error.problem : 'unreadable'),
      );
    dispatch(outcome);
  });
}
