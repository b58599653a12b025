import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/Touchable';

import { withLastMove } from './lastMove';

export interface SpotProps {
  move: number;
  isLegal: boolean;
  isLast: boolean;
  onMove: (move: number) => void;
}

type Props = SpotProps & Pick<TouchableProps, 'label' | 'style' | 'children'>;

/** The place to tap for one move. */
export function MoveSpot({
  move,
  isLegal,
  isLast,
  onMove,
  label,
  style,
  children,
}: Props): ReactElement {
  return (
    <Touchable
      testID={`game-move-${move}`}
      label={withLastMove(label, isLast)}
      disabled={!isLegal}
      onPress={() => onMove(move)}
      style={[styles.spot, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spot: { alignItems: 'center', justifyContent: 'center' },
});
