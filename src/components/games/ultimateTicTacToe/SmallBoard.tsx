import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { squareAt } from '@/components/grid';
import { colors, tones } from '@/config/colors';
import { palette } from '@/config/palette';
import type { Claim } from '@/games/claims';
import type { Outcome, Side } from '@/games/contract';
import { moveAt, placeOf, SPAN } from '@/games/ultimateTicTacToe';
import { i18n, say } from '@/i18n';
import { at } from '@/lib/lists';

import type { GameBoardProps } from '../contract';
import { Drawing } from '../Drawing';
import { GLOW, withLastMove } from '../lastMove';
import { MoveSpot, type SpotProps } from '../MoveSpot';
import { SIDE_TONES, SideMark } from '../SideMark';

/** A small board's corner radius, as a share of its side. */
const CORNER = 0.115;

const PLACE_NAMES = i18n.t('games.ultimate_ttt.places', { returnObjects: true });

interface SquareProps extends SpotProps {
  owner: Claim;
  name: string;
  tint: string | undefined;
  size: number;
}

const Square = memo(function Square({
  owner,
  name,
  tint,
  size,
  ...spot
}: SquareProps): ReactElement {
  const { board, cell } = placeOf(spot.move);
  // One move can open or close nearly all 81 squares, and changes the words of only one.
  const label = useMemo(
    () =>
      say({
        key: owner ? 'games.ultimate_ttt.taken' : 'games.ultimate_ttt.empty',
        values: { board: at(PLACE_NAMES, board), cell: at(PLACE_NAMES, cell), name },
      }),
    [board, cell, name, owner],
  );
  return (
    <MoveSpot {...spot} label={label} style={squareAt(cell, { columns: SPAN, square: size })}>
      <View
        style={[
          styles.tile,
          { borderRadius: size * 0.2, backgroundColor: tint },
          spot.isLast && styles.last,
        ]}
      >
        {owner && <SideMark side={owner} size={size * 0.6} />}
      </View>
    </MoveSpot>
  );
});

const Backdrop = memo(function Backdrop({
  openTo,
  size,
}: Pick<Props, 'openTo' | 'size'>): ReactElement {
  const ink = openTo ? SIDE_TONES[openTo].ink : colors.strongBorder;
  return (
    <Drawing layer width={size} viewBox="0 0 90 90">
      <Rect width={90} height={90} rx={90 * CORNER} fill={openTo ? ink : tones.quiet.tint} />
      {openTo && (
        <Rect x={2.5} y={2.5} width={85} height={85} rx={90 * CORNER - 2.5} fill={colors.card} />
      )}
      <Path
        d="M30 7v76M60 7v76M7 30h76M7 60h76"
        stroke={ink}
        strokeOpacity={0.55}
        strokeLinecap="round"
      />
    </Drawing>
  );
});

interface Props extends Pick<GameBoardProps<unknown>, 'names' | 'onMove'> {
  board: number;
  cells: readonly Claim[];
  result: Outcome | null;
  /** The side that may play here now. */
  openTo: Side | null;
  lastCell: number | null;
  isInWinningLine: boolean;
  size: number;
}

export const SmallBoard = memo(function SmallBoard({
  board,
  cells,
  result,
  openTo,
  lastCell,
  isInWinningLine,
  names,
  size,
  onMove,
}: Props): ReactElement {
  if (result && result !== 'draw') {
    const isLast = lastCell !== null;
    const label = say({
      key: 'games.ultimate_ttt.won',
      values: { board: at(PLACE_NAMES, board), name: names[result] },
    });
    return (
      <View
        accessible
        role="img"
        aria-label={withLastMove(label, isLast)}
        style={[
          styles.won,
          { borderRadius: size * CORNER, backgroundColor: SIDE_TONES[result].tint },
          isInWinningLine && styles.winning,
          isLast && { borderWidth: size * 0.05 },
        ]}
      />
    );
  }
  return (
    <>
      <Backdrop openTo={openTo} size={size} />
      {cells.map((owner, cell) => (
        <Square
          key={cell}
          move={moveAt(board, cell)}
          owner={owner}
          name={owner ? names[owner] : ''}
          isLegal={openTo !== null && !owner}
          tint={openTo && !owner ? SIDE_TONES[openTo].tint : undefined}
          isLast={cell === lastCell}
          size={size / SPAN}
          onMove={onMove}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  tile: { width: '74%', height: '74%', alignItems: 'center', justifyContent: 'center' },
  last: { width: '84%', height: '84%', backgroundColor: GLOW },
  won: { flex: 1, borderColor: GLOW },
  winning: { backgroundColor: palette.yellowLight },
});
