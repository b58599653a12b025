import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Arrive } from '@/components/Arrive';
import { arrange } from '@/components/Row';
import { colors, tones } from '@/config/colors';
import { radius } from '@/config/spacing';
import { range } from '@/lib/lists';
import type { Dots } from '@/puzzles/blanks';

import { Stroke } from './Stroke';

/** How many dots wide the longest line of them is, with its spaces. */
export const DOTS_WIDTH = 13;

/** A sum to count with a finger. The hint's words say the same to a screen reader. */
export function CountingDots({
  start,
  rest,
  restAre,
  size,
}: Dots & { size: number }): ReactElement {
  const dot = { width: size, height: size, borderWidth: size * 0.11 };
  return (
    <Arrive aria-hidden style={[arrange.row, { gap: size * 0.22 }]}>
      {range(start + rest).map((index) => {
        const isRest = index >= start;
        return (
          <View
            key={index}
            style={[
              arrange.centre,
              styles.dot,
              dot,
              isRest && styles[restAre],
              index === start && { marginLeft: size * 0.4 },
            ]}
          >
            {isRest && restAre === 'taken' && <Stroke length={size * 1.35} />}
          </View>
        );
      })}
    </Arrive>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.round, borderColor: tones.hint.ink, backgroundColor: tones.hint.ink },
  added: { borderColor: colors.starEdge, backgroundColor: colors.star },
  missing: { backgroundColor: colors.card },
  taken: { borderColor: colors.emptyStar, backgroundColor: colors.emptyStar },
});
