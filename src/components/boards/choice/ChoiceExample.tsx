import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { chooseCard } from '@/puzzles/choice';
import { applyMove } from '@/puzzles/contract';

import type { ExampleProps } from '../contract';
import { Hand } from '../Hand';
import { ChoiceBoard, type Choices } from './ChoiceBoard';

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
              <Hand size={width * 0.13} />
            </View>
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  hand: { position: 'absolute', right: -8, bottom: -12 },
});
