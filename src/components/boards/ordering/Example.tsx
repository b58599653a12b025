import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { arrange } from '@/components/Row';
import { radius } from '@/config/spacing';
import { at } from '@/lib/lists';

import type { ExampleProps } from '../contract';
import { placedAt, rowOfRects } from '../tiles/rects';
import { CarryUp, StillTile } from '../tiles/Still';
import { spotStyles } from '../tiles/Tile';
import { PictureClue } from './PictureClue';

/** A clue says that Pig is first, and a hand carries Pig to the flag. */
export function Example({ width, tone }: ExampleProps): ReactElement {
  const side = width * 0.155;
  const centre = { x: width / 2, y: side * 1.75 };
  const row = rowOfRects(4, { width: side * 1.1, height: side }, side * 0.12, centre);
  const front = at(row, 1);
  const carried = { ...front, y: front.y + side * 1.85 };
  const tiles = [
    { animal: 'pig', rect: carried },
    { animal: 'duck', rect: at(row, 2) },
    { animal: 'sheep', rect: at(row, 3) },
  ] as const;
  return (
    <View style={{ width, height: (width * 2) / 3 }}>
      <View
        style={[
          arrange.centre,
          { height: side * 1.08, borderRadius: radius.sm, backgroundColor: tone.tint },
        ]}
      >
        <PictureClue clue={{ kind: 'first', animals: ['pig'] }} size={side * 0.85} tone={tone} />
      </View>
      <View style={placedAt(at(row, 0))}>
        <Picture id="flag" size={side} />
      </View>
      <View style={[placedAt(front), spotStyles.slot]} />
      {tiles.map(({ animal, rect }) => (
        <StillTile key={animal} rect={rect} tone={tone}>
          <Picture id={animal} size={side * 0.85} />
        </StillTile>
      ))}
      <CarryUp tile={carried} tone={tone} />
    </View>
  );
}
