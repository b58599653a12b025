import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fill, line } from '@/components/art/farm/drawing';
import { Illustration } from '@/components/art/farm/Illustration';

const OUTLINE =
  'M13 22L13 6C13 1 20 1 20 6L20 15C21 12 26 13 26 17C28 14 32 16 32 19C34 17 37 19 37 22' +
  'L37 28Q37 38 27 38L23 38Q17 38 14 34L5 24C3 20 7 17 10 20Z';
const LAYERS = [fill('white', OUTLINE), line('charcoal', 2, OUTLINE)];

/** The hand in a How to play example. It points at its own top left corner. */
export function Hand({ size }: { size: number }): ReactElement {
  return (
    <View style={styles.leaning}>
      <Illustration layers={LAYERS} width={size} height={size} viewBox="0 0 40 40" />
    </View>
  );
}

const styles = StyleSheet.create({
  leaning: { transform: [{ rotate: '-25deg' }] },
});
