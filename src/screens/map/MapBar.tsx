import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarPicture } from '@/components/art/AvatarPicture';
import { IconButton } from '@/components/Button';
import { GritMeter } from '@/components/GritMeter';
import { Icon } from '@/components/Icon';
import { useFarmNavigation } from '@/components/navigation/routes';
import { arrange, Row } from '@/components/Row';
import { StarCount } from '@/components/Stars';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/config/colors';
import { softShadow, target } from '@/config/layout';
import { radius, space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { useFarmSelector } from '@/hooks/useStore';
import { selectPlayer } from '@/store/family';
import type { Standing } from '@/types/records';

/** Who is playing, their stars and grit, and the way to Settings. */
export function MapBar({ standing }: { standing: Standing }): ReactElement {
  const { t } = useTranslation();
  const { scale, isLandscape } = useLayout();
  const navigation = useFarmNavigation();
  const player = useFarmSelector((state) => selectPlayer(state, standing.playerId));
  const pill = [styles.pill, { minHeight: target.button * scale, paddingHorizontal: 14 * scale }];
  const grit = <GritMeter points={standing.gritPoints} />;

  return (
    <View style={styles.bar}>
      <Row style={styles.row}>
        <Row style={arrange.fill}>
          {player && (
            <Touchable
              testID="map-player"
              label={t('map.player', { name: player.name })}
              onPress={() => navigation.navigate('Players')}
              style={[pill, arrange.row, styles.player]}
            >
              <AvatarPicture avatar={player.avatar} size={34 * scale} />
              <Text variant="heading" numberOfLines={1} style={arrange.shrink}>
                {player.name}
              </Text>
              <Icon name="chevron-down" size={18 * scale} />
            </Touchable>
          )}
        </Row>
        {isLandscape && <View style={[pill, arrange.fill]}>{grit}</View>}
        <View
          accessible
          role="img"
          aria-label={t('common.stars', { count: standing.totalStars })}
          style={pill}
        >
          <StarCount testID="map-stars" variant="heading">
            {standing.totalStars}
          </StarCount>
        </View>
        <IconButton
          testID="map-settings"
          icon="settings-sharp"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      {!isLandscape && <View style={[pill, { minHeight: 36 * scale }]}>{grit}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.md },
  row: { gap: space.sm },
  pill: {
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
    ...softShadow,
  },
  player: { flexShrink: 1, gap: space.sm },
});
