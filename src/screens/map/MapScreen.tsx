import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { Landscape } from '@/components/art/farm/Landscape';
import { Picture } from '@/components/art/Picture';
import type { Frame } from '@/components/Measured';
import { Pinned } from '@/components/Pinned';
import { arrange } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useLayout } from '@/hooks/useLayout';
import { useStandingInView } from '@/hooks/useStore';
import { WORLD_KEYS } from '@/rules/worlds';
import type { Standing } from '@/types/records';

import { planFarm } from './farmPlan';
import { MapBar } from './MapBar';
import { MapButtons } from './MapButtons';
import { Place } from './Place';

const PLATE_HEIGHT = 45;

const FarmMap = memo(function FarmMap({ standing }: { standing: Standing }): ReactElement {
  const { textScale } = useLayout();
  const [field, setField] = useState<LayoutRectangle>();
  const plan = useMemo(
    () => field && planFarm(field, PLATE_HEIGHT * textScale),
    [field, textScale],
  );

  const scenery = (frame: Frame): ReactNode =>
    plan && (
      <>
        <Landscape {...frame} horizon={plan.horizon} path={plan.lane} />
        {plan.animals.map(({ id, flipped, x, y }) => (
          <Pinned key={id} x={x} y={y}>
            <Picture id={id} size={plan.placeWidth * 0.3} flipped={flipped} />
          </Pinned>
        ))}
      </>
    );

  return (
    <Screen testID="map-screen" backdrop={scenery}>
      <MapBar standing={standing} />
      <View
        style={arrange.fill}
        // A covered screen measures nothing in a browser.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setField(layout)}
      />
      {plan && (
        <View key={standing.playerId} style={[StyleSheet.absoluteFill, styles.places]}>
          {WORLD_KEYS.map((world) => (
            <Pinned key={world} {...plan.centreOf(world)}>
              <Place world={world} width={plan.placeWidth} standing={standing} />
            </Pinned>
          ))}
        </View>
      )}
      <MapButtons newPlayer={standing.totalStars === 0} />
    </Screen>
  );
});

export function MapScreen(): ReactElement {
  return <FarmMap standing={useStandingInView()} />;
}

const styles = StyleSheet.create({ places: { pointerEvents: 'box-none' } });
