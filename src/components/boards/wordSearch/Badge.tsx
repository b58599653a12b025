import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Arrive } from '@/components/Arrive';
import { Icon, type IconName } from '@/components/Icon';
import { arrange } from '@/components/Row';
import { colors, type Tone } from '@/config/colors';
import { radius, space } from '@/config/spacing';

interface Props {
  icon: IconName;
  size: number;
  tone: Tone;
}

/** A small sign that pops onto the corner of its parent. */
export function Badge({ icon, size, tone }: Props): ReactElement {
  const look = { width: size, height: size, backgroundColor: tone.ink };
  return (
    <Arrive style={[arrange.centre, styles.badge, look]}>
      <Icon name={icon} size={size * 0.7} color={colors.onInk} />
    </Arrive>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -space.sm,
    right: -space.sm + 2,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
