import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, tones, type Tone } from '@/config/colors';
import { COLUMN_WIDTH } from '@/config/layout';
import { space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';

import { Measured, type Frame } from './Measured';

/** Keeps its children clear of notches and system bars. */
export function SafeArea({ style, ...rest }: ViewProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return <View style={[styles.fill, clear, style]} {...rest} />;
}

interface ScreenProps {
  testID: string;
  tone?: Tone;
  /** Drawn behind everything, from edge to edge. */
  backdrop?: (frame: Frame) => ReactNode;
  children: ReactNode;
}

export function Screen({
  testID,
  tone = tones.main,
  backdrop,
  children,
}: ScreenProps): ReactElement {
  return (
    <KeyboardAvoidingView testID={testID} behavior="padding" style={styles.screen}>
      <LinearGradient
        colors={[tone.tint, colors.page]}
        locations={[0, 0.7]}
        style={StyleSheet.absoluteFill}
      >
        {backdrop && <Measured>{backdrop}</Measured>}
      </LinearGradient>
      <SafeArea>{children}</SafeArea>
    </KeyboardAvoidingView>
  );
}

/** A centred column that is never too wide to read. */
export function Column({ style, ...rest }: ViewProps): ReactElement {
  const { scale } = useLayout();
  const size = { maxWidth: COLUMN_WIDTH * scale, gap: space.md * scale };
  return <View style={[styles.column, size, style]} {...rest} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.md },
});
