import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/config/spacing';

import { Column } from './Screen';

/** A field says when it is being typed in, so that it stays in view as the keyboard rises. */
export const TypingIn = createContext<(field: View | null) => void>(() => {});

interface Props {
  /** Where the content sits when it is shorter than the screen. */
  align?: 'flex-start' | 'center';
  /** Goes above the column, across the whole screen. */
  above?: ReactNode;
  children: ReactNode;
}

export function ScrollingColumn({ align = 'flex-start', above, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const field = useRef<View>(null);
  const noteField = useCallback((view: View | null) => void (field.current = view), []);

  function revealField(): void {
    if (!content.current) return;
    field.current?.measureLayout(content.current, (_, top) =>
      scroller.current?.scrollTo({ y: top - space.md }),
    );
  }

  return (
    <ScrollView
      ref={scroller}
      // So that a keyboard can scroll a column that holds only text.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      onLayout={revealField}
    >
      <View ref={content} collapsable={false} style={[styles.content, { justifyContent: align }]}>
        {above}
        <TypingIn value={noteField}>
          <Column>{children}</Column>
        </TypingIn>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, paddingVertical: space.md },
});
