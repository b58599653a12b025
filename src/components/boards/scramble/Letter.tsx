import type { ReactElement } from 'react';

import type { Frame } from '@/components/Measured';
import { Glyph } from '@/components/Text';

export function Letter({ letter, tile }: { letter: string; tile: Frame }): ReactElement {
  return <Glyph size={Math.min(tile.width * 0.7, tile.height * 0.62)}>{letter}</Glyph>;
}
