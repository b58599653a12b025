import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PLACE_ASPECT, PlaceArt } from '@/components/art/farm/PlaceArt';
import { Card } from '@/components/Card';
import { useFarmNavigation } from '@/components/navigation/routes';
import { arrange } from '@/components/Row';
import { StarCount } from '@/components/Stars';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { tones } from '@/config/colors';
import { radius, space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { useOneShot } from '@/hooks/useOneShot';
import { WORLDS, type WorldKey } from '@/rules/worlds';
import type { Standing } from '@/types/records';

import { PLATE_OVERLAP } from './farmPlan';

interface ArtProps {
  world: WorldKey;
  width: number;
}

/** The sleeping picture, lifting off a place that has just opened. */
function LiftingMist({ world, width }: ArtProps): ReactElement {
  const progress = useOneShot({ duration: 1400, delay: 500 });
  const lift = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, lift]}>
      <PlaceArt place={world} width={width} asleep />
    </Animated.View>
  );
}

export function Place({ world, width, standing }: ArtProps & { standing: Standing }): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const navigation = useFarmNavigation();
  const asleep = !standing.unlocked.includes(world);
  const [wasAsleep] = useState(asleep);

  const name = t(`worlds.${world}.name`);
  const { stars } = standing.workbooks[world];
  const towards = t('map.starsTowards', {
    stars: standing.totalStars,
    needed: WORLDS[world].starsToUnlock,
  });

  return (
    <Touchable
      testID={`map-${world}`}
      label={
        asleep ? t('map.locked', { name, towards }) : t('map.unlocked', { name, count: stars })
      }
      onPress={() =>
        asleep
          ? navigation.navigate('SleepingWorld', { world })
          : navigation.navigate('Workbook', { workbook: world })
      }
      style={arrange.centre}
    >
      <View style={{ marginBottom: (-width / PLACE_ASPECT) * PLATE_OVERLAP }}>
        <PlaceArt place={world} width={width} asleep={asleep} />
        {wasAsleep && !asleep && <LiftingMist world={world} width={width} />}
      </View>
      <Card
        style={[styles.plate, { paddingHorizontal: space.md * scale }, asleep && styles.asleep]}
      >
        <Text variant="label" color={tones[asleep ? 'quiet' : world].ink}>
          {name}
        </Text>
        <StarCount>{asleep ? towards : stars}</StarCount>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', paddingVertical: 2, borderRadius: radius.md },
  asleep: { backgroundColor: tones.quiet.tint },
});
