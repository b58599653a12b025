import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Text as NativeText, type TextProps } from 'react-native';

import { colors } from '@/config/colors';
import { fonts, MAX_TEXT_GROWTH, textVariants, type TextVariant } from '@/config/fonts';
import { useLayout } from '@/hooks/useLayout';

import { textSize } from './textSize';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  centred?: boolean;
}

/** Words to read. They grow on a tablet and with the system's text size. */
export function Text({
  variant = 'body',
  color = colors.text,
  centred = false,
  style,
  ...rest
}: Props): ReactElement {
  const { scale } = useLayout();
  const { font, size, line } = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_GROWTH}
      style={[
        {
          color,
          fontFamily: font,
          fontSize: textSize(size * scale),
          lineHeight: textSize(line * scale),
        },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}

/** Words that a screen reader says as they appear: by their role in a browser, by call on a phone. */
export function AnnouncedText(props: Props & { children: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(props.children), [props.children]);
  return <Text role="status" {...props} />;
}

interface GlyphProps extends TextProps {
  size: number;
  color?: string;
  weight?: keyof typeof fonts;
}

/** A number, letter or word that is a piece of a board, so the board alone sets its size. */
export function Glyph({
  size,
  color = colors.text,
  weight = 'semiBold',
  style,
  ...rest
}: GlyphProps): ReactElement {
  return (
    <NativeText
      allowFontScaling={false}
      selectable={false}
      style={[
        {
          color,
          fontFamily: fonts[weight],
          fontSize: size,
          lineHeight: Math.round(size * 1.25),
          textAlign: 'center',
        },
        style,
      ]}
      {...rest}
    />
  );
}
