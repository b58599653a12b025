import type { ReactElement } from 'react';
import { View } from 'react-native';

import { arrange } from '@/components/Row';
import { Glyph } from '@/components/Text';
import { colors } from '@/config/colors';
import { palette } from '@/config/palette';

import type { EmblemProps } from '../contract';

/** A kernel of corn with a number on it. The one that asks a question is dark. */
export function EmblemTile({ face, size, tone }: EmblemProps & { face: string }): ReactElement {
  const asks = face === '?';
  const backgroundColor = asks ? tone.ink : palette.yellow;
  return (
    <View
      style={[
        arrange.centre,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Glyph size={size * 0.68} weight="bold" color={asks ? colors.onInk : colors.text}>
        {face}
      </Glyph>
    </View>
  );
}
