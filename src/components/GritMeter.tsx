import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, tones } from '@/config/colors';
import { space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { useAfter } from '@/hooks/useTimers';
import { gritLevel, gritWithinLevel, POINTS_PER_LEVEL } from '@/rules/grit';

import { Picture } from './art/Picture';
import { Text } from './Text';

const STAGE_TIME = 700;

interface Reading {
  level: number;
  fill: number;
}

function readingOf(points: number): Reading {
  return { level: gritLevel(points), fill: gritWithinLevel(points) };
}

/** Across a level the bar fills, then a new one starts, so it never runs backwards. */
function stageTowards(shown: Reading, goal: Reading): Reading {
  if (shown.level === goal.level) return goal;
  return shown.fill < POINTS_PER_LEVEL
    ? { level: shown.level, fill: POINTS_PER_LEVEL }
    : { level: shown.level + 1, fill: 0 };
}

interface Props {
  points: number;
  /** Grows from here. */
  from?: number;
}

export function GritMeter({ points, from }: Props): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const growing = !useReducedMotion() && from !== undefined;
  const goal = readingOf(points);
  const [stage, setStage] = useState(readingOf(from ?? points));
  const { level, fill } = growing ? stage : goal;
  const arrived = level === goal.level && fill === goal.fill;
  useAfter(arrived ? null : STAGE_TIME, () => setStage(stageTowards(stage, goal)), stage);

  return (
    <View
      accessible
      testID="grit-meter"
      role="progressbar"
      aria-label={t('grit.meter', { level: goal.level })}
      aria-valuemin={0}
      aria-valuemax={POINTS_PER_LEVEL}
      aria-valuenow={goal.fill}
      style={styles.meter}
    >
      <Picture id="seedling" size={24 * scale} />
      <Text variant="label">{t('grit.level', { level })}</Text>
      <Bar
        key={level}
        progress={fill / POINTS_PER_LEVEL}
        animated={growing}
        animationType="timing"
        width={null}
        height={14 * scale}
        borderRadius={7 * scale}
        borderWidth={0}
        color={colors.grit}
        unfilledColor={tones.main.tint}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { flex: 1 },
});
