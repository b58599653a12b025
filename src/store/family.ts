import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { parseName, type NameResult } from '@/rules/names';
import { canRemovePlayer, type Avatar } from '@/rules/players';
import type { PuzzleType } from '@/rules/worlds';
import type { Family } from '@/services/database/players';
import type { Player, Standing } from '@/types/records';

import { command, type Command } from './command';
import { storageOpened } from './storage';
import type { State, Thunk } from './types';

const initialState: Family = { players: [], standing: null };

export const familySlice = createSlice({
  name: 'family',
  initialState,
  reducers: {
    familyChanged: (_, { payload }: PayloadAction<Family>) => payload,
    standingChanged(state, { payload }: PayloadAction<Standing>) {
      state.standing = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(storageOpened, (_, { payload }) => payload.family),
});

export const { familyChanged, standingChanged } = familySlice.actions;

export const selectPlayers = (state: State): Player[] => state.family.players;

export const selectPlayer = (state: State, id: string | null | undefined): Player | undefined =>
  selectPlayers(state).find((player) => player.id === id);

/** For everything after first launch, when there is always an active player. */
export function selectStanding(state: State): Standing {
  if (!state.family.standing) throw new Error('Nobody is playing yet');
  return state.family.standing;
}

function namesExcept(state: State, id: string | null): string[] {
  return selectPlayers(state).flatMap((player) => (player.id === id ? [] : [player.name]));
}

/** The new player gets their workbooks and takes the turn. */
export function addPlayer(typedName: string, avatar: Avatar): Command<NameResult> {
  return command(async (dispatch, getState, { repository, newId, now }) => {
    const result = parseName(typedName, namesExcept(getState(), null));
    if (result.ok) {
      const player = { id: newId(), name: result.name, avatar };
      dispatch(familyChanged(await repository.addPlayer(player, now())));
    }
    return result;
  });
}

export function renamePlayer(id: string, typedName: string): Command<NameResult> {
  return command(async (dispatch, getState, { repository }) => {
    const result = parseName(typedName, namesExcept(getState(), id));
    if (result.ok) dispatch(familyChanged(await repository.renamePlayer(id, result.name)));
    return result;
  });
}

export function switchPlayer(id: string): Command {
  return command(async (dispatch, getState, { repository }) => {
    if (selectPlayer(getState(), id)) dispatch(familyChanged(await repository.switchPlayer(id)));
  });
}

export function removePlayer(id: string): Command {
  return command(async (dispatch, getState, { repository }) => {
    if (!canRemovePlayer(selectPlayers(getState()).length)) return;
    dispatch(familyChanged(await repository.removePlayer(id)));
  });
}

/** Notes that the player has seen a type's How to play card. */
export function meetType(type: PuzzleType): Thunk {
  return (dispatch, getState, { repository }) => {
    const standing = selectStanding(getState());
    if (standing.metTypes.includes(type)) return;
    dispatch(standingChanged({ ...standing, metTypes: [...standing.metTypes, type] }));
    void repository.meetType(standing.playerId, type);
  };
}
