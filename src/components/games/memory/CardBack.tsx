import { memo, type ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '@/config/colors';
import { palette } from '@/config/palette';

import { Drawing } from '../Drawing';

/** A card's corner radius, as a share of its side. */
export const CARD_CORNER = 0.18;

export const CardBack = memo(function CardBack({ size }: { size: number }): ReactElement {
  return (
    <Drawing width={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={100 * CARD_CORNER} fill={colors.card} />
      <Rect
        x={5}
        y={5}
        width={90}
        height={90}
        rx={100 * CARD_CORNER - 5}
        fill={palette.grassDeep}
      />
      <Circle cx={50} cy={50} r={30} fill={palette.grassShade} />
      <Path
        d="M47.5 68V57C37 57 31 51 31 40c9 0 15 3 18 9c2-11 9-16 21-16c0 13-6 20-17.5 21V68a2.5 2.5 0 0 1-5 0Z"
        fill={palette.cream}
      />
    </Drawing>
  );
});
