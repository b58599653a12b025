import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Arrive } from '@/components/Arrive';
import { Landscape } from '@/components/art/farm/Landscape';
import { PLACE_ASPECT, PlaceArt } from '@/components/art/farm/PlaceArt';
import { Ponder } from '@/components/art/Ponder';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footer } from '@/components/Footer';
import { Measured, type Frame } from '@/components/Measured';
import { useFarmNavigation, type ScreenProps } from '@/components/navigation/routes';
import { Petals } from '@/components/Petals';
import { arrange, Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScrollingColumn } from '@/components/ScrollingColumn';
import { Stars } from '@/components/Stars';
import { Text } from '@/components/Text';
import { tones } from '@/config/colors';
import { space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { useOpenPage } from '@/hooks/useOpenPage';
import { useFarmSelector, useStandingInView } from '@/hooks/useStore';
import { range } from '@/lib/lists';
import { nextPageAfter } from '@/rules/access';
import { MAX_STARS } from '@/rules/stars';
import type { WorldKey } from '@/rules/worlds';
import { selectSubscribed } from '@/store/subscription';

import { RewardCards } from './RewardCards';

const STAR_INTERVAL = 300;
const SKY_SHARE = 0.15;
const LEAST_PICTURE_HEIGHT = 70;

/** Ponder, at the place where the page was solved. The picture gives way to good news. */
function PonderAt({ world, width, height }: Frame & { world: WorldKey }): ReactElement | null {
  if (height < LEAST_PICTURE_HEIGHT) return null;
  const size = Math.min(height * 0.9, width * 0.46);
  return (
    <View style={[styles.yard, { height, paddingBottom: (height - size) / 3 }]}>
      <Arrive>
        <Ponder size={size * 0.7} />
      </Arrive>
      <PlaceArt place={world} width={size * PLACE_ASPECT} />
    </View>
  );
}

function ArrivingStars({ earned }: { earned: number }): ReactElement {
  const { t } = useTranslation();
  const size = 64 * useLayout().scale;
  return (
    <Row
      accessible
      testID="celebration-stars"
      role="img"
      aria-label={t('common.stars', { count: earned })}
      style={styles.stars}
    >
      {range(MAX_STARS).map((index) => (
        <View key={index}>
          <Stars size={size} earned={0} outOf={1} />
          {index < earned && (
            <Arrive delay={(index + 1) * STAR_INTERVAL} style={StyleSheet.absoluteFill}>
              <Stars size={size} earned={1} outOf={1} />
            </Arrive>
          )}
        </View>
      ))}
    </Row>
  );
}

export function CelebrationScreen({ route }: ScreenProps<'Celebration'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useFarmNavigation();
  const openPage = useOpenPage();
  const { reward, workbook } = route.params;
  const nextPage = nextPageAfter(useStandingInView(), workbook, useFarmSelector(selectSubscribed));
  // The cheer is for the effort, so it names what came on top of solving.
  const [, effort = 'solved'] = reward.gritReasons;

  return (
    <Screen
      testID="celebration-screen"
      backdrop={(frame) => <Landscape {...frame} horizon={frame.height * SKY_SHARE} />}
    >
      <ScrollingColumn
        above={<Measured>{(frame) => <PonderAt world={reward.world} {...frame} />}</Measured>}
      >
        <Card style={[arrange.centre, styles.cheer]}>
          <Text role="heading" variant="display" color={tones[reward.world].ink} centred>
            {t(`celebration.cheers.${effort}`)}
          </Text>
          <ArrivingStars earned={reward.stars} />
        </Card>
        <RewardCards reward={reward} />
      </ScrollingColumn>
      <Petals />
      <Footer stacked>
        {nextPage && (
          <Button
            testID="celebration-next"
            icon="arrow-forward"
            label={t('celebration.nextPage')}
            onPress={() => openPage(nextPage)}
          />
        )}
        <Button
          testID="celebration-farm"
          icon="home"
          variant={nextPage ? 'outline' : 'filled'}
          label={t('celebration.backToFarm')}
          onPress={navigation.popToTop}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  yard: { flexDirection: 'row', alignItems: 'flex-end' },
  cheer: { padding: space.sm },
  stars: { gap: space.xs, marginTop: space.xs },
});
