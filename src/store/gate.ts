import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { seededRandom } from '@/lib/random';
import { gateQuestion, guardAfterAnswer, lockEnd, type GateQuestion } from '@/rules/gate';

import { changeSettings } from './settings';
import type { Thunk } from './types';

interface GateState {
  question: GateQuestion | null;
  /** Milliseconds until the lock ends. */
  wait: number;
}

const initialState: GateState = { question: null, wait: 0 };

export const gateSlice = createSlice({
  name: 'gate',
  initialState,
  reducers: {
    asked(state, { payload }: PayloadAction<GateQuestion>) {
      state.question = payload;
    },
    waitChanged(state, { payload }: PayloadAction<number>) {
      state.wait = payload;
    },
  },
});

/** Brings the wait up to date with the clock. */
export function watchGateLock(): Thunk {
  return (dispatch, getState, { now }) => {
    const { settings } = getState();
    const time = now();
    const end = lockEnd(settings, time);
    if (end !== settings.gateLockedUntil) dispatch(changeSettings({ gateLockedUntil: end }));
    dispatch(gateSlice.actions.waitChanged(end === null ? 0 : end - time));
  };
}

export function askGateQuestion(): Thunk {
  return (dispatch, getState, { newId }) => {
    dispatch(watchGateLock());
    const question = gateQuestion(seededRandom(newId()), getState().gate.question);
    dispatch(gateSlice.actions.asked(question));
  };
}

/** Answers whether the grown-up may pass. */
export function answerGate(product: number): Thunk<boolean> {
  return (dispatch, getState, { now }) => {
    const { gate, settings } = getState();
    if (lockEnd(settings, now()) !== null) return false;
    const right = product === gate.question?.product;
    dispatch(changeSettings(guardAfterAnswer(settings, right, now())));
    if (!right) dispatch(askGateQuestion());
    return right;
  };
}
