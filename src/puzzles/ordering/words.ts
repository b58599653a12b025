import type { Message } from '@/i18n/message';

import { animalName } from '../clues';
import type { OrderingClue } from './round';

export function clueMessage({ kind, animals }: OrderingClue): Message {
  const [subject = '', other = '', third = ''] = animals.map(animalName);
  return { key: `ordering.clue.${kind}`, values: { subject, other, third } };
}
