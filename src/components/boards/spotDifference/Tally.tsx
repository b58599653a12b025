import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Arrive } from '@/components/Arrive';
import { Icon } from '@/components/Icon';
import { arrange, Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { colors, type Tone } from '@/config/colors';
import { radius } from '@/config/spacing';
import { range } from '@/lib/lists';

import { TALLY_HEIGHT } from './layout';
import { Ring } from './Ring';

interface Props {
  placed: number;
  total: number;
  scale: number;
  tone: Tone;
}

/** A hollow for each difference, and one of them filled for each ring placed, right or wrong. */
export function Tally({ placed, total, scale, tone }: Props): ReactElement {
  const { t } = useTranslation();
  const size = 24 * scale;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('spot_difference.tally', { count: placed, total })}
      testID="board-tally"
      style={{ height: TALLY_HEIGHT * scale, gap: size / 4 }}
    >
      <Row style={[styles.tray, { gap: size / 12, paddingHorizontal: size / 3 }]}>
        <Icon name="search" size={size * 0.7} color={tone.ink} />
        {range(total).map((index) => (
          <View key={index} style={[arrange.centre, { width: size, height: size }]}>
            <View style={[styles.hollow, { width: size * 0.75, height: size * 0.75 }]} />
            {index < placed && (
              <Arrive style={[StyleSheet.absoluteFill, arrange.centre]}>
                <Ring size={size} thickness={size / 8} tone={tone} />
                <View
                  style={[
                    styles.dot,
                    { width: size / 3, height: size / 3, backgroundColor: tone.ink },
                  ]}
                />
              </Arrive>
            )}
          </View>
        ))}
      </Row>
      {placed > total && <Text>{t('spot_difference.tooMany', { extra: placed - total })}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  tray: { borderRadius: radius.round, backgroundColor: colors.card },
  hollow: { borderRadius: radius.round, borderWidth: 1.5, borderColor: colors.strongBorder },
  dot: { position: 'absolute', borderRadius: radius.round },
});
