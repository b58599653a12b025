import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { arrange } from '@/components/Row';
import type { Token } from '@/puzzles/equationFill/lines';

import { Blank, PEN } from '../blanks/Blank';
import { ExampleKeys } from '../blanks/ExampleKeys';
import type { ExampleProps } from '../contract';
import { Equation } from './Equation';

const TYPED = 3;
const TOKENS: Token[] = [2, '+', { part: 'example', right: TYPED }, '=', 5];

export function Example({ width, tone }: ExampleProps): ReactElement {
  const fontSize = width * 0.12;
  return (
    <View style={[arrange.centre, { width, gap: fontSize * 0.15 }]}>
      <Equation
        tokens={TOKENS}
        fontSize={fontSize}
        tone={tone}
        drawGap={({ part, right }) => (
          <Blank
            selected
            part={part}
            label=""
            entry={right}
            width={fontSize * 2}
            height={fontSize * 1.75}
            fontSize={fontSize}
          />
        )}
      />
      <Icon name="arrow-up" size={fontSize * 0.85} color={PEN.ink} />
      <ExampleKeys digits={[1, 2, 3, 4, 5]} pressed={TYPED} size={width * 0.155} />
    </View>
  );
}
