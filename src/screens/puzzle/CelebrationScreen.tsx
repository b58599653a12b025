import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Arrive } from '@/components/Arrive';
import { Ponder } from '@/components/art/Ponder';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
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
import { selectSubscribed } from '@/store/subscription';

import { RewardCards } from './RewardCards';

const STAR_INTERVAL = 300;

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
  const { height } = useWindowDimensions();
  const navigation = useFarmNavigation();
  const openPage = useOpenPage();
  const { reward, workbook } = route.params;
  const nextPage = nextPageAfter(useStandingInView(), workbook, useFarmSelector(selectSubscribed));
  // The cheer is for the effort, so it names what came on top of solving.
  const [, effort = 'solved'] = reward.gritReasons;
  // Ponder steps back to make room for a new world.
  const ponderSize = height * (reward.newWorlds.length > 0 ? 0.14 : 0.2);

  return (
    <Screen testID="celebration-screen" tone={tones[reward.world]}>
      <Petals />
      <ScrollingColumn align="center">
        <View style={arrange.centre}>
          <Arrive>
            <Ponder size={ponderSize} />
          </Arrive>
          <Text role="heading" variant="display" centred>
            {t(`celebration.cheers.${effort}`)}
          </Text>
          <ArrivingStars earned={reward.stars} />
        </View>
        <RewardCards reward={reward} />
      </ScrollingColumn>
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

const styles = StyleSheet.create({ stars: { gap: space.xs, marginTop: space.xs } });
