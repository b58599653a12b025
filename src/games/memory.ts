import { range } from '@/lib/lists';

import { majority, openPlaces, unclaimed, type Claim } from './claims';
import { otherSide, type Game, type Position } from './contract';

const PAIRS = 8;
const CARDS = PAIRS * 2;

/** The one move after a miss: it hides both cards and passes the turn. Other moves are cards. */
export const TURN_BACK = CARDS;

export interface MemoryState extends Position {
  /** Each number from 0 to 7, twice. */
  faces: readonly number[];
  wonBy: readonly Claim[];
  /** The cards that are face up but not won: none, one, or the two of a miss. */
  turned: readonly number[];
  /** The pair that the last move won. */
  lastPair: readonly number[];
}

export const memory: Game<MemoryState> = {
  start: (random) => ({
    turn: 'a',
    goAgain: false,
    faces: random.shuffle([...range(PAIRS), ...range(PAIRS)]),
    wonBy: unclaimed(CARDS),
    turned: [],
    lastPair: [],
  }),

  legalMoves: ({ wonBy, turned }) =>
    turned.length === 2 ? [TURN_BACK] : openPlaces(wonBy).filter((card) => !turned.includes(card)),

  play(state, move) {
    if (move === TURN_BACK) {
      return { ...state, turn: otherSide(state.turn), goAgain: false, turned: [] };
    }
    const turned = [...state.turned, move];
    const isMatch = state.turned.some((card) => state.faces[card] === state.faces[move]);
    // An earned go lasts for both of its cards, so `goAgain` stays as it is.
    if (!isMatch) return { ...state, turned, lastPair: [] };
    return {
      ...state,
      goAgain: true,
      wonBy: state.wonBy.map((claim, card) => (turned.includes(card) ? state.turn : claim)),
      turned: [],
      lastPair: turned,
    };
  },

  outcome: ({ wonBy }) => majority(wonBy),
};
