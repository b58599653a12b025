import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { freshSession } from '@/rules/breaks';
import type { Cue } from '@/services/audio';
import type { Settings } from '@/types/records';

import { storageOpened } from './storage';
import type { Thunk } from './types';

const initialState: Settings = {
  musicOn: false,
  soundOn: false,
  gateWrongAnswers: 0,
  gateLockedUntil: null,
  ...freshSession(0),
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(storageOpened, (_, { payload }) => payload.settings),
});

export function changeSettings(change: Partial<Settings>): Thunk {
  return (dispatch, getState, { repository }) => {
    dispatch(settingsSlice.actions.settingsChanged(change));
    void repository.saveSettings(getState().settings);
  };
}

export function cue(name: Cue): Thunk {
  return (_, getState, { playCue }) => {
    if (getState().settings.soundOn) playCue(name);
  };
}
