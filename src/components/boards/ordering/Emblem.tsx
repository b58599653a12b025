import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { arrange, Row } from '@/components/Row';
import { Glyph } from '@/components/Text';
import { colors } from '@/config/colors';

import type { EmblemProps } from '../contract';

const IN_LINE = ['duck', 'pig'] as const;

/** Two animals on numbered steps. */
export function Emblem({ size, tone }: EmblemProps): ReactElement {
  const width = size * 0.48;
  return (
    <Row style={{ width: size, height: size, gap: size * 0.04, alignItems: 'flex-end' }}>
      {IN_LINE.map((animal, place) => (
        <View key={animal}>
          <Picture id={animal} size={width} />
          <View
            style={[
              arrange.centre,
              {
                height: width * (1 - place * 0.2),
                borderRadius: width / 4,
                backgroundColor: tone.ink,
              },
            ]}
          >
            <Glyph size={width * 0.6} color={colors.onInk}>
              {place + 1}
            </Glyph>
          </View>
        </View>
      ))}
    </Row>
  );
}
