import { use, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, tones } from '@/config/colors';
import { fonts, MAX_TEXT_GROWTH } from '@/config/fonts';
import { radius, space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { MAX_NAME_LENGTH, type NameProblem } from '@/rules/names';

import { TypingIn } from './ScrollingColumn';
import { AnnouncedText, Text } from './Text';
import { textSize } from './textSize';

interface Props extends TextInputProps {
  label: string;
  problem: NameProblem | undefined;
}

/** Has no maxLength: that counts code units, and would cut a name short without a word. */
export function NameField({ label, problem, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const noteTyping = use(TypingIn);
  const field = useRef<View>(null);
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (problem) input.current?.focus();
  }, [problem]);

  return (
    <View ref={field} collapsable={false} style={styles.field}>
      {/* The problem takes the label's place above the field, where no keyboard can hide it. */}
      {problem ? (
        <AnnouncedText role="alert" variant="label" color={tones.lookAgain.ink}>
          {t(`names.${problem}`, { max: MAX_NAME_LENGTH })}
        </AnnouncedText>
      ) : (
        <Text variant="label" color={colors.softText}>
          {label}
        </Text>
      )}
      <TextInput
        ref={input}
        aria-label={label}
        onFocus={() => noteTyping(field.current)}
        onBlur={() => noteTyping(null)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_TEXT_GROWTH}
        style={[
          styles.input,
          { minHeight: 52 * scale, fontSize: textSize(20 * scale) },
          problem && styles.lookAgain,
        ]}
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    paddingHorizontal: space.lg,
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: tones.main.ink,
    borderRadius: radius.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
  },
  lookAgain: { borderStyle: 'dashed', borderColor: tones.lookAgain.ink },
});
