import type { ReactElement } from 'react';

import { Picture } from '@/components/art/Picture';
import { Row } from '@/components/Row';
import type { Tone } from '@/config/colors';
import { at } from '@/lib/lists';
import type { GridClue } from '@/puzzles/gridDeduction/round';

import { Mark } from './Mark';

interface Props {
  clue: GridClue;
  size: number;
  tone: Tone;
}

/** An animal and a thing, with the very mark that belongs in their box between them. */
export function PictureClue({ clue, size, tone }: Props): ReactElement {
  return (
    <Row style={{ gap: size * 0.05, marginHorizontal: size * 0.1 }}>
      <Picture id={at(clue.animals, 0)} size={size} />
      <Mark yes={clue.kind === 'has'} size={size * 0.85} tone={tone} />
      <Picture id={at(clue.things, 0)} size={size} />
    </Row>
  );
}
