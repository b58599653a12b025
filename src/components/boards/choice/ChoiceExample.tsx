import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fill, line } from '@/components/art/farm/drawing';
import { Illustration } from '@/components/art/farm/Illustration';
import { chooseCard } from '@/puzzles/choice';
import { applyMove } from '@/puzzles/contract';

import type { ExampleProps } from '../contract';
import { ChoiceBoard, type Choices } from './ChoiceBoard';

const HAND =
  'M13 22L13 6C13 1 20 1 20 6L20 15C21 12 26 13 26 17C28 14 32 16 32 19C34 17 37 19 37 22' +
  'L37 28Q37 38 27 38L23 38Q17 38 14 34L5 24C3 20 7 17 10 20Z';

interface Props extends ExampleProps, Omit<Choices, 'labels'> {
  count: number;
  /** The index of the card that the finger taps. */
  right: number;
}

/** A small solved round for the How to play card, with a finger on the right card. */
export function ChoiceExample({
  width,
  tone,
  count,
  right,
  drawCard,
  prompt,
}: Props): ReactElement {
  const hand = width * 0.13;
  return (
    <ChoiceBoard
      readOnly
      answer={applyMove({}, chooseCard(right, {}))}
      marks={[]}
      focus={[]}
      frame={{ width, height: (width * 2) / 3 }}
      tone={tone}
      onMove={() => undefined}
      labels={Array<string>(count).fill('')}
      prompt={prompt}
      drawCard={(index, size) => (
        <>
          {drawCard(index, size)}
          {index === right && (
            <View style={styles.hand}>
              <Illustration
                layers={[fill('white', HAND), line('charcoal', 2, HAND)]}
                width={hand}
                height={hand}
                viewBox="0 0 40 40"
              />
            </View>
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  hand: { position: 'absolute', right: -8, bottom: -12, transform: [{ rotate: '-25deg' }] },
});
