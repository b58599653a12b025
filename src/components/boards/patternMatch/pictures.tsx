import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { dots, stamp } from '@/components/art/farm/shapes';
import { Picture } from '@/components/art/Picture';
import { palette } from '@/config/palette';
import { at } from '@/lib/lists';
import type { RepeatRound } from '@/puzzles/patternMatch/round';
import { rightOption } from '@/puzzles/patternMatch/solve';

import { ChoiceExample } from '../choice';
import type { EmblemProps, ExampleProps } from '../contract';
import { HEART } from '../figures/ladybird';
import { patternPrompt } from './Board';

const ROUND: RepeatRound = {
  shows: 'repeat',
  slots: ['apple', 'banana', 'apple', 'banana', null],
  options: ['banana', 'grapes', 'apple'],
  period: 2,
};

export function Example({ width, tone }: ExampleProps): ReactElement {
  const right = rightOption(ROUND);
  return (
    <ChoiceExample
      width={width}
      tone={tone}
      count={ROUND.options.length}
      right={right}
      prompt={patternPrompt({ round: ROUND, focus: [], tone }, right)}
      drawCard={(index, size) => <Picture id={at(ROUND.options, index)} size={size} />}
    />
  );
}

/** Hearts and spots by turns, with the last place empty. */
export function Emblem({ size, tone }: EmblemProps): ReactElement {
  const hearts = stamp(HEART, [18, 18, 2.3], [82, 18, 2.3], [50, 50, 2.3], [18, 82, 2.3]);
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={hearts} fill={tone.ink} />
      <Path d={dots(11, [50, 18], [18, 50], [82, 50], [50, 82])} fill={palette.yellowShade} />
      <Path d={dots(12, [82, 82])} fill={palette.white} stroke={tone.ink} strokeWidth={3.5} />
    </Svg>
  );
}
