import { at, range } from '@/lib/lists';

import {
  heldLines,
  lineOutcome,
  openPlaces,
  replaced,
  straightLines,
  unclaimed,
  type Claim,
  type Line,
} from './claims';
import { otherSide, type Game, type Outcome, type Position, type Side } from './contract';

/** The big board is this many small boards wide and tall, and each of those this many cells. */
export const SPAN = 3;
const PLACES = SPAN * SPAN;

export interface UltimateState extends Position {
  /** The cells of each small board. */
  boards: readonly (readonly Claim[])[];
  /** How each small board ended. It is open while this is null. */
  results: readonly (Outcome | null)[];
  /** Lines of small boards. */
  winningLines: readonly Line[];
  lastMove: number | null;
}

const LINES = straightLines(SPAN, SPAN, SPAN);

export function moveAt(board: number, cell: number): number {
  return board * PLACES + cell;
}

export function placeOf(move: number): { board: number; cell: number } {
  const cell = move % PLACES;
  return { board: (move - cell) / PLACES, cell };
}

function playableBoards({ results, winningLines, lastMove }: UltimateState): number[] {
  if (winningLines.length > 0) return [];
  const sentTo = lastMove === null ? null : placeOf(lastMove).cell;
  return sentTo !== null && results[sentTo] === null ? [sentTo] : openPlaces(results);
}

function resultOf(cells: readonly Claim[], mover: Side): Outcome | null {
  if (heldLines(LINES, cells, mover).length > 0) return mover;
  return cells.includes(null) ? null : 'draw';
}

export const ultimateTicTacToe: Game<UltimateState> = {
  start: () => ({
    turn: 'a',
    goAgain: false,
    boards: range(PLACES).map(() => unclaimed(PLACES)),
    results: unclaimed(PLACES),
    winningLines: [],
    lastMove: null,
  }),

  legalMoves(state) {
    const moves: number[] = [];
    for (const board of playableBoards(state)) {
      for (const cell of openPlaces(at(state.boards, board))) moves.push(moveAt(board, cell));
    }
    return moves;
  },

  play(state, move) {
    const { board, cell } = placeOf(move);
    const cells = replaced(at(state.boards, board), cell, state.turn);
    const results = replaced(state.results, board, resultOf(cells, state.turn));
    return {
      turn: otherSide(state.turn),
      goAgain: false,
      boards: replaced(state.boards, board, cells),
      results,
      winningLines: heldLines(LINES, results, state.turn),
      lastMove: move,
    };
  },

  outcome: (state) => lineOutcome(state, state.results),
};
