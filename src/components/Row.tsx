import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/config/spacing';

/** Things side by side, centred on one line. */
export function Row({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[arrange.row, style]} {...rest} />;
}

export const arrange = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
