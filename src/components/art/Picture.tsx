import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';

import { oncePerPicture, type DrawnId } from './pictureSvg';

export interface PictureProps {
  id: DrawnId;
  size: number;
  /** Mirrored left to right. */
  flipped?: boolean;
}

// On a phone each Svg root keeps its own gradient and clip ids, so copies can share one tree.
const treeOf = oncePerPicture(parse);

/** Decorative: the parent gives the label and takes the touches. */
export const Picture = memo(function Picture({ id, size, flipped }: PictureProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size }, flipped && styles.flipped]}
    >
      {/* The key stops one picture's native shapes and gradients being reused for the next. */}
      <SvgAst key={id} ast={treeOf(id)} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  flipped: { transform: [{ scaleX: -1 }] },
});
