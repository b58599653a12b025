import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, type Tone } from '@/config/colors';

const TICK_PATH = 'M7 12.5l3.4 3.4L17 8.8';
const CROSS_PATH = 'M7 7l10 10M17 7L7 17';

interface Props {
  yes: boolean;
  size: number;
  tone: Tone;
}

/** A bold tick, or a quiet cross: a cross here is a child's note, not a mistake. */
export const Mark = memo(function Mark({ yes, size, tone }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      {yes && <Circle cx={12} cy={12} r={11} fill={tone.ink} />}
      <Path
        d={yes ? TICK_PATH : CROSS_PATH}
        fill="none"
        stroke={yes ? colors.onInk : colors.softText}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
