import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { arrange } from '@/components/Row';
import { Glyph } from '@/components/Text';
import { colors, tones } from '@/config/colors';
import { radius } from '@/config/spacing';

/** Tells a child who cannot read the hint that two lit cards match, and are not the ones to tap. */
export function AlikeBadge({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.badge, arrange.centre, { width: size, height: size }]}>
      <Glyph size={size * 0.8} color={colors.onInk}>
        =
      </Glyph>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    left: -5,
    borderRadius: radius.round,
    backgroundColor: tones.hint.ink,
  },
});
