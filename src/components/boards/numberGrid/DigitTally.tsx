import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { arrange, Row } from '@/components/Row';
import { Glyph } from '@/components/Text';
import { colors } from '@/config/colors';
import { radius } from '@/config/spacing';
import type { Entry } from '@/puzzles/contract';
import { DIGITS } from '@/puzzles/numberGrid/round';

import { PEN } from '../blanks/Blank';
import { Stroke } from '../blanks/Stroke';

interface Props {
  shown: readonly (Entry | undefined)[];
  size: number;
}

/** 1 to 9, with those already in the grid struck off, so that nobody has to keep notes. */
export function DigitTally({ shown, size }: Props): ReactElement {
  const { t } = useTranslation();
  const unused = DIGITS.filter((digit) => !shown.includes(digit));
  const label =
    unused.length > 0
      ? t('number_grid.unused', { digits: unused.join(', ') })
      : t('number_grid.allUsed');
  return (
    <Row accessible role="img" aria-label={label} style={{ gap: size * 0.16 }}>
      {DIGITS.map((digit) => {
        const free = unused.includes(digit);
        return (
          <View
            key={digit}
            style={[arrange.centre, { width: size, height: size }, free && styles.free]}
          >
            <Glyph
              size={size * 0.72}
              color={free ? PEN.ink : colors.softText}
              weight={free ? 'semiBold' : 'regular'}
            >
              {digit}
            </Glyph>
            {!free && <Stroke length={size * 0.9} />}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  free: { borderRadius: radius.sm / 2, backgroundColor: PEN.tint },
});
