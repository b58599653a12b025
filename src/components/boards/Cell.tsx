import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { colors, tones, type Tone } from '@/config/colors';
import { radius } from '@/config/spacing';
import { say } from '@/i18n';
import type { Part } from '@/puzzles/contract';

export type Emphasis = 'mistake' | 'hint' | undefined;

/** A mark stays until its part changes, so it shows over a hint. */
export function emphasisOf(
  part: Part,
  { marks, focus }: { marks: readonly Part[]; focus: readonly Part[] },
): Emphasis {
  if (marks.includes(part)) return 'mistake';
  return focus.includes(part) ? 'hint' : undefined;
}

/** Says to a screen reader what the ring says to the eye. */
export function spokenLabel(label: string, emphasis: Emphasis): string {
  if (!emphasis) return label;
  return say({
    key: emphasis === 'mistake' ? 'common.lookAgain' : 'common.hinted',
    values: { label },
  });
}

export interface CellProps {
  /** What a screen reader says. */
  label: string;
  emphasis?: Emphasis;
  /** Set while the cell is the chosen or the held one. */
  selectedTone?: Tone;
  /** Without it the cell is only looked at. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

/** A card, slot or square of any board, so that chosen, hinted and mistaken look the same on all. */
export function Cell({
  label,
  emphasis,
  selectedTone,
  onPress,
  style,
  ...rest
}: CellProps): ReactElement {
  const look = [
    styles.cell,
    style,
    selectedTone && {
      borderWidth: 3,
      borderColor: selectedTone.ink,
      backgroundColor: selectedTone.tint,
    },
    emphasis && emphasisStyles[emphasis],
  ];
  const named = selectedTone ? say({ key: 'common.chosen', values: { label } }) : label;
  const spoken = spokenLabel(named, emphasis);
  return onPress ? (
    <Touchable label={spoken} onPress={onPress} style={look} {...rest} />
  ) : (
    <View accessible role="img" aria-label={spoken} style={look} {...rest} />
  );
}

export const emphasisStyles = StyleSheet.create({
  hint: { borderWidth: 3, borderColor: tones.hint.ink, backgroundColor: tones.hint.tint },
  mistake: {
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: tones.lookAgain.ink,
    backgroundColor: tones.lookAgain.tint,
  },
});

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'solid',
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
});
