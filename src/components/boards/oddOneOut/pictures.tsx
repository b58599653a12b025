import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { oval, stamp, type Spot } from '@/components/art/farm/shapes';
import { Picture } from '@/components/art/Picture';
import { palette } from '@/config/palette';
import type { PictureId } from '@/content/pictures';
import { at } from '@/lib/lists';

import { ChoiceExample } from '../choice';
import type { EmblemProps, ExampleProps } from '../contract';

const CARDS: readonly PictureId[] = ['apple', 'lemon', 'strawberry', 'tractor'];

export function Example(props: ExampleProps): ReactElement {
  return (
    <ChoiceExample
      {...props}
      count={CARDS.length}
      right={CARDS.indexOf('tractor')}
      drawCard={(index, size) => <Picture id={at(CARDS, index)} size={size * 0.9} />}
    />
  );
}

const FISH = 'M-21 0C-14 -17 4 -16 11 -4L21 -12Q18 0 21 12L11 4C4 16 -14 17 -21 0Z';
const SHOAL: Spot[] = [
  [25, 27],
  [75, 27],
  [25, 73],
];

/** Three fish and a duck. */
export function Emblem({ size, tone }: EmblemProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={stamp(FISH, ...SHOAL)} fill={tone.ink} />
      <Path d={stamp(oval(-11, -2, 2.6), ...SHOAL)} fill={palette.white} />
      <Path d={oval(57, 64, 7, 3.5)} fill={palette.orangeShade} />
      <Path
        d={`${oval(68, 61, 11)}M58 78Q60 68 76 72Q88 75 96 66C100 98 54 98 58 78Z`}
        fill={palette.yellowShade}
      />
      <Path d={oval(65, 59, 2.2)} fill={palette.charcoal} />
    </Svg>
  );
}
