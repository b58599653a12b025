import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Arrive } from '@/components/Arrive';
import { Icon } from '@/components/Icon';
import type { Frame } from '@/components/Measured';
import { arrange } from '@/components/Row';
import { colors } from '@/config/colors';
import { softShadow } from '@/config/layout';
import { radius } from '@/config/spacing';

import { Cell, type CellProps } from '../Cell';
import { sideOf } from './layout';

interface Props extends Omit<CellProps, 'style'> {
  frame: Frame;
}

/** The chosen card wears a paw print, which shows under any ring. A tick would read as "right". */
export function ChoiceCard({ frame, children, ...cell }: Props): ReactElement {
  const side = sideOf(frame);
  const badge = Math.round(14 + side * 0.11);
  const corner = Math.min(radius.xl, side * 0.17);
  return (
    <View>
      <Cell {...cell} style={[frame, softShadow, { borderRadius: corner }]}>
        {children}
      </Cell>
      {cell.selectedTone && (
        <Arrive
          style={[
            styles.badge,
            arrange.centre,
            { width: badge, height: badge, backgroundColor: cell.selectedTone.ink },
          ]}
        >
          <Icon name="paw" size={badge * 0.6} color={colors.onInk} />
        </Arrive>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
