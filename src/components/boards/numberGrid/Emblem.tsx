import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmblemTile } from '../blanks/EmblemTile';
import type { EmblemProps } from '../contract';

export function Emblem({ size, tone }: EmblemProps): ReactElement {
  return (
    <View aria-hidden style={[styles.grid, { width: size, height: size }]}>
      {['2', '5', '4', '?'].map((face) => (
        <EmblemTile key={face} face={face} size={size * 0.46} tone={tone} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'space-between',
  },
});
