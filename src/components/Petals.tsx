import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colors } from '@/config/colors';
import { palette } from '@/config/palette';
import { useOneShot } from '@/hooks/useOneShot';
import { at, range } from '@/lib/lists';

const COUNT = 22;
const PETAL_COLOURS = [
  colors.star,
  palette.pink,
  palette.water,
  palette.leafLight,
  palette.redLight,
];
/** Spaces the petals like a sunflower's seeds: evenly, with no pattern to see. */
const GOLDEN_ANGLE = 2.39996;

interface PetalProps {
  index: number;
  reach: number;
  progress: SharedValue<number>;
}

function Petal({ index, reach, progress }: PetalProps): ReactElement {
  const angle = index * GOLDEN_ANGLE;
  const distance = reach * Math.sqrt((index + 4) / COUNT);
  const flight = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = 1 - (1 - time) ** 3;
    return {
      opacity: Math.min(1, time * 20, (1 - time) * 8),
      transform: [
        { translateX: Math.cos(angle) * distance * spread },
        { translateY: Math.sin(angle) * distance * spread * 0.7 + reach * 0.5 * time ** 3 },
        { rotate: `${angle + time * 5}rad` },
      ],
    };
  });
  const look = {
    width: reach / 13,
    height: reach / 13,
    backgroundColor: at(PETAL_COLOURS, index % PETAL_COLOURS.length),
  };
  return <Animated.View style={[styles.petal, look, flight]} />;
}

/** One soft burst of petals. */
export function Petals(): ReactElement {
  const { width, height } = useWindowDimensions();
  const progress = useOneShot({ duration: 3000 });
  return (
    <View aria-hidden style={styles.origin}>
      {range(COUNT).map((index) => (
        <Petal key={index} index={index} reach={Math.min(width, height) / 2} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '22%', pointerEvents: 'none' },
  petal: { position: 'absolute', borderTopLeftRadius: 40, borderBottomRightRadius: 40 },
});
