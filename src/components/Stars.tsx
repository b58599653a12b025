import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/config/colors';
import type { TextVariant } from '@/config/fonts';
import { space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { range } from '@/lib/lists';
import { MAX_STARS } from '@/rules/stars';

import { Text } from './Text';

const BOX = 24;
const OUTLINE = 'l3 6.1 6.7 1-4.8 4.7 1.1 6.7-6-3.2-6 3.2 1.1-6.7-4.8-4.7 6.7-1z';

function starsPath(places: number[]): string {
  return places.map((place) => `M${(place + 0.5) * BOX} 2.6${OUTLINE}`).join('');
}

interface StarsProps {
  size: number;
  earned: number;
  outOf?: number;
}

/** A row of stars. One not earned is hollow, so colour is not the only cue. */
export function Stars({ size, earned, outOf = MAX_STARS }: StarsProps): ReactElement {
  const places = range(outOf);
  const edge = { strokeWidth: 1.8, strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden width={size * outOf} height={size} viewBox={`0 0 ${BOX * outOf} ${BOX}`}>
      {earned < outOf && (
        <Path
          d={starsPath(places.slice(earned))}
          fill={colors.card}
          stroke={colors.emptyStar}
          {...edge}
        />
      )}
      {earned > 0 && (
        <Path
          d={starsPath(places.slice(0, earned))}
          fill={colors.star}
          stroke={colors.star}
          {...edge}
        />
      )}
    </Svg>
  );
}

interface CountProps {
  variant?: TextVariant;
  testID?: string;
  children: string | number;
}

export function StarCount({ variant = 'body', testID, children }: CountProps): ReactElement {
  const { scale } = useLayout();
  return (
    <View style={styles.count}>
      <Stars size={(variant === 'body' ? 18 : 24) * scale} earned={1} outOf={1} />
      <Text testID={testID} variant={variant}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
