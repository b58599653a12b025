import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { tones, type Tone } from '@/config/colors';
import type { Side } from '@/games/contract';

import { Drawing } from './Drawing';

export const SIDE_TONES: Record<Side, Tone> = { a: tones.schoolhouse, b: tones.barn };

interface MarkProps {
  side: Side;
  size: number;
  /** For a mark that sits on its own ink. */
  color?: string;
}

/** A side's ring or diamond inside a drawing, centred on x and y. */
export function SideShape({
  side,
  size,
  x,
  y,
  color = SIDE_TONES[side].ink,
}: MarkProps & { x: number; y: number }): ReactElement {
  if (side === 'a') {
    return (
      <Circle cx={x} cy={y} r={size * 0.34} fill="none" stroke={color} strokeWidth={size * 0.22} />
    );
  }
  const reach = size * 0.39;
  return (
    <Path
      d={`M${x} ${y - reach}L${x + reach} ${y}L${x} ${y + reach}L${x - reach} ${y}Z`}
      fill={color}
      stroke={color}
      strokeWidth={size * 0.2}
      strokeLinejoin="round"
    />
  );
}

/** Decorative: the parent says whose it is. */
export const SideMark = memo(function SideMark(props: MarkProps): ReactElement {
  return (
    <Drawing width={props.size}>
      <SideShape {...props} x={props.size / 2} y={props.size / 2} />
    </Drawing>
  );
});
