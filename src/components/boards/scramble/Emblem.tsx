import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { at } from '@/lib/lists';

import type { EmblemProps } from '../contract';
import { StillTile } from '../tiles/Still';
import { Letter } from './Letter';

/** A tumbled pile, in shares of the emblem's size. */
const PILE = [
  { x: 0.28, y: 0.02, tilt: 10 },
  { x: 0.02, y: 0.5, tilt: -9 },
  { x: 0.54, y: 0.51, tilt: 6 },
];

export function Emblem({ size, tone }: EmblemProps): ReactElement {
  const { t } = useTranslation();
  const tile = { width: size * 0.45, height: size * 0.45 };
  return (
    <View style={{ width: size, height: size }}>
      {PILE.map(({ x, y, tilt }, index) => (
        <StillTile key={index} rect={{ ...tile, x: x * size, y: y * size }} tone={tone} tilt={tilt}>
          <Letter letter={at(t('scramble.example.emblem'), index)} tile={tile} />
        </StillTile>
      ))}
    </View>
  );
}
