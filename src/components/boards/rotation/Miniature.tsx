import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { at } from '@/lib/lists';

import { ChoiceExample } from '../choice';
import type { EmblemProps, ExampleProps } from '../contract';
import { Piece } from './Piece';
import { Wheel } from './Wheel';

const MODEL = ['#.', '#.', '##'];
const OPTIONS = [
  ['##', '##'],
  ['.#.', '###'],
  ['###', '#..'],
];

/** The wheel tips over a little at a time, and ends above the card that it matches. */
export function Example({ width, tone }: ExampleProps): ReactElement {
  const wheelAt = (degrees: number): ReactElement => (
    <View style={{ transform: [{ rotate: `${degrees}deg` }] }}>
      <Wheel shape={MODEL} colour="red" size={width * 0.28} />
    </View>
  );
  const arrow = <Icon name="caret-forward" size={width * 0.065} color={tone.ink} />;
  return (
    <ChoiceExample
      width={width}
      tone={tone}
      count={OPTIONS.length}
      right={2}
      drawCard={(index, size) => (
        <Piece shape={at(OPTIONS, index)} colour="red" unit={size / 3.6} />
      )}
      prompt={{
        aspect: 3.3,
        cardsTall: 1,
        draw: () => (
          <Row style={{ gap: 0 }}>
            {wheelAt(0)}
            {arrow}
            {wheelAt(45)}
            {arrow}
            {wheelAt(90)}
          </Row>
        ),
      }}
    />
  );
}

export function Emblem({ size }: EmblemProps): ReactElement {
  return (
    <View style={{ transform: [{ rotate: '20deg' }] }}>
      <Wheel shape={MODEL} colour="red" size={size} />
    </View>
  );
}
