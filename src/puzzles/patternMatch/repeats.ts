import type { PictureId } from '@/content/pictures';
import { at } from '@/lib/lists';
import type { Random } from '@/lib/random';

import type { RepeatRound } from './round';

/** Within a theme no two pictures share an outline, so none is told apart by colour alone. */
export const THEMES: readonly (readonly PictureId[])[] = [
  ['cow_face', 'pig_face', 'chicken', 'sheep', 'horse', 'rabbit_face'],
  ['apple', 'banana', 'grapes', 'cherries', 'pineapple'],
  ['carrot', 'broccoli', 'tomato', 'mushroom', 'corn'],
  ['bee', 'butterfly', 'snail', 'ladybird', 'worm'],
  ['duck', 'frog', 'fish', 'crab', 'octopus'],
  ['sun', 'moon', 'rainbow', 'umbrella', 'kite'],
  ['tractor', 'boat', 'rocket', 'car', 'bike'],
  ['sunflower', 'tulip', 'tree', 'bucket', 'boot'],
  ['teddy', 'balloon', 'drum', 'present', 'crown'],
];

export interface RepeatPlan {
  period: RepeatRound['period'];
  /** Ways to lay the pattern out in A, B and C, with ? for the gap. */
  spellings: readonly string[];
}

export function repeatRound(
  { period, spellings }: RepeatPlan,
  pictures: readonly PictureId[],
  random: Random,
): RepeatRound {
  const slots = [...random.pick(spellings)].map((letter) =>
    letter === '?' ? null : at(pictures, 'ABC'.indexOf(letter)),
  );
  return { shows: 'repeat', slots, options: random.shuffle(pictures), period };
}
