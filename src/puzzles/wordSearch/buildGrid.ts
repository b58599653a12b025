import { at, range } from '@/lib/lists';
import { retry, type Random } from '@/lib/random';

import { findFaults, type PlacedWord } from './faults';
import { DIRECTIONS, lanesOf, type Line, type Vector } from './grid';
import { WAYS, type Way } from './round';

export interface GridPlan {
  size: number;
  /** At least one word runs this way, and one each easier way. */
  hardestWay: Way;
  /** How many of the words also appear with one letter wrong. */
  decoys: number;
}

interface Draft {
  size: number;
  letters: string[];
}

const EMPTY = '';
/** Common letters come up more often, so that the words do not stand out from the rest. */
const FILLERS = 'aaabbccddeeeeffgghhiijkllmmnnoooppqrrrssstttuuvwxyz'.split('');
const MAX_MENDS = 6;

function fits({ letters }: Draft, word: string, lane: Line, start: number): boolean {
  for (let index = 0; index < word.length; index++) {
    const letter = letters[at(lane, start + index)];
    if (letter !== EMPTY && letter !== word[index]) return false;
  }
  return true;
}

function roomsFor(draft: Draft, word: string, direction: Vector): Line[] {
  const rooms: Line[] = [];
  for (const lane of lanesOf(draft.size, direction)) {
    for (let start = 0; start + word.length <= lane.length; start++) {
      if (fits(draft, word, lane, start)) rooms.push(lane.slice(start, start + word.length));
    }
  }
  return rooms;
}

/** Writes a word in the first of `ways` that has room for it. */
function write(draft: Draft, word: string, ways: readonly Way[], random: Random): Line | undefined {
  for (const way of ways) {
    for (const direction of random.shuffle(DIRECTIONS[way])) {
      const rooms = roomsFor(draft, word, direction);
      if (rooms.length === 0) continue;
      // Words that cross make a better hunt, and leave room for the rest to run other ways.
      const crossing = rooms.filter((room) => room.some((cell) => draft.letters[cell] !== EMPTY));
      const line = random.pick(ways.length > 1 && crossing.length > 0 ? crossing : rooms);
      line.forEach((cell, index) => (draft.letters[cell] = at(word, index)));
      return line;
    }
  }
  return undefined;
}

/** Opens with the same two letters, so that only reading on tells it from the word. */
function nearMissOf(word: string, random: Random): string {
  const place = random.int(2, word.length - 1);
  const wrong = random.pick(FILLERS.filter((letter) => letter !== word[place]));
  return word.slice(0, place) + wrong + word.slice(place + 1);
}

/** Fills the empty cells, then changes them until no fault is left. False if it cannot. */
function fill({ size, letters }: Draft, placed: readonly PlacedWord[], random: Random): boolean {
  const spare = range(letters.length).filter((cell) => letters[cell] === EMPTY);
  // Each first letter gets a twin, or a hint that lights it up would give its word away.
  const loneInitials = placed
    .map(({ word }) => at(word, 0))
    .filter((initial) => letters.indexOf(initial) === letters.lastIndexOf(initial));
  if (loneInitials.length > spare.length) return false;
  const twins = random.sample(spare, loneInitials.length);
  twins.forEach((cell, index) => (letters[cell] = at(loneInitials, index)));

  const free = spare.filter((cell) => !twins.includes(cell));
  let unsettled = free;
  for (let mends = 0; mends < MAX_MENDS; mends++) {
    for (const cell of unsettled) letters[cell] = random.pick(FILLERS);
    const faults = findFaults(size, letters, placed);
    if (faults.length === 0) return true;
    const cures = faults.map((fault) => fault.filter((cell) => free.includes(cell)));
    if (cures.some((cells) => cells.length === 0)) return false;
    unsettled = cures.map(random.pick);
  }
  return false;
}

/**
 * The rows of a grid that is proved to hold each word exactly once and nothing rude. No word may
 * be a palindrome or lie inside another.
 */
export function buildGrid(
  words: readonly string[],
  { size, hardestWay, decoys }: GridPlan,
  random: Random,
): string[] {
  const ways = WAYS.slice(0, WAYS.indexOf(hardestWay) + 1);
  const longestFirst = [...words].sort((one, other) => other.length - one.length);

  return retry(() => {
    const draft = { size, letters: new Array<string>(size * size).fill(EMPTY) };
    const order = random.shuffle(ways);
    const placed: PlacedWord[] = [];
    for (const word of longestFirst) {
      // The ways take turns. Once each has a word, any other may stand in for one with no room.
      const way = at(order, placed.length % order.length);
      const standIns = placed.length < order.length ? [] : order.filter((other) => other !== way);
      const line = write(draft, word, [way, ...standIns], random);
      if (!line) return undefined;
      placed.push({ word, line });
    }
    const complete =
      random
        .sample(longestFirst.slice(-2 * decoys), decoys)
        .every((word) => write(draft, nearMissOf(word, random), random.shuffle(ways), random)) &&
      fill(draft, placed, random);
    if (!complete) return undefined;
    return range(size).map((row) => draft.letters.slice(row * size, (row + 1) * size).join(''));
  });
}
