import { useMemo, type ReactElement } from 'react';

import { target } from '@/config/layout';
import { say } from '@/i18n';
import type { GridRound } from '@/puzzles/gridDeduction/round';
import { clueMessage } from '@/puzzles/gridDeduction/words';

import { PHONE_FRAME } from '../clues/layout';
import { WithClues } from '../clues/WithClues';
import type { BoardProps } from '../contract';
import { PictureClue } from './PictureClue';
import { Table } from './Table';

/** The height of one row of the table, with its share of gaps and padding. */
const LEAST_ROW = target.denseCell + 1.5;
const MOST_ROW = 60;

export function Board(board: BoardProps<GridRound>): ReactElement {
  const { round, tone, readOnly, onMove } = board;
  const clues = useMemo(
    () =>
      round.clues.map((clue) => ({
        words: say(clueMessage(clue)),
        stressed: say({ key: 'grid_deduction.stressedWords' }),
        pictures: [...clue.animals, ...clue.things],
        draw: round.pictured
          ? (rowHeight: number) => <PictureClue clue={clue} size={rowHeight * 0.8} tone={tone} />
          : undefined,
      })),
    [round, tone],
  );
  const rows = round.animals.length + 1;
  const mostRow = Math.min(MOST_ROW, PHONE_FRAME / round.things.length);
  return (
    <WithClues board={board} clues={clues} heights={[rows * LEAST_ROW, rows * mostRow]}>
      {(room) => <Table {...board} frame={room} onMove={readOnly ? undefined : onMove} />}
    </WithClues>
  );
}
