import { configureStore, type Store } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { createRepository, type Access } from '@/services/database/repository';

import { reducer } from './reducer';
import { storageStuck } from './storage';
import type { Device, Dispatch, Services, State } from './types';

export type FarmStore = Store<State> & { dispatch: Dispatch };

export function createStore(device: Device): FarmStore {
  function untilTryAgain(access: Access): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        if (store.getState().storage.stuck) return;
        unsubscribe();
        resolve();
      });
      store.dispatch(storageStuck(access));
    });
  }

  const extraArgument: Services = {
    ...device,
    repository: createRepository(device.connect, untilTryAgain),
    commandLock: new Mutex(),
  };
  const store = configureStore({
    reducer,
    // The two checks walk the whole puzzle after every tap, and Immer freezes the state anyway.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  return store;
}
