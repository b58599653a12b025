import type { Answer, Move } from '@/puzzles/contract';
import { withSolution } from '@/puzzles/progress';
import type { Reward } from '@/rules/reward';
import type { Command } from '@/store/command';
import { selectOpenPage } from '@/store/page';
import { checkPage, makeMove, showBoard, takeHint } from '@/store/play';
import type { Thunk } from '@/store/types';

function moveBetween(from: Answer, to: Answer): Move {
  return { ...Object.fromEntries(Object.keys(from).map((part) => [part, null])), ...to };
}

/** Puts the right answer on every round of the open page, without checking it. */
export function fillOpenPage(): Thunk {
  return (dispatch, getState) => {
    withSolution(selectOpenPage(getState()).progress).boards.forEach((board, index) => {
      dispatch(showBoard(index));
      dispatch(makeMove((answer) => moveBetween(answer, board.answer)));
    });
  };
}

export function solveOpenPage(hints: number): Command<Reward> {
  return (dispatch) => {
    for (let taken = 0; taken < hints; taken++) dispatch(takeHint());
    dispatch(fillOpenPage());
    return dispatch(checkPage());
  };
}
