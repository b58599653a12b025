import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/config/colors';
import { softShadow } from '@/config/layout';

import { Icon } from './Icon';
import type { Frame } from './Measured';
import { Glyph } from './Text';
import { Touchable } from './Touchable';

export interface PadFrame extends Frame {
  /** `wide` lies under a board, and `tall` stands beside one or in a dialog. */
  shape: 'wide' | 'tall';
}

// prettier-ignore
const DIGIT_ROWS: Record<PadFrame['shape'], number[][]> = {
  wide: [[1, 2, 3, 4, 5], [6, 7, 8, 9, 0]],
  tall: [[1, 2, 3], [4, 5, 6], [7, 8, 9], [0]],
};

const KEY_GAP = 6;

interface PadProps<Key> extends PadFrame {
  rows: Key[][];
  labelOf: (key: Key) => string;
  onKey: (key: Key) => void;
  onErase: () => void;
}

/** Rows of keys and a rub-out key. Each takes an equal share of its row. */
export function Pad<Key extends number | string>({
  shape,
  width,
  height,
  rows,
  labelOf,
  onKey,
  onErase,
}: PadProps<Key>): ReactElement {
  const { t } = useTranslation();
  const size = (height / rows.length) * 0.45;
  const erase = (
    <Touchable label={t('common.erase')} testID="pad-erase" onPress={onErase} style={styles.key}>
      <Icon name="backspace-outline" size={Math.min(40, width / (shape === 'wide' ? 12 : 9))} />
    </Touchable>
  );
  return (
    <View style={[styles.pad, { width, height }]}>
      <View style={styles.rows}>
        {rows.map((keys, index) => (
          <View key={index} style={styles.row}>
            {keys.map((key) => (
              <Touchable
                key={key}
                label={labelOf(key)}
                testID={`pad-${key}`}
                onPress={() => onKey(key)}
                style={styles.key}
              >
                <Glyph size={size}>{key}</Glyph>
              </Touchable>
            ))}
            {shape === 'tall' && index === rows.length - 1 && erase}
          </View>
        ))}
      </View>
      {shape === 'wide' && erase}
    </View>
  );
}

interface Props extends PadFrame {
  onDigit: (digit: number) => void;
  onErase: () => void;
}

export const NumberPad = memo(function NumberPad({ onDigit, ...rest }: Props): ReactElement {
  return <Pad {...rest} rows={DIGIT_ROWS[rest.shape]} labelOf={String} onKey={onDigit} />;
});

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', gap: KEY_GAP },
  rows: { flex: 5.4, gap: KEY_GAP },
  row: { flex: 1, flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.card,
    ...softShadow,
  },
});
