import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, tones, type Tone } from '@/config/colors';
import { softShadow, target } from '@/config/layout';
import { radius, space } from '@/config/spacing';
import type { PictureId } from '@/content/pictures';
import { useLayout } from '@/hooks/useLayout';

import { Picture } from './art/Picture';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const HEIGHT = 54;

interface IconButtonProps extends TouchableProps {
  icon: IconName;
}

/** A button shows an icon or a picture, for the child who cannot read its label yet. */
type ButtonProps = TouchableProps & { variant?: 'filled' | 'outline'; tone?: Tone } & (
    { icon: IconName; picture?: never } | { picture: PictureId; icon?: never }
  );

export function Button({
  label,
  icon,
  picture,
  variant = 'filled',
  tone = tones.main,
  style,
  children,
  ...rest
}: ButtonProps): ReactElement {
  const { scale, textScale } = useLayout();
  // A picture gives way to larger text.
  const pictureSize = 38 * scale * Math.min(1, scale / textScale);
  const filled = variant === 'filled';
  const ink = filled ? colors.onInk : tone.ink;
  return (
    <Touchable
      label={label}
      style={[
        styles.button,
        {
          minHeight: HEIGHT * scale,
          borderRadius: radius.lg * scale,
          borderColor: tone.ink,
          backgroundColor: filled ? tone.ink : colors.card,
        },
        rest.disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {picture ? (
        <Picture id={picture} size={pictureSize} />
      ) : (
        <Icon name={icon} size={22 * scale} color={ink} />
      )}
      <Text
        variant={picture ? 'label' : 'heading'}
        color={ink}
        centred={!picture}
        style={styles.label}
      >
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

export function IconButton({ icon, style, ...rest }: IconButtonProps): ReactElement {
  const size = target.button * useLayout().scale;
  return (
    <Touchable
      style={[styles.round, { width: size, height: size }, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <Icon name={icon} size={size / 2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    // Buttons in a row share it equally, and in a column each takes its full width.
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 2,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
    ...softShadow,
  },
});
