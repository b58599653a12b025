import type { PictureId } from '@/content/pictures';
import { at } from '@/lib/lists';

import { MEANINGS, type Meaning } from './meanings';
import type { OrderingClue } from './round';

/** The place of each animal, by its tile. */
export type Places = readonly number[];
export const WAITING = -1;

/** A clue in terms of tiles. */
export interface Rule {
  tiles: number[];
  holds: Meaning['holds'];
}

export interface Deduction {
  tile: number;
  place: number;
  /** None for the last animal. Of two, the first leaves the `options` and the second decides. */
  clues: number[];
  options?: number[];
}

/** More waiting animals than this cannot be held in the head at once. */
const MOST_IN_MIND = 3;

export function ruleOf(animals: PictureId[], clue: OrderingClue): Rule {
  const tiles = clue.animals.map((animal) => animals.indexOf(animal));
  return { tiles, holds: MEANINGS[clue.kind].holds };
}

export function withPlaced(places: Places, tile: number, place: number): Places {
  return places.map((old, other) => (other === tile ? place : old));
}

/** Every way to stand a clue's waiting animals in empty places so that it is true. */
export function waysToFit({ tiles, holds }: Rule, places: Places): Places[] {
  const ways: Places[] = [];
  const trial = places.slice();
  const named: number[] = [];

  function stand(index: number): void {
    const tile = tiles[index];
    if (tile === undefined) {
      if (holds(places.length - 1, ...named)) ways.push(trial.slice());
      return;
    }
    const known = at(places, tile);
    for (let place = 0; place < places.length; place++) {
      if (known === WAITING ? trial.includes(place) : known !== place) continue;
      trial[tile] = named[index] = place;
      stand(index + 1);
    }
    trial[tile] = known;
  }

  stand(0);
  return ways;
}

function optionsFor(tile: number, ways: Places[]): number[] {
  return [...new Set(ways.map((way) => at(way, tile)))];
}

/** What one clue says by itself: where it lets each waiting animal stand. */
export interface Reading {
  clue: number;
  rule: Rule;
  ways: Places[];
  choices: { tile: number; options: number[] }[];
}

export function read(rule: Rule, clue: number, places: Places): Reading {
  const waiting = places.flatMap((place, tile) => (place === WAITING ? [tile] : []));
  const ways = waysToFit(rule, places);
  const choices = rule.tiles
    .filter((tile) => waiting.includes(tile))
    .map((tile) => ({ tile, options: optionsFor(tile, ways) }));

  // A clue about all the waiting animals but one also says which place is left for that one.
  const unnamed = waiting.filter((tile) => !rule.tiles.includes(tile));
  if (unnamed.length > 1 || unnamed[0] === undefined) return { clue, rule, ways, choices };
  const [tile] = unnamed;
  const whole = ways.map((way) => withPlaced(way, tile, emptyPlace(way)));
  return {
    clue,
    rule,
    ways: whole,
    choices: [...choices, { tile, options: optionsFor(tile, whole) }],
  };
}

function emptyPlace(places: Places): number {
  return places.findIndex((_, place) => !places.includes(place));
}

export function fromOneClue({ clue, choices }: Reading): Deduction | undefined {
  const settled = choices.find(({ options }) => options.length === 1);
  return settled && { tile: settled.tile, place: at(settled.options, 0), clues: [clue] };
}

/** One clue leaves an animal two places, and only one of them suits the other clue. */
export function fromTwoClues(
  first: Reading,
  second: Reading,
  places: Places,
): Deduction | undefined {
  const torn = first.choices.filter(({ options }) => options.length === 2);
  if (torn.length === 0 || first === second) return undefined;
  const inMind = first.rule.tiles
    .concat(second.rule.tiles)
    .filter((tile) => places[tile] === WAITING);
  if (new Set(inMind).size > MOST_IN_MIND) return undefined;

  const ways = first.ways.filter((way) => waysToFit(second.rule, way).length > 0);
  for (const { tile, options } of torn) {
    const left = optionsFor(tile, ways);
    if (left.length === 1)
      return { tile, place: at(left, 0), clues: [first.clue, second.clue], options };
  }
  return undefined;
}

/** The easiest way to place one more animal without notes. */
export function deduce(rules: Rule[], places: Places): Deduction | undefined {
  const tile = places.indexOf(WAITING);
  if (tile === places.lastIndexOf(WAITING)) return { tile, place: emptyPlace(places), clues: [] };

  const readings: Reading[] = [];
  for (const [clue, rule] of rules.entries()) {
    if (!rule.tiles.some((named) => places[named] === WAITING)) continue;
    readings.push(read(rule, clue, places));
  }
  // The fewer ways a clue can be true, the easier it is to use.
  readings.sort(
    (one, other) =>
      one.ways.length - other.ways.length ||
      one.choices.length - other.choices.length ||
      one.clue - other.clue,
  );
  for (const reading of readings) {
    const found = fromOneClue(reading);
    if (found) return found;
  }
  for (const first of readings) {
    for (const second of readings) {
      const found = fromTwoClues(first, second, places);
      if (found) return found;
    }
  }
  return undefined;
}

export function nextDeduction(rules: Rule[], places: Places): Deduction {
  const deduction = deduce(rules, places);
  if (!deduction) throw new Error('The clues do not settle the line');
  return deduction;
}

export function solveFrom(rules: Rule[], places: Places): Deduction[] {
  if (!places.includes(WAITING)) return [];
  const next = nextDeduction(rules, places);
  return [next, ...solveFrom(rules, withPlaced(places, next.tile, next.place))];
}
