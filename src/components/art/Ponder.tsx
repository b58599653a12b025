import type { ReactElement } from 'react';

import { Picture } from './Picture';

/** The guide, facing right. */
export function Ponder({ size }: { size: number }): ReactElement {
  return <Picture id="tortoise" size={size} flipped />;
}
