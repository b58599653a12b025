import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { Icon } from '@/components/Icon';
import { arrange, Row } from '@/components/Row';
import type { Tone } from '@/config/colors';
import { at, range } from '@/lib/lists';
import type { ClueKind, OrderingClue } from '@/puzzles/ordering/round';

import { spotStyles } from '../tiles/Tile';

interface Props {
  clue: OrderingClue;
  /** The side of one little place. */
  size: number;
  tone: Tone;
}

const LINE_LENGTH = 3;
const PLACE_SHOWN: Partial<Record<ClueKind, number>> = {
  first: 0,
  notFirst: 0,
  middle: 1,
  last: 2,
  notLast: 2,
};

/** A little line with the animal in its place or crossed out of it, or two animals nose to tail. */
export function PictureClue({ clue: { kind, animals }, size, tone }: Props): ReactElement {
  const shown = PLACE_SHOWN[kind];
  const whole = [styles.line, { width: size * (LINE_LENGTH + 0.8) }];
  const borderRadius = size / 4;

  if (shown === undefined) {
    return (
      <Row style={whole}>
        <Icon name="arrow-back" size={size * 0.6} color={tone.ink} />
        <Row style={[spotStyles.slot, styles.pair, { borderRadius }]}>
          {animals.map((animal) => (
            <Picture key={animal} id={animal} size={size} />
          ))}
        </Row>
      </Row>
    );
  }

  return (
    <Row style={whole}>
      <Picture id="flag" size={size * 0.65} />
      {range(LINE_LENGTH).map((place) => (
        <View key={place} style={[spotStyles.slot, { width: size, height: size, borderRadius }]}>
          {place === shown && <Picture id={at(animals, 0)} size={size * 0.88} />}
          {place === shown && (kind === 'notFirst' || kind === 'notLast') && (
            <View style={[styles.over, arrange.centre]}>
              <Icon name="close-outline" size={size * 1.35} />
            </View>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center', gap: 2 },
  pair: { gap: 0, paddingHorizontal: 4 },
  over: { position: 'absolute', inset: '-50%' },
});
