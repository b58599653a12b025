import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Arrive } from '@/components/Arrive';
import { PlaceArt } from '@/components/art/farm/PlaceArt';
import { Picture } from '@/components/art/Picture';
import { Card } from '@/components/Card';
import { GritMeter } from '@/components/GritMeter';
import { Icon } from '@/components/Icon';
import { arrange, Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { tones, type Tone } from '@/config/colors';
import { space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { GRIT_POINTS, gritLevel } from '@/rules/grit';
import type { Reward } from '@/rules/reward';

const AFTER_THE_STARS = 1200;

interface NewsProps {
  tone: Tone;
  words: string;
  children: ReactNode;
}

function News({ tone, words, children }: NewsProps): ReactElement {
  return (
    <Arrive delay={AFTER_THE_STARS}>
      <Card
        testID="celebration-news"
        style={[arrange.row, styles.news, { backgroundColor: tone.tint }]}
      >
        {children}
        <Text variant="heading" color={tone.ink} style={arrange.shrink}>
          {words}
        </Text>
      </Card>
    </Arrive>
  );
}

/** The grit that a page paid, and any good news that came with it. */
export function RewardCards({ reward }: { reward: Reward }): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const level = gritLevel(reward.gritAfter);
  const tone = tones[reward.world];

  return (
    <>
      {reward.newWorlds.map((world) => (
        <News
          key={world}
          tone={tones[world]}
          words={t('celebration.newWorld', { name: t(`worlds.${world}.name`) })}
        >
          <PlaceArt place={world} width={88 * scale} />
        </News>
      ))}
      <Card
        testID="celebration-grit"
        style={{ gap: space.xs * scale, paddingVertical: space.md * scale }}
      >
        <GritMeter from={reward.gritBefore} points={reward.gritAfter} />
        {reward.gritReasons.map((reason) => (
          <Row key={reason}>
            <Text style={arrange.fill}>{t(`grit.reasons.${reason}`)}</Text>
            <Text variant="label" color={tones.main.ink}>
              {t('grit.gain', { points: GRIT_POINTS[reason] })}
            </Text>
          </Row>
        ))}
      </Card>
      {level > gritLevel(reward.gritBefore) && (
        <News tone={tones.main} words={t('celebration.gritLevel', { level })}>
          <Picture id="sunflower" size={32 * scale} />
        </News>
      )}
      {reward.trickierPages && (
        <News tone={tone} words={t('celebration.trickier')}>
          <Icon name="trending-up" size={28 * scale} color={tone.ink} />
        </News>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  news: { justifyContent: 'center', paddingVertical: space.sm },
});
