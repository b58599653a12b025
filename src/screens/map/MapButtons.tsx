import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Arrive } from '@/components/Arrive';
import { Ponder } from '@/components/art/Ponder';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Icon } from '@/components/Icon';
import { useFarmNavigation } from '@/components/navigation/routes';
import { arrange, Row } from '@/components/Row';
import { Column } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colors } from '@/config/colors';
import { softShadow } from '@/config/layout';
import { radius, space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';

/** The Starter Workbook and Family Games. Ponder shows a new player where to begin. */
export function MapButtons({ newPlayer }: { newPlayer: boolean }): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const navigation = useFarmNavigation();
  return (
    <View>
      {newPlayer && (
        <Column style={styles.pointer}>
          <Arrive delay={400} style={[arrange.row, styles.guide]}>
            <Ponder size={40 * scale} />
            <Row style={styles.sign}>
              <Text variant="label">{t('map.startHere')}</Text>
              <Icon name="arrow-down" size={18 * scale} />
            </Row>
          </Arrive>
        </Column>
      )}
      <Footer>
        <Button
          testID="map-starter"
          picture="book"
          label={t('worlds.starter.name')}
          onPress={() => navigation.navigate('Workbook', { workbook: 'starter' })}
        />
        <Button
          testID="map-games"
          picture="dice"
          variant="outline"
          label={t('hub.title')}
          onPress={() => navigation.navigate('GamesHub')}
        />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  pointer: { zIndex: 1, marginTop: -space.xs, marginBottom: -space.md, pointerEvents: 'none' },
  guide: { alignSelf: 'flex-start', gap: space.xs },
  sign: {
    gap: space.xs,
    marginTop: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.star,
    ...softShadow,
  },
});
