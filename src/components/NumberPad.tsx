import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/config/colors';
import { softShadow } from '@/config/layout';

import { Icon } from './Icon';
import type { Frame } from './Measured';
import { Glyph } from './Text';
import { Touchable } from './Touchable';

/** `wide` lies under a board, and `tall` stands beside one or in a dialog. */
export type PadShape = 'wide' | 'tall';

// prettier-ignore
const DIGIT_ROWS: Record<PadShape, number[][]> = {
  wide: [[1, 2, 3, 4, 5], [6, 7, 8, 9, 0]],
  tall: [[1, 2, 3], [4, 5, 6], [7, 8, 9], [0]],
};

export const KEY_GAP = 6;

interface KeyProps {
  label: string;
  testID: string;
  onPress: () => void;
  children: ReactNode;
}

/** One key. It takes an equal share of its row. */
export function PadKey(props: KeyProps): ReactElement {
  return <Touchable style={styles.key} {...props} />;
}

interface Props extends Frame {
  shape: PadShape;
  onDigit: (digit: number) => void;
  onErase: () => void;
}

export const NumberPad = memo(function NumberPad({
  shape,
  width,
  height,
  onDigit,
  onErase,
}: Props): ReactElement {
  const { t } = useTranslation();
  const rows = DIGIT_ROWS[shape];
  const size = Math.min(36, (height / rows.length) * 0.46);
  const erase = (
    <PadKey label={t('common.erase')} testID="pad-erase" onPress={onErase}>
      <Icon name="backspace-outline" size={size * 1.1} />
    </PadKey>
  );
  return (
    <View style={[styles.pad, { width, height }]}>
      <View style={styles.digits}>
        {rows.map((digits) => (
          <View key={digits[0]} style={styles.row}>
            {digits.map((digit) => (
              <PadKey
                key={digit}
                label={String(digit)}
                testID={`pad-${digit}`}
                onPress={() => onDigit(digit)}
              >
                <Glyph size={size}>{digit}</Glyph>
              </PadKey>
            ))}
            {digits.length === 1 && erase}
          </View>
        ))}
      </View>
      {shape === 'wide' && erase}
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', gap: KEY_GAP },
  digits: { flex: 5.4, gap: KEY_GAP },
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
