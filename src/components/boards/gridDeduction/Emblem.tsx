import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { Row } from '@/components/Row';
import { Glyph } from '@/components/Text';

import type { EmblemProps } from '../contract';
import { Mark } from './Mark';

/** The smallest grid there is: one animal, one thing and a tick where they meet. */
export function Emblem({ size, tone }: EmblemProps): ReactElement {
  const side = size * 0.42;
  const gap = size * 0.16;
  const rule = { position: 'absolute', borderRadius: gap, backgroundColor: tone.ink } as const;
  const thickness = size * 0.05;
  const middle = (size - thickness) / 2;
  return (
    <View style={{ width: size, height: size, gap }}>
      <View style={[rule, { top: middle, width: size, height: thickness }]} />
      <View style={[rule, { left: middle, width: thickness, height: size }]} />
      <Row style={{ gap, height: side }}>
        <Glyph size={side * 0.8} color={tone.ink} weight="bold" style={{ width: side }}>
          ?
        </Glyph>
        <Picture id="apple" size={side} />
      </Row>
      <Row style={{ gap }}>
        <Picture id="pig_face" size={side} />
        <Mark yes size={side} tone={tone} />
      </Row>
    </View>
  );
}
