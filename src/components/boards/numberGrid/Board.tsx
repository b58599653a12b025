import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Frame } from '@/components/Measured';
import { arrange } from '@/components/Row';
import { cellPart, shownIn, type GridRound } from '@/puzzles/numberGrid/round';
import { dotsFor, isCountable, nextStep } from '@/puzzles/numberGrid/steps';

import { Blank, stateOf } from '../blanks/Blank';
import { CountingDots, DOTS_WIDTH } from '../blanks/CountingDots';
import { useBlanks } from '../blanks/useBlanks';
import { Worksheet } from '../blanks/Worksheet';
import type { BoardProps } from '../contract';
import { DigitTally } from './DigitTally';
import { fontFor, Grid, placeName, spanOf } from './Grid';

export function Board(board: BoardProps<GridRound>): ReactElement {
  const { t } = useTranslation();
  const { round, answer, focus, tone } = board;
  // The gap selected to begin with is one that can be worked out, so it never invites a guess.
  const parts = useMemo(() => [nextStep(round, {}).id, ...round.gaps.map(cellPart)], [round]);
  const blanks = useBlanks(parts, round.largest, board);
  const dots = dotsFor(round, focus);

  function drawGap(cell: number, size: number): ReactElement {
    const state = stateOf(cellPart(cell), board, blanks);
    const values = { place: placeName(round, cell), entry: state.entry };
    const label = t(`number_grid.${state.entry === undefined ? 'emptyGap' : 'filledGap'}`, values);
    return <Blank {...state} label={label} width={size} height={size} fontSize={fontFor(size)} />;
  }

  function drawSheet({ width, height }: Frame): ReactElement {
    // Room is kept for a hint's dots, so the grid stays the same size when they come.
    const aidSize = Math.min(width / DOTS_WIDTH, height / 9);
    const gap = aidSize * 0.25;
    const aidRoom = round.eachOnce || isCountable(round) ? aidSize + 2 * gap : 0;
    const cellSize = Math.floor(Math.min(width, height - aidRoom) / spanOf(round));
    return (
      <View style={[arrange.centre, { gap }]}>
        <Grid
          round={round}
          cellSize={cellSize}
          tone={tone}
          focus={focus}
          drawGap={(cell) => drawGap(cell, cellSize)}
        />
        {dots && <CountingDots {...dots} size={aidSize} />}
        {round.eachOnce && <DigitTally shown={shownIn(round, answer)} size={aidSize} />}
      </View>
    );
  }

  return (
    <Worksheet board={board} blanks={blanks}>
      {drawSheet}
    </Worksheet>
  );
}
