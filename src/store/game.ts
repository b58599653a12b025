import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Side } from '@/games/contract';
import { gameFor, type GameKind } from '@/games/registry';
import { continuePlay, parsePlay, serialisePlay, startPlay, type Play } from '@/games/replay';
import { isGamePadlocked } from '@/rules/access';
import type { Seat, Seats } from '@/types/records';

import { familyChanged, selectPlayer } from './family';
import { cue } from './settings';
import { selectSubscribed } from './subscription';
import type { State, Thunk } from './types';

export interface GameOnTable {
  seats: Seats;
  play: Play;
}

export const gameSlice = createSlice({
  name: 'game',
  initialState: null as GameOnTable | null,
  reducers: { gameChanged: (_, { payload }: PayloadAction<GameOnTable | null>) => payload },
  // A removed player takes their game with them; the hub reads what is left.
  extraReducers: (builder) => builder.addCase(familyChanged, () => null),
});

const { gameChanged } = gameSlice.actions;

export type SeatNames = Record<Side, string>;

/** A profile goes by its present name, so a rename shows in a game under way. */
export function selectSeatNames(state: State): SeatNames {
  const nameOf = (seat?: Seat): string => (selectPlayer(state, seat?.playerId) ?? seat)?.name ?? '';
  return { a: nameOf(state.game?.seats.a), b: nameOf(state.game?.seats.b) };
}

export function selectUnfinishedKind({ game }: State): GameKind | undefined {
  return game && !gameFor(game.play.kind).outcome(game.play.position) ? game.play.kind : undefined;
}

/** Shows the game at once. Only an unfinished one is kept in the database. */
function keep(game: GameOnTable): Thunk {
  return (dispatch, getState, { repository }) => {
    dispatch(gameChanged(game));
    const { seats, play } = game;
    const record = { id: play.seed, gameKind: play.kind, seats, stateJson: serialisePlay(play) };
    void repository.saveGame(selectUnfinishedKind(getState()) ? record : null);
  };
}

/** Puts the saved game on the table, and answers whether a damaged one had to be dropped. */
export function loadGame(): Thunk<Promise<boolean>> {
  return async (dispatch, _, { repository }) => {
    const saved = await repository.readGame();
    const play = saved && parsePlay(saved.gameKind, saved.stateJson);
    dispatch(gameChanged(play ? { seats: saved.seats, play } : null));
    const damaged = play === undefined;
    if (damaged) await repository.saveGame(null);
    return damaged;
  };
}

/** Replaces any game on the table. Answers false for a padlocked game. */
export function startGame(kind: GameKind, seats: Seats): Thunk<boolean> {
  return (dispatch, getState, { newId }) => {
    if (isGamePadlocked(kind, selectSubscribed(getState()))) return false;
    dispatch(keep({ seats, play: startPlay(kind, newId()) }));
    return true;
  };
}

/** Answers whether the turn has passed to the other side. */
export function playGameMove(move: number): Thunk<boolean> {
  return (dispatch, getState) => {
    const { game } = getState();
    const play = game && continuePlay(game.play, move);
    if (!play) return false;
    dispatch(keep({ ...game, play }));
    dispatch(cue(selectUnfinishedKind(getState()) ? 'tap' : 'solved'));
    return play.position.turn !== game.play.position.turn;
  };
}
