import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { arrange, Row } from '@/components/Row';
import { Glyph } from '@/components/Text';

import { EmblemTile } from '../blanks/EmblemTile';
import type { EmblemProps } from '../contract';

export function Emblem({ size, tone }: EmblemProps): ReactElement {
  const sign = { size: size * 0.4, weight: 'bold', color: tone.ink } as const;
  return (
    <View aria-hidden style={[arrange.centre, { width: size, height: size }]}>
      <Row style={{ gap: 0 }}>
        <Picture id="corn" size={size * 0.44} />
        <Glyph {...sign}>+</Glyph>
        <Picture id="corn" size={size * 0.44} />
      </Row>
      <Row style={{ gap: size * 0.08 }}>
        <Glyph {...sign}>=</Glyph>
        <EmblemTile face="?" size={size * 0.46} tone={tone} />
      </Row>
    </View>
  );
}
