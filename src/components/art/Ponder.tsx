import type { ReactElement } from 'react';

import { Picture } from './Picture';

/** The guide: a tortoise who is never in a hurry. */
export function Ponder({ size }: { size: number }): ReactElement {
  return <Picture id="ponder" size={size} />;
}
