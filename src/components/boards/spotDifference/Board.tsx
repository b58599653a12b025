import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { arrange, Row } from '@/components/Row';
import type { Part } from '@/puzzles/contract';
import { countDifferences, RING, type Side, type SpotRound } from '@/puzzles/spotDifference/round';

import type { BoardProps } from '../contract';
import { fitScenes, GAP } from './layout';
import { Scene } from './Scene';
import { Tally } from './Tally';

export function Board({ frame, readOnly, onMove, ...shown }: BoardProps<SpotRound>): ReactElement {
  const { sideBySide, scale } = fitScenes(frame);
  const toggle = useCallback(
    (part: Part) => onMove((answer) => ({ [part]: part in answer ? null : RING })),
    [onMove],
  );

  const scene = (side: Side): ReactElement => (
    <Scene {...shown} side={side} scale={scale} onToggle={readOnly ? undefined : toggle} />
  );
  const tally = (
    <Tally
      placed={Object.keys(shown.answer).length}
      total={countDifferences(shown.round.places)}
      scale={scale}
      tone={shown.tone}
    />
  );

  return sideBySide ? (
    <View style={[arrange.centre, { gap: GAP * scale }]}>
      <Row style={{ gap: GAP * scale }}>
        {scene(0)}
        {scene(1)}
      </Row>
      {tally}
    </View>
  ) : (
    <View style={arrange.centre}>
      {scene(0)}
      {tally}
      {scene(1)}
    </View>
  );
}
