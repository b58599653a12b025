import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect } from 'react-native-svg';

import { Card } from '@/components/Card';
import { centreOf, pathAlong, type Grid } from '@/components/grid';
import { colors } from '@/config/colors';
import { palette } from '@/config/palette';
import { COLUMNS, ROWS, type FourInARowState } from '@/games/fourInARow';
import { say } from '@/i18n';
import { at, range } from '@/lib/lists';

import type { GameBoardProps } from '../contract';
import { Drawing } from '../Drawing';
import { GLOW } from '../lastMove';
import { MoveSpot, type SpotProps } from '../MoveSpot';
import { SIDE_TONES } from '../SideMark';
import { Disc } from './Disc';

// Both in cells.
const MARGIN = 0.15;
const ARROW_ROOM = 0.6;

function gridOf(cell: number): Grid {
  return { columns: COLUMNS, square: cell, margin: cell * MARGIN };
}

const Lane = memo(function Lane({ cell }: { cell: number }): ReactElement {
  return (
    <Drawing width={cell} height={cell * ROWS} viewBox={`0 0 100 ${100 * ROWS}`}>
      <Rect x={3} y={3} width={94} height={100 * ROWS - 6} rx={47} fill={palette.creamShade} />
      {range(ROWS).map((row) => (
        <Circle key={row} cx={50} cy={50 + 100 * row} r={37} fill={colors.card} />
      ))}
    </Drawing>
  );
});

interface ColumnProps extends SpotProps {
  /** Whose discs it holds, from the bottom up. */
  names: string;
  cell: number;
}

const Column = memo(function Column({ names, cell, ...spot }: ColumnProps): ReactElement {
  const label = say({
    key: names ? 'games.four_row.filled' : 'games.four_row.empty',
    values: { column: spot.move + 1, names },
  });
  // The seven spots share the card's margins too, which makes each 48 points on a small phone.
  const left = cell * MARGIN * (1 - (2 * spot.move) / COLUMNS);
  return (
    <MoveSpot {...spot} label={label} style={styles.column}>
      <View style={[styles.lane, { left, bottom: cell * MARGIN }]}>
        <Lane cell={cell} />
      </View>
    </MoveSpot>
  );
});

export function FourInARowBoard({
  state,
  legalMoves,
  names,
  frame,
  onMove,
}: GameBoardProps<FourInARowState>): ReactElement {
  const cell = Math.min(
    frame.width / (COLUMNS + 2 * MARGIN),
    frame.height / (ROWS + 2 * MARGIN + ARROW_ROOM),
  );
  const grid = gridOf(cell);
  const width = cell * (COLUMNS + 2 * MARGIN);
  const height = cell * (ROWS + 2 * MARGIN);
  const arrowRoom = legalMoves.length > 0 ? cell * ARROW_ROOM : 0;

  function namesIn(column: number): string {
    return range(ROWS)
      .flatMap((row) => at(state.cells, row * COLUMNS + column) ?? [])
      .map((side) => names[side])
      .reverse()
      .join(', ');
  }

  function arrowOver(column: number): string {
    const arm = cell * 0.16;
    return `M${centreOf(column, grid).x - arm} ${cell * 0.34}l${arm} ${arm}l${arm} ${-arm}`;
  }

  return (
    <Card style={[styles.card, { width, height: height + arrowRoom, borderRadius: cell * 0.6 }]}>
      {range(COLUMNS).map((column) => (
        <Column
          key={column}
          move={column}
          names={namesIn(column)}
          isLegal={legalMoves.includes(column)}
          isLast={state.lastCell !== null && state.lastCell % COLUMNS === column}
          cell={cell}
          onMove={onMove}
        />
      ))}
      {arrowRoom > 0 && (
        <Drawing layer width={width} height={arrowRoom}>
          <Path
            d={legalMoves.map(arrowOver).join('')}
            fill="none"
            stroke={SIDE_TONES[state.turn].ink}
            strokeWidth={cell * 0.09}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Drawing>
      )}
      <View style={[styles.discs, { width, height }]}>
        {state.winningLines.length > 0 && (
          <Drawing width={width} height={height}>
            <Path
              d={pathAlong(state.winningLines, grid)}
              fill="none"
              stroke={GLOW}
              strokeWidth={cell * 1.04}
              strokeLinecap="round"
            />
          </Drawing>
        )}
        {state.cells.map(
          (side, index) =>
            side && (
              <Disc
                key={index}
                side={side}
                size={cell}
                isLast={index === state.lastCell}
                {...centreOf(index, grid)}
              />
            ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  column: { flex: 1 },
  lane: { position: 'absolute' },
  discs: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' },
});
