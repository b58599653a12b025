import { WALKERS } from '@/content/cast';
import type { PictureId } from '@/content/pictures';
import { at } from '@/lib/lists';
import { retry, type Random } from '@/lib/random';

import { leastUsedFirst } from '../clues';
import type { Difficulty } from '../contract';
import { PLANS, type Plan } from './levels';
import { MEANINGS } from './meanings';
import type { ClueKind, OrderingClue, OrderingRound } from './round';
import { deduce, fromOneClue, fromTwoClues, read, solveFrom, WAITING, withPlaced } from './solver';
import type { Places, Reading, Rule } from './solver';

// Until the animals are shuffled at the end, each one's tile is also its place in the line.

interface Draft extends Rule {
  kind: ClueKind;
}

/** How many clues of one kind are usually tried before the next kind. */
const TRIES = 2;

/** A few true clues of one kind, each about an animal that is still waiting. */
function trueClues(kind: ClueKind, places: Places, most: number, random: Random): Draft[] {
  const { names, holds } = MEANINGS[kind];
  const order = random.shuffle(places.map((_, tile) => tile));
  const found: Draft[] = [];

  function name(tiles: number[]): boolean {
    if (tiles.length < names) {
      return order.some((tile) => !tiles.includes(tile) && name(tiles.concat(tile)));
    }
    const fits =
      holds(places.length - 1, ...tiles) && tiles.some((tile) => places[tile] === WAITING);
    if (fits) found.push({ kind, tiles, holds });
    return fits;
  }

  // A clue that starts from an animal already in the line is the likeliest to help.
  const anchor = order.find((tile) => places[tile] !== WAITING) ?? at(order, 0);
  for (const subject of new Set([anchor, ...order])) if (found.length < most) name([subject]);
  return found;
}

function missingFeatures({ features }: Plan, drafts: Draft[]): ClueKind[][] {
  return features.filter((kinds) => !drafts.some(({ kind }) => kinds.includes(kind)));
}

/** Two clues about one animal alone would only be a long way to name its place. */
function makeAPair(one: Rule, other: Rule, places: Places): boolean {
  return (
    one.tiles.length + other.tiles.length > 2 &&
    one.tiles.some((tile) => places[tile] === WAITING && other.tiles.includes(tile))
  );
}

/** One or two more clues, with which a stuck child can place an animal. */
function unstick(plan: Plan, drafts: Draft[], places: Places, random: Random): Draft[] | undefined {
  const stepsLeft = places.filter((place) => place === WAITING).length - 1;
  const missing = missingFeatures(plan, drafts);
  const lastChance = stepsLeft <= missing.length;
  const wanted = missing.flatMap((feature) => random.shuffle(feature));
  const others = lastChance ? [] : leastUsedFirst(plan.later, drafts, random);
  const kinds = drafts.length === 0 ? random.shuffle(plan.opening) : [...wanted, ...others];
  const roomForTwo = drafts.length + stepsLeft < plan.maxClues;
  const tried = drafts.slice();
  const partners: Reading[] = drafts.map((draft, clue) => read(draft, clue, places));

  for (const kind of new Set(kinds)) {
    for (const draft of trueClues(kind, places, lastChance ? places.length : TRIES, random)) {
      const reading = read(draft, tried.length, places);
      tried.push(draft);
      let found = fromOneClue(reading);
      for (const partner of partners) {
        if (!makeAPair(partner.rule, draft, places)) continue;
        found ??= fromTwoClues(partner, reading, places) ?? fromTwoClues(reading, partner, places);
      }
      if (found)
        return found.clues.filter((clue) => clue >= drafts.length).map((clue) => at(tried, clue));
      if (roomForTwo) partners.push(reading);
    }
  }
  return undefined;
}

/** Solves as a child would, and adds clues whenever that gets stuck. */
function cluesFor(line: PictureId[], plan: Plan, random: Random): OrderingClue[] | undefined {
  const groups: Draft[][] = [];
  let places: Places = line.map(() => WAITING);
  while (places.includes(WAITING)) {
    const drafts = groups.flat();
    const step = deduce(drafts, places);
    const more = step ? [] : unstick(plan, drafts, places, random);
    if (!more) return undefined;
    groups.push(more);
    if (step) places = withPlaced(places, step.tile, step.place);
  }

  // Clues that work together stay together, so that a list that scrolls can show them both.
  const shuffled = random.shuffle(groups).flat();
  // A later clue may open a shorter way, and leave an earlier one with nothing to do.
  const used = solveFrom(
    shuffled,
    line.map(() => WAITING),
  ).flatMap(({ clues }) => clues);
  const kept = shuffled.filter((_, clue) => used.includes(clue));
  if (missingFeatures(plan, kept).length > 0) return undefined;
  return kept.map(({ kind, tiles }) => ({ kind, animals: tiles.map((tile) => at(line, tile)) }));
}

/** An order to wait in that gives nothing away. */
function jumble(line: PictureId[], random: Random): PictureId[] {
  return retry(() => {
    const animals = random.shuffle(line);
    return animals.every((animal, place) => animal === line[place]) ? undefined : animals;
  });
}

export function generate(difficulty: Difficulty, random: Random): OrderingRound[] {
  const unused = random.shuffle(WALKERS);
  return PLANS[difficulty].map((plan) => {
    const line = unused.splice(0, plan.size);
    const clues = retry(() => cluesFor(line, plan, random));
    return { animals: jumble(line, random), line, clues, pictured: difficulty === 1 };
  });
}
