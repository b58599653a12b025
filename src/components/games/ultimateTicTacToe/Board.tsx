import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { Card } from '@/components/Card';
import { centreOf, pathAlong, squareAt } from '@/components/grid';
import { otherSide } from '@/games/contract';
import { placeOf, SPAN, type UltimateState } from '@/games/ultimateTicTacToe';
import { at } from '@/lib/lists';

import type { GameBoardProps } from '../contract';
import { Drawing } from '../Drawing';
import { SIDE_TONES, SideShape } from '../SideMark';
import { SmallBoard } from './SmallBoard';

export function UltimateBoard({
  state,
  legalMoves,
  names,
  frame,
  onMove,
}: GameBoardProps<UltimateState>): ReactElement {
  const size = Math.min(frame.width, frame.height);
  // Slim gaps leave each of the 81 cells 34 points on a small phone.
  const gap = size / 50;
  const grid = { columns: SPAN, square: (size - gap * (SPAN + 1)) / SPAN, gap, margin: gap };
  const playable = new Set(legalMoves.map((move) => placeOf(move).board));
  const last = state.lastMove === null ? null : placeOf(state.lastMove);

  return (
    <Card style={{ width: size, height: size, borderRadius: size * 0.055 }}>
      {state.boards.map((cells, board) => (
        <View key={board} style={squareAt(board, grid)}>
          <SmallBoard
            board={board}
            cells={cells}
            result={at(state.results, board)}
            openTo={playable.has(board) ? state.turn : null}
            lastCell={last?.board === board ? last.cell : null}
            isInWinningLine={state.winningLines.some((line) => line.includes(board))}
            names={names}
            size={grid.square}
            onMove={onMove}
          />
        </View>
      ))}
      <Drawing layer width={size}>
        {state.winningLines.length > 0 && (
          <Path
            d={pathAlong(state.winningLines, grid)}
            fill="none"
            stroke={SIDE_TONES[otherSide(state.turn)].ink}
            strokeWidth={grid.square * 0.1}
            strokeLinecap="round"
          />
        )}
        {state.results.map(
          (result, board) =>
            result &&
            result !== 'draw' && (
              <SideShape
                key={board}
                side={result}
                size={grid.square * 0.68}
                {...centreOf(board, grid)}
              />
            ),
        )}
      </Drawing>
    </Card>
  );
}
