import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { at } from '@/lib/lists';

import type { ExampleProps } from '../contract';
import { placedAt, rowOfRects } from '../tiles/rects';
import { CarryUp, StillTile } from '../tiles/Still';
import { spotStyles } from '../tiles/Tile';
import { Letter } from './Letter';

/** A word with its last letter on the way to its box. */
export function Example({ width, tone }: ExampleProps): ReactElement {
  const { t } = useTranslation();
  const word = t('scramble.example.word');
  const side = width * 0.18;
  const centre = { x: width * 0.63, y: side * 0.9 };
  const slots = rowOfRects(word.length, { width: side, height: side }, side / 8, centre);
  const gap = at(slots, word.length - 1);
  const loose = { ...gap, y: gap.y + side * 1.5 };
  return (
    <View style={{ width, height: side * 3.1 }}>
      <Picture id="cat" size={width * 0.32} />
      <View style={[placedAt(gap), spotStyles.slot]} />
      {[...slots.slice(0, -1), loose].map((rect, index) => (
        <StillTile key={index} rect={rect} tone={tone} tilt={rect === loose ? -5 : 0}>
          <Letter letter={at(word, index)} tile={rect} />
        </StillTile>
      ))}
      <CarryUp tile={loose} tone={tone} />
    </View>
  );
}
