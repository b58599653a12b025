import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { Glyph } from '@/components/Text';

import { Cell } from '../Cell';
import { Hand } from '../Hand';
import { PEN } from './Blank';

/** A scrap of the pad for a How to play card, with a hand on the key that was pressed. */
export function ExampleKeys({
  digits,
  pressed,
  size,
}: {
  digits: number[];
  pressed: number;
  size: number;
}): ReactElement {
  return (
    <Row style={{ gap: size * 0.12, paddingBottom: size * 0.5 }}>
      {digits.map((digit) => (
        <View key={digit} style={digit === pressed && styles.onTop}>
          <Cell
            label={String(digit)}
            selectedTone={digit === pressed ? PEN : undefined}
            style={{ width: size, height: size }}
          >
            <Glyph size={size * 0.5}>{digit}</Glyph>
          </Cell>
          {digit === pressed && (
            <View style={[styles.hand, { top: size * 0.6, left: size * 0.45 }]}>
              <Hand size={size} />
            </View>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  onTop: { zIndex: 1 },
  hand: { position: 'absolute' },
});
