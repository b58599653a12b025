import type { PictureId } from '@/content/pictures';
import { LOOK_ALIKES, PLAINLY_ASYMMETRIC, SCENE, SCENE_IDS } from '@/content/scenes';
import { retry, type Random } from '@/lib/random';

import type { Difficulty } from '../contract';
import { arrange, type Plot } from './arrange';
import { LEVELS, type Change } from './levels';
import type { Place, SpotRound, Thing } from './round';

/** Anything smaller would be hard to make out once shrunken. */
const SMALLEST_TO_SHRINK = 36;
const EITHER_WAY = [false, true];

type Pair = readonly [PictureId, PictureId];

function lookAlike(one: PictureId, other: PictureId): boolean {
  return LOOK_ALIKES.some((pair) => pair.includes(one) && pair.includes(other));
}

/** The pictures, before and after, with which a place of this size could show a change. */
function pairsFor(change: Change | undefined, size: number, pictures: PictureId[]): Pair[] {
  const twins = pictures.map((picture): Pair => [picture, picture]);
  switch (change) {
    case 'lookAlike':
      return LOOK_ALIKES.filter(
        ([one, other]) => pictures.includes(one) && pictures.includes(other),
      );
    case 'swapped':
      return pictures
        .flatMap((one, index) => pictures.slice(0, index).map((other): Pair => [one, other]))
        .filter((pair) => !lookAlike(...pair));
    case 'flipped':
      return twins.filter(([picture]) => PLAINLY_ASYMMETRIC.includes(picture));
    case 'resized':
      return size >= SMALLEST_TO_SHRINK ? twins : [];
    default:
      return twins;
  }
}

function thingsFor(change: Change | undefined, pair: Pair, random: Random): Place['things'] {
  const flipped =
    pair.every((picture) => PLAINLY_ASYMMETRIC.includes(picture)) && random.pick(EITHER_WAY);
  const before: Thing = { picture: pair[0], shrunken: false, flipped };
  const after: Thing | null =
    change === 'missing'
      ? null
      : {
          picture: pair[1],
          shrunken: change === 'resized',
          flipped: change === 'flipped' ? !flipped : flipped,
        };
  return random.pick(EITHER_WAY) ? [before, after] : [after, before];
}

/**
 * Gives each change a plot of its own, and fills the rest alike in both pictures. No picture is
 * used twice, so nothing seems to have moved and a hint can name any thing.
 */
function furnish(plots: Plot[], changes: Change[], random: Random): Place[] | undefined {
  const vacant = new Set(random.shuffle(plots));
  const used = new Set<PictureId>();

  function place(change: Change | undefined): Place | undefined {
    for (const plot of vacant) {
      const unused = plot.pictures.filter((picture) => !used.has(picture));
      const pairs = pairsFor(change, plot.size, unused);
      if (pairs.length === 0) continue;
      const pair = random.pick(pairs);
      vacant.delete(plot);
      used.add(pair[0]).add(pair[1]);
      const { x, y, size, reach, footing } = plot;
      return { x, y, size, reach, footing, things: thingsFor(change, pair, random) };
    }
    return undefined;
  }

  const places: Place[] = [];
  while (vacant.size > 0) {
    const next = place(changes[places.length]);
    if (!next) return undefined;
    places.push(next);
  }
  return places;
}

export function generate(difficulty: Difficulty, random: Random): SpotRound[] {
  const level = LEVELS[difficulty];
  const scene = random.pick(SCENE_IDS);
  const mirrored = random.pick(EITHER_WAY);
  const places = retry(() => {
    const plots = arrange(scene, level, random);
    return plots && furnish(plots, [...level.changes, random.pick(level.extras)], random);
  })
    .map((place) => (mirrored ? { ...place, x: SCENE.width - place.x } : place))
    // A screen reader follows this order, which must not put the differences first.
    .sort((one, other) => one.y - other.y || one.x - other.x);
  return [{ scene, mirrored, places }];
}
