import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { Glyph } from '@/components/Text';

import type { EmblemProps, ExampleProps } from '../contract';
import { placedAt } from '../tiles/rects';
import { CarryUp, StillTile } from '../tiles/Still';
import { spotStyles } from '../tiles/Tile';

interface PairProps extends EmblemProps {
  picture: 'sun' | 'pig';
  isOnItsWay?: boolean;
}

function Pair({ picture, isOnItsWay, size, tone }: PairProps): ReactElement {
  const { t } = useTranslation();
  const slot = { x: size * 0.12, y: size * 0.62, width: size * 0.76, height: size * 0.35 };
  const card = isOnItsWay ? { ...slot, y: size * 1.14 } : slot;
  return (
    <View style={{ width: size, height: size, alignItems: 'center' }}>
      <Picture id={picture} size={size * 0.58} />
      {isOnItsWay && <View style={[placedAt(slot), spotStyles.slot]} />}
      <StillTile rect={card} tone={tone} tilt={isOnItsWay ? -4 : 0}>
        <Glyph size={size * 0.24}>{t(`vocab_match.example.${picture}`)}</Glyph>
      </StillTile>
      {isOnItsWay && <CarryUp tile={card} tone={tone} />}
    </View>
  );
}

export function Example({ width, tone }: ExampleProps): ReactElement {
  return (
    <View style={[styles.pairs, { width, height: width * 0.63 }]}>
      <Pair picture="sun" size={width * 0.4} tone={tone} />
      <Pair picture="pig" size={width * 0.4} tone={tone} isOnItsWay />
    </View>
  );
}

export function Emblem(props: EmblemProps): ReactElement {
  return <Pair picture="sun" {...props} />;
}

const styles = StyleSheet.create({
  pairs: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
