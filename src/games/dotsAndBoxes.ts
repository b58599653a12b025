import { range } from '@/lib/lists';

import { majority, openPlaces, replaced, unclaimed, type Claim } from './claims';
import { otherSide, type Game, type Position } from './contract';

export const BOXES_ACROSS = 3;

export interface DotsAndBoxesState extends Position {
  /** The lines across by rows, then the lines down by rows. A move is an index into this. */
  lines: readonly Claim[];
  boxes: readonly Claim[];
  lastMove: number | null;
}

/** The rules on a field of any size, since only small fields can be checked against best play. */
export function dotsAndBoxesOn(rows: number, columns: number): Game<DotsAndBoxesState> {
  const linesAcross = (rows + 1) * columns;
  const linesDown = rows * (columns + 1);
  const wallsOfBoxes = range(rows * columns).map((box) => {
    const left = linesAcross + box + Math.floor(box / columns);
    return [box, box + columns, left, left + 1];
  });

  return {
    start: () => ({
      turn: 'a',
      goAgain: false,
      lines: unclaimed(linesAcross + linesDown),
      boxes: unclaimed(rows * columns),
      lastMove: null,
    }),

    legalMoves: ({ lines }) => openPlaces(lines),

    play(state, move) {
      const lines = replaced(state.lines, move, state.turn);
      const boxes = wallsOfBoxes.map(
        (walls, box) =>
          state.boxes[box] ?? (walls.every((wall) => lines[wall]) ? state.turn : null),
      );
      const goAgain = boxes.some((claim, box) => claim !== state.boxes[box]);
      const turn = goAgain ? state.turn : otherSide(state.turn);
      return { turn, goAgain, lines, boxes, lastMove: move };
    },

    outcome: ({ boxes }) => majority(boxes),
  };
}

export const dotsAndBoxes = dotsAndBoxesOn(BOXES_ACROSS, BOXES_ACROSS);
