import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones } from '@/config/colors';
import { radius, space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';

import { Icon } from './Icon';
import { arrange } from './Row';
import { Touchable, type TouchableProps } from './Touchable';

/** One of a set to choose from. The chosen one has a ring and a tick. */
export function Option({
  chosen,
  style,
  children,
  ...rest
}: TouchableProps & { chosen: boolean }): ReactElement {
  const { scale } = useLayout();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[
        arrange.row,
        styles.option,
        { minHeight: 52 * scale },
        chosen && styles.chosen,
        style,
      ]}
      {...rest}
    >
      {children}
      {chosen && (
        <View style={styles.tick}>
          <Icon name="checkmark-sharp" size={14 * scale} color={colors.onInk} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 3,
    borderColor: colors.page,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  chosen: { borderColor: tones.main.ink, backgroundColor: tones.main.tint },
  tick: {
    position: 'absolute',
    top: -space.sm,
    right: -space.sm,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: tones.main.ink,
  },
});
