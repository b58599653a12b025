import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { Cue } from '@/services/audio';
import type { BillingService } from '@/services/billing';
import type { Database } from '@/services/database/database';
import type { Repository } from '@/services/database/repository';

import type { reducer } from './reducer';

/** Everything outside the app that the store depends on. */
export interface Device {
  connect(): Promise<Database>;
  billing: BillingService | null;
  playCue(cue: Cue): void;
  now(): number;
  minutesBehindUtc(): number;
  newId(): string;
}

export interface Services extends Device {
  repository: Repository;
  commandLock: Mutex;
}

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, Services, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, State, Services, UnknownAction>;
