import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Arrive } from '@/components/Arrive';
import { colors, type Tone } from '@/config/colors';
import type { Answer, Entry, Move, MoveMaker } from '@/puzzles/contract';
import { cellPart, CROSS, TICK, type GridRound } from '@/puzzles/gridDeduction/round';
import { namesAt } from '@/puzzles/gridDeduction/words';

import { Cell, type Emphasis } from '../Cell';
import { Mark } from './Mark';

interface Props {
  round: GridRound;
  cell: number;
  mark: Entry | undefined;
  width: number;
  height: number;
  emphasis: Emphasis;
  tone: Tone;
  onMove?: (makeMove: MoveMaker) => void;
}

function nextMark(answer: Answer, cell: number): Move {
  const part = cellPart(cell);
  if (answer[part] === undefined) return { [part]: CROSS };
  return { [part]: answer[part] === CROSS ? TICK : null };
}

export const Box = memo(function Box(props: Props): ReactElement {
  const { round, cell, mark, width, height, emphasis, tone, onMove } = props;
  const { t } = useTranslation();
  const state = mark === TICK || mark === CROSS ? mark : 'blank';
  const drawn = <Mark yes={mark === TICK} size={Math.min(width, height) * 0.76} tone={tone} />;
  return (
    <Cell
      testID={onMove && `board-${cellPart(cell)}`}
      label={t(`grid_deduction.cell.${state}`, namesAt(round, cell))}
      emphasis={emphasis}
      onPress={onMove && (() => onMove((answer) => nextMark(answer, cell)))}
      style={{
        width,
        height,
        borderRadius: height * 0.2,
        borderWidth: 1,
        borderColor: colors.strongBorder,
      }}
    >
      {mark === TICK && <Arrive>{drawn}</Arrive>}
      {mark === CROSS && drawn}
    </Cell>
  );
});
