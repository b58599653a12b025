import { KINDS, LIKENESSES, type Kind } from '@/content/kinds';
import type { PictureId } from '@/content/pictures';
import { retry, type Random } from '@/lib/random';

import type { PictureRound } from './round';

const ROUNDS = 5;

/** Whether a likeness joins the stranger to all of the kind but one, and so leaves that one out. */
function hasSecondAnswer(alike: readonly PictureId[], stranger: PictureId): boolean {
  const looseKinds = KINDS.map(({ pictures, nearMisses = [] }) => pictures.concat(nearMisses));
  return [...Object.values(LIKENESSES), ...looseKinds].some(
    (sharers) =>
      sharers.includes(stranger) &&
      alike.filter((picture) => !sharers.includes(picture)).length === 1,
  );
}

function roundOf(kind: Kind, others: readonly Kind[], size: number, random: Random): PictureRound {
  return retry(() => {
    const alike = random.sample(kind.pictures, size - 1);
    const stranger = random.pick(random.pick(others).pictures);
    if (kind.nearMisses?.includes(stranger) || hasSecondAnswer(alike, stranger)) return undefined;
    const cards = random.shuffle([...alike, stranger]);
    return { shows: 'pictures', cards, odd: cards.indexOf(stranger), kind: kind.id };
  });
}

/** Four pictures, one from a different family altogether. */
export function farKindRounds(random: Random): PictureRound[] {
  return random.sample(KINDS, ROUNDS).map((kind) => {
    const others = KINDS.filter(({ family }) => family !== kind.family);
    return roundOf(kind, others, 4, random);
  });
}

/** Five pictures of one family. Things are left out, as a hat is no closer to a saw than to a pig. */
export function closeKindRounds(random: Random): PictureRound[] {
  const kinds = KINDS.filter(({ family }) => family !== 'thing');
  return random.sample(kinds, ROUNDS).map((kind) => {
    const others = kinds.filter((other) => other !== kind && other.family === kind.family);
    return roundOf(kind, others, 5, random);
  });
}
