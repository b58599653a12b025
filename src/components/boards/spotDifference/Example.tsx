import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { Pinned } from '@/components/Pinned';
import { arrange, Row } from '@/components/Row';

import type { ExampleProps } from '../contract';
import { Hand } from '../Hand';
import { Ring } from './Ring';
import { Tally } from './Tally';
import { Vignette } from './Vignette';

/** In hundredths of the example's width. */
const PLACES = [
  { x: 12, y: 12, size: 13, pictures: ['sun', null] },
  { x: 12, y: 31, size: 19, pictures: ['tree', 'tree'] },
  { x: 34, y: 35, size: 16, pictures: ['pig', 'duck'] },
] as const;

export function Example({ width, tone }: ExampleProps): ReactElement {
  const unit = width / 100;
  return (
    <View style={[arrange.centre, { width, gap: 2 * unit }]}>
      <Row style={{ gap: 4 * unit }}>
        {([0, 1] as const).map((side) => (
          <Vignette key={side} width={48 * unit} height={50 * unit} edge={tone.tint}>
            {PLACES.map(({ x, y, size, pictures }, index) => {
              const picture = pictures[side];
              return (
                <Fragment key={index}>
                  {pictures[0] !== pictures[1] && (
                    <Pinned x={x * unit} y={y * unit}>
                      <Ring size={(size + 7) * unit} thickness={unit * 1.1} tone={tone} />
                    </Pinned>
                  )}
                  {picture && (
                    <Pinned x={x * unit} y={y * unit}>
                      <Picture id={picture} size={size * unit} />
                    </Pinned>
                  )}
                </Fragment>
              );
            })}
          </Vignette>
        ))}
      </Row>
      <Tally placed={2} total={2} scale={unit * 0.4} tone={tone} />
      <Pinned x={92 * unit} y={48 * unit}>
        <Hand size={14 * unit} />
      </Pinned>
    </View>
  );
}
