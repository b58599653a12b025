import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCENE, type SceneId } from '@/content/scenes';

import type { Layer } from '../farm/drawing';
import { Illustration } from '../farm/Illustration';
import { camp } from './camp';
import { farm } from './farm';
import { pond } from './pond';
import { reef } from './reef';
import { safari } from './safari';
import { seaside } from './seaside';
import { winter } from './winter';

const BACKDROPS: Record<SceneId, () => Layer[]> = {
  farm,
  pond,
  seaside,
  reef,
  safari,
  camp,
  winter,
};

/** Paints layers across a whole scene, over whatever was painted before. */
export function SceneLayers({ layers, scale }: { layers: Layer[]; scale: number }): ReactElement {
  return (
    <View style={styles.sheet}>
      <Illustration
        layers={layers}
        width={SCENE.width * scale}
        height={SCENE.height * scale}
        viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}
      />
    </View>
  );
}

interface Props {
  scene: SceneId;
  mirrored: boolean;
  /** Points to one unit of the scene. */
  scale: number;
}

export const Backdrop = memo(function Backdrop({ scene, mirrored, scale }: Props): ReactElement {
  return (
    <View style={[styles.sheet, mirrored && styles.mirrored]}>
      <SceneLayers layers={BACKDROPS[scene]()} scale={scale} />
    </View>
  );
});

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
