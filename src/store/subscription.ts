import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { PLAN } from '@/config/plan';
import {
  entitlementSchema,
  isSubscribed,
  NO_ENTITLEMENT,
  refreshApplies,
  type Entitlement,
} from '@/rules/entitlement';

import { storageOpened } from './storage';
import type { State, Thunk } from './types';

export type BillingRequest = 'purchase' | 'restore';
export type BillingOutcome = 'subscribed' | 'refused' | 'unreachable' | 'unavailable';

export const subscriptionSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: { cached: (_, { payload }: PayloadAction<Entitlement>) => payload },
  extraReducers: (builder) =>
    builder.addCase(storageOpened, (_, { payload }) => payload.entitlement),
});

/** `lastSeenAt` is the store's clock: it moves on every few seconds in the foreground. */
export const selectSubscribed = (state: State): boolean =>
  isSubscribed(state.entitlement, state.settings.lastSeenAt);

function cacheAsOfNow(entitlement: Entitlement): Thunk {
  return (dispatch, _, { repository, now }) => {
    const checked = { ...entitlement, lastCheckedAt: now() };
    dispatch(subscriptionSlice.actions.cached(checked));
    void repository.saveEntitlement(checked);
  };
}

/** Undefined when the store cannot be reached, or its answer makes no sense. */
async function answerTo(call: () => Promise<Entitlement>): Promise<Entitlement | undefined> {
  try {
    return v.parse(entitlementSchema, await call());
  } catch {
    return undefined;
  }
}

export function refreshEntitlement(): Thunk<Promise<void>> {
  return async (dispatch, getState, { billing, now }) => {
    if (getState().entitlement.lastCheckedAt > now())
      dispatch(cacheAsOfNow(getState().entitlement));
    if (!billing) return;

    const cached = getState().entitlement;
    const answer = await answerTo(() => billing.getEntitlement());
    // Anything cached meanwhile, a purchase above all, is newer than this answer.
    const overtaken = getState().entitlement !== cached;
    if (answer && !overtaken && refreshApplies(cached, answer, now())) {
      dispatch(cacheAsOfNow(answer));
    }
  };
}

/** Not a command: however slow the store is, play goes on. */
export function requestSubscription(request: BillingRequest): Thunk<Promise<BillingOutcome>> {
  return async (dispatch, _, { billing }) => {
    if (!billing) return 'unavailable';
    const answer = await answerTo(() =>
      request === 'purchase' ? billing.purchase(PLAN.productId) : billing.restore(),
    );
    if (!answer) return 'unreachable';
    if (!answer.active) return 'refused';
    dispatch(cacheAsOfNow(answer));
    return 'subscribed';
  };
}
