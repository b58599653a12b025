import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, tones } from '@/config/colors';
import { fonts, MAX_TEXT_GROWTH } from '@/config/fonts';
import { radius, space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { MAX_NAME_LENGTH, type NameProblem } from '@/rules/names';

import { Text } from './Text';
import { textSize } from './textSize';

interface Props extends TextInputProps {
  label: string;
  problem: NameProblem | undefined;
}

/** Has no maxLength: that counts code units, and would cut a name short without a word. */
export function NameField({ label, problem, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  return (
    <View style={styles.field}>
      {/* The problem takes the label's place above the field, where no keyboard can hide it. */}
      <Text
        key={problem}
        role={problem && 'alert'}
        variant="label"
        color={problem ? tones.lookAgain.ink : colors.softText}
      >
        {problem ? t(`names.${problem}`, { max: MAX_NAME_LENGTH }) : label}
      </Text>
      <TextInput
        aria-label={label}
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
