import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { rowAndColumn, squareAround } from '@/components/grid';
import { colors } from '@/config/colors';
import type { Claim } from '@/games/claims';
import { BOXES_ACROSS } from '@/games/dotsAndBoxes';
import { say } from '@/i18n';

import { Drawing } from '../Drawing';
import { GLOW } from '../lastMove';
import { MoveSpot, type SpotProps } from '../MoveSpot';
import { SIDE_TONES } from '../SideMark';

export const DOTS_ACROSS = BOXES_ACROSS + 1;
const LINES_ACROSS = BOXES_ACROSS * DOTS_ACROSS;

const DIAGONAL = 'M0 0L100 100';
const DASHES = 'M20 20l4 4m10 10l4 4m10 10l4 4m10 10l4 4m10 10l4 4';

interface Props extends SpotProps {
  owner: Claim;
  name: string;
  /** From one dot to the next. The first dot is half of this from the board's edge. */
  pitch: number;
}

/**
 * The spot is a diamond from dot to dot. The diamonds tile the board with no gap or overlap,
 * so any tap goes to the nearest line.
 */
export const LineSpot = memo(function LineSpot({
  owner,
  name,
  pitch,
  ...spot
}: Props): ReactElement {
  const isAcross = spot.move < LINES_ACROSS;
  const from = isAcross
    ? rowAndColumn(spot.move, BOXES_ACROSS)
    : rowAndColumn(spot.move - LINES_ACROSS, DOTS_ACROSS);
  const middle = {
    x: pitch * (isAcross ? from.column : from.column - 0.5),
    y: pitch * (isAcross ? from.row - 0.5 : from.row),
  };
  const side = pitch * Math.SQRT1_2;
  const line = say({
    key: isAcross ? 'games.dots_boxes.across' : 'games.dots_boxes.down',
    values: from,
  });
  const label = owner ? say({ key: 'games.dots_boxes.drawn', values: { line, name } }) : line;

  return (
    <View style={[squareAround(middle, side), isAcross ? styles.across : styles.down]}>
      <MoveSpot {...spot} label={label}>
        <Drawing width={side} viewBox="0 0 100 100">
          {spot.isLast && <Path d={DIAGONAL} stroke={GLOW} strokeWidth={30} />}
          {owner ? (
            <Path d={DIAGONAL} stroke={SIDE_TONES[owner].ink} strokeWidth={14} />
          ) : (
            <Path d={DASHES} stroke={colors.strongBorder} strokeWidth={4} strokeLinecap="round" />
          )}
        </Drawing>
      </MoveSpot>
    </View>
  );
});

const styles = StyleSheet.create({
  across: { transform: [{ rotate: '-45deg' }] },
  down: { transform: [{ rotate: '45deg' }] },
});
