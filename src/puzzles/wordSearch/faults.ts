import { BLOCKED_WORDS } from '@/content/words/blockList';

import { EVERY_DIRECTION, isWithin, lanesOf, readLine, type Line } from './grid';

/** No listed or blocked word is shorter than this. */
const OPENING = 3;

export interface PlacedWord {
  word: string;
  line: Line;
}

/** Words under their opening letters, so that one look-up rules out nearly every place. */
type WordIndex = ReadonlyMap<string, readonly string[]>;

function indexWords(words: readonly string[]): WordIndex {
  const index = new Map<string, string[]>();
  for (const word of words) {
    const opening = word.slice(0, OPENING);
    const alike = index.get(opening);
    if (alike) alike.push(word);
    else index.set(opening, [word]);
  }
  return index;
}

let blockedIndex: WordIndex | undefined;

/**
 * Reads a full grid in all eight directions. A fault is a second copy of a listed word, or a
 * blocked word that is not wholly inside a listed one.
 */
export function findFaults(
  size: number,
  letters: ArrayLike<string>,
  placed: readonly PlacedWord[],
): Line[] {
  blockedIndex ??= indexWords(BLOCKED_WORDS);
  const listedIndex = indexWords(placed.map(({ word }) => word));
  const faults: Line[] = [];

  for (const lane of EVERY_DIRECTION.flatMap((direction) => lanesOf(size, direction))) {
    const text = readLine(letters, lane);
    for (let start = 0; start + OPENING <= text.length; start++) {
      const opening = text.slice(start, start + OPENING);
      const blocked = blockedIndex.get(opening);
      const listed = listedIndex.get(opening);
      if (!blocked && !listed) continue;

      for (const word of [...(blocked ?? []), ...(listed ?? [])]) {
        if (!text.startsWith(word, start)) continue;
        const line = lane.slice(start, start + word.length);
        const hosts = listed?.includes(word) ? placed.filter((own) => own.word === word) : placed;
        if (!hosts.some((host) => isWithin(line, host.line))) faults.push(line);
      }
    }
  }
  return faults;
}
