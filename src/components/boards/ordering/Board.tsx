import { useMemo, type ReactElement } from 'react';

import { say } from '@/i18n';
import type { OrderingRound } from '@/puzzles/ordering/round';
import { clueMessage } from '@/puzzles/ordering/words';

import { WithClues } from '../clues/WithClues';
import type { BoardProps } from '../contract';
import { Line, lineHeights } from './Line';
import { PictureClue } from './PictureClue';

export function Board(board: BoardProps<OrderingRound>): ReactElement {
  const { round, tone } = board;
  const clues = useMemo(
    () =>
      round.clues.map((clue) => ({
        words: say(clueMessage(clue)),
        stressed: say({ key: 'ordering.stressedWords' }),
        pictures: clue.animals,
        draw: round.pictured
          ? (rowHeight: number) => <PictureClue clue={clue} size={rowHeight * 0.66} tone={tone} />
          : undefined,
      })),
    [round, tone],
  );
  return (
    <WithClues board={board} clues={clues} heights={lineHeights(round.animals.length)}>
      {(room) => <Line {...board} frame={room} />}
    </WithClues>
  );
}
