import { pictureName } from '@/content/pictures';
import { at } from '@/lib/lists';

import type { Answer, Part, Step } from '../contract';
import { DECOYS, differenceAt, placePart, RING } from './round';
import type { Difference, Place, SpotRound } from './round';

function namesAt({ things }: Place): { name: string; other: string } {
  const names = things.flatMap((thing) => (thing ? [pictureName(thing.picture)] : []));
  return { name: at(names, 0), other: at(names, names.length - 1) };
}

function takeRingOff(place: Place, part: Part): Step {
  const values = { name: namesAt(place).name };
  return {
    id: part,
    nudge: { message: { key: 'spot_difference.nudge.same', values }, focus: [part] },
    worked: { message: { key: 'spot_difference.worked.same', values }, focus: [part] },
    move: { [part]: null },
  };
}

function putRingOn(places: Place[], target: Place, difference: Difference): Step {
  const partOf = (place: Place): Part => placePart(places.indexOf(place));
  const distance = ({ x, y }: Place): number => Math.hypot(x - target.x, y - target.y);
  const decoys = places
    .filter((place) => !differenceAt(place))
    .sort((one, other) => distance(one) - distance(other))
    .slice(0, DECOYS);
  const part = partOf(target);
  return {
    id: part,
    nudge: {
      message: {
        key: `spot_difference.nudge.${difference}`,
        values: { landmark: namesAt(at(decoys, 0)).name },
      },
      focus: [part, ...decoys.map(partOf)],
    },
    worked: {
      message: { key: `spot_difference.worked.${difference}`, values: namesAt(target) },
      focus: [part],
    },
    move: { [part]: RING },
  };
}

const EASIEST_FIRST: readonly Difference[] = ['missing', 'swapped', 'resized', 'flipped'];

export function nextStep({ places }: SpotRound, answer: Answer): Step {
  const isRinged = (index: number): boolean => placePart(index) in answer;
  const mistake = places.findIndex((place, index) => isRinged(index) && !differenceAt(place));
  if (mistake >= 0) return takeRingOff(at(places, mistake), placePart(mistake));

  const open = places.filter((_place, index) => !isRinged(index));
  for (const difference of EASIEST_FIRST) {
    const target = open.find((place) => differenceAt(place) === difference);
    if (target) return putRingOn(places, target, difference);
  }
  throw new Error('Every difference is already ringed');
}
