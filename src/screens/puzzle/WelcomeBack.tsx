import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Arrive } from '@/components/Arrive';
import { Picture } from '@/components/art/Picture';
import { Card } from '@/components/Card';
import { arrange } from '@/components/Row';
import { Text } from '@/components/Text';
import { tones } from '@/config/colors';
import { radius, space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { useAfter } from '@/hooks/useTimers';
import { SECOND } from '@/lib/time';

/** The grit for coming back, shown over the title for a moment. */
export function WelcomeBack({ points }: { points: number }): ReactElement | null {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const [shown, setShown] = useState(true);
  useAfter(3 * SECOND, () => setShown(false));
  if (!shown) return null;

  return (
    <View style={[StyleSheet.absoluteFill, arrange.centre, styles.over]}>
      <Card testID="puzzle-welcome-back" style={[arrange.row, styles.pill]}>
        <Picture id="seedling" size={22 * scale} />
        <Text variant="label">{t('grit.reasons.returned_to_page')}</Text>
        <Arrive delay={200}>
          <Text variant="heading" color={tones.main.ink}>
            {t('grit.gain', { points })}
          </Text>
        </Arrive>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  over: { pointerEvents: 'none' },
  pill: {
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.xxl,
    borderRadius: radius.round,
  },
});
