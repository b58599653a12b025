import { memo, type CSSProperties, type ReactElement } from 'react';

import type { PictureProps } from './Picture';
import { oncePerPicture } from './pictureSvg';

// Inline SVGs share the page's ids, so a copy on a hidden screen would blank the others' gradients.
// An image is a document of its own, and a single element to mount.
const uriOf = oncePerPicture((svg) => `data:image/svg+xml,${encodeURIComponent(svg)}`);

const PLAIN: CSSProperties = {
  // Positioned like every View, or a backdrop placed before it would paint over it.
  position: 'relative',
  flexShrink: 0,
  pointerEvents: 'none',
  userSelect: 'none',
};
const FLIPPED: CSSProperties = { ...PLAIN, transform: 'scaleX(-1)' };

export const Picture = memo(function Picture({ id, size, flipped }: PictureProps): ReactElement {
  return (
    <img alt="" src={uriOf(id)} width={size} height={size} style={flipped ? FLIPPED : PLAIN} />
  );
});
