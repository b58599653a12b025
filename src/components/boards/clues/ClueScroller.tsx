import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { arrange } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { colors, tones, type Tone } from '@/config/colors';
import { target } from '@/config/layout';
import { radius, space } from '@/config/spacing';
import { sum } from '@/lib/lists';

interface Props {
  /** The indexes of the clues that a hint lights up, in order. */
  lit: number[];
  tone: Tone;
  children: ReactElement[];
}

/** A clue with no more than this out of sight can still be read. */
const SLIVER = 6;

/** A card of clues. When they do not all fit, it scrolls and an arrow says so. */
export function ClueScroller({ lit, tone, children }: Props): ReactElement {
  const { t } = useTranslation();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const [heights, setHeights] = useState(() => children.map(() => 0));
  const [room, setRoom] = useState(Infinity);
  const [offset, setOffset] = useState(0);

  const topOf = (index: number): number => sum(heights.slice(0, index));
  const overflow = sum(heights) - room;
  const moreBelow = offset < overflow - SLIVER;
  const litOutOfSight = lit.some(
    (index) => topOf(index) < offset - SLIVER || topOf(index + 1) > offset + room + SLIVER,
  );

  const litTop = lit[0] === undefined ? undefined : Math.min(topOf(lit[0]), overflow);
  useEffect(() => {
    if (litTop !== undefined) scroller.current?.scrollTo({ y: Math.max(0, litTop), animated });
  }, [litTop, animated]);

  function measure(index: number, event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    setHeights((known) => known.map((old, other) => (other === index ? height : old)));
  }

  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scroller}
        persistentScrollbar
        alwaysBounceVertical={false}
        scrollEventThrottle={50}
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.y)}
        onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
        style={styles.scroller}
      >
        {children.map((child, index) => (
          <View key={index} onLayout={(event) => measure(index, event)}>
            {child}
          </View>
        ))}
      </ScrollView>
      {overflow > SLIVER && (
        <Touchable
          testID="board-more-clues"
          label={t('grid_deduction.clueList.more')}
          onPress={() =>
            scroller.current?.scrollTo({
              y: moreBelow ? Math.min(overflow, offset + room - target.button) : 0,
              animated,
            })
          }
          style={[styles.more, moreBelow ? styles.below : styles.above]}
        >
          <View
            style={[
              arrange.centre,
              styles.arrow,
              { backgroundColor: (litOutOfSight ? tones.hint : tone).ink },
            ]}
          >
            <Icon name={moreBelow ? 'arrow-down' : 'arrow-up'} size={22} color={colors.onInk} />
          </View>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0, borderRadius: radius.md },
  scroller: { flexGrow: 0, borderRadius: radius.md },
  more: {
    position: 'absolute',
    right: -space.sm,
    width: target.button,
    height: target.button,
    alignItems: 'flex-end',
  },
  // The arrow sits on the side that is cut off, so whatever it covers can be scrolled clear.
  below: { bottom: -space.xs, justifyContent: 'flex-end' },
  above: { top: -space.xs },
  arrow: { width: 32, height: 32, borderRadius: radius.round },
});
