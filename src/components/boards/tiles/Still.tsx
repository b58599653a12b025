import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { Tone } from '@/config/colors';

import { Hand } from '../Hand';
import { placedAt, type Rect } from './rects';
import { tileLook } from './Tile';

interface Props {
  rect: Rect;
  tone: Tone;
  /** In degrees, clockwise. */
  tilt?: number;
  children: ReactNode;
}

/** A tile that is only a picture, for an example or an emblem. */
export function StillTile({ rect, tone, tilt = 0, children }: Props): ReactElement {
  const shape = {
    borderRadius: rect.height / 4,
    boxShadow: `0 ${rect.height / 16}px 0 ${tone.ink}`,
    transform: [{ rotate: `${tilt}deg` }],
  };
  return <View style={[placedAt(rect), tileLook(tone), shape]}>{children}</View>;
}

/** A hand on a tile, and an arrow to the slot above it. */
export function CarryUp({ tile, tone }: { tile: Rect; tone: Tone }): ReactElement {
  const { x, y, width, height } = tile;
  const arrow = height * 0.7;
  return (
    <>
      <View style={{ position: 'absolute', left: x + (width - arrow) / 2, top: y - arrow * 1.2 }}>
        <Icon name="arrow-up" size={arrow} color={tone.ink} />
      </View>
      <View
        style={{ position: 'absolute', left: x + width - height * 0.25, top: y + height * 0.35 }}
      >
        <Hand size={height * 0.75} />
      </View>
    </>
  );
}
