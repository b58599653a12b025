import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { useAfter } from '@/hooks/useTimers';

import { Column } from './Screen';

const DOUBLE_TAP_TIME = 400;

/** Takes no touch at first: the tap that brought it here may be half of a double tap. */
export function Settling({ style, ...rest }: ViewProps): ReactElement {
  const [settled, setSettled] = useState(false);
  useAfter(DOUBLE_TAP_TIME, () => setSettled(true));
  return <View style={[style, !settled && styles.deaf]} {...rest} />;
}

interface Props {
  /** One button above the other, on a phone. */
  stacked?: boolean;
  children: ReactNode;
}

/** The buttons pinned to the foot of a screen. */
export function Footer({ stacked = false, children }: Props): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Settling style={{ paddingTop: space.sm, paddingBottom: isTablet ? space.xl : space.md }}>
      <Column style={(isTablet || !stacked) && styles.row}>{children}</Column>
    </Settling>
  );
}

const styles = StyleSheet.create({
  deaf: { pointerEvents: 'none' },
  row: { flexDirection: 'row' },
});
