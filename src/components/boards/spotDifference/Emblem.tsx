import type { ReactElement } from 'react';

import { fill, put, type Layer } from '@/components/art/farm/drawing';
import { Illustration } from '@/components/art/farm/Illustration';
import { chick } from '@/components/art/farm/motifs';
import { box, oval } from '@/components/art/farm/shapes';

import type { EmblemProps } from '../contract';

const EGGSHELL = 'M47 55L53 60L58 54L64 60L69 54L75 58C74 76 47 76 47 55Z';

/** A picture of a chick, and a magnifying glass that finds its twin still in the shell. */
export function Emblem({ size, tone }: EmblemProps): ReactElement {
  const card = box(4, 8, 50, 50, 10);
  const lens = oval(62, 54, 27);
  const bird = chick('yellow', 'yellowShade', false);
  const layers: Layer[] = [
    { ...fill('white', card), stroke: tone.ink, strokeWidth: 4 },
    ...put(bird, [23, 44, 1.05]),
    { d: 'M82 75L93 88', stroke: tone.ink, strokeWidth: 10 },
    { ...fill('shallows', lens), stroke: tone.ink, strokeWidth: 6 },
    ...put(bird, [60, 67, 1.35]),
    fill('white', EGGSHELL),
  ];
  return <Illustration layers={layers} width={size} height={size} viewBox="0 0 100 100" />;
}
