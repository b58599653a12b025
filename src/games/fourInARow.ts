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
import { otherSide, type Game, type Position } from './contract';

export const COLUMNS = 7;
export const ROWS = 6;

export const LINES_OF_FOUR = straightLines(COLUMNS, ROWS, 4);

export interface FourInARowState extends Position {
  /** By rows from the top left. */
  cells: readonly Claim[];
  winningLines: readonly Line[];
  lastCell: number | null;
}

/** A move is a column. */
export const fourInARow: Game<FourInARowState> = {
  start: () => ({
    turn: 'a',
    goAgain: false,
    cells: unclaimed(COLUMNS * ROWS),
    winningLines: [],
    lastCell: null,
  }),

  legalMoves: ({ cells, winningLines }) =>
    winningLines.length > 0 ? [] : openPlaces(cells.slice(0, COLUMNS)),

  play(state, column) {
    let landing = column;
    while (state.cells[landing + COLUMNS] === null) landing += COLUMNS;
    const cells = replaced(state.cells, landing, state.turn);
    return {
      turn: otherSide(state.turn),
      goAgain: false,
      cells,
      winningLines: heldLines(LINES_OF_FOUR, cells, state.turn),
      lastCell: landing,
    };
  },

  outcome: (state) => lineOutcome(state, state.cells),
};
