import type { PictureId } from './pictures';

// Every name here is one short word, so that a hint can hold four of them.

/** Animals that are easy to tell apart at the side of a small grid. */
// prettier-ignore
export const OWNERS: readonly PictureId[] = [
  'bear', 'cat_face', 'chick', 'cow_face', 'dog_face', 'duck', 'fox', 'frog', 'koala', 'lion',
  'owl', 'panda', 'pig_face',
];

/** Whole animals that all walk to the left, where the front of a line is. */
// prettier-ignore
export const WALKERS: readonly PictureId[] = [
  'cat', 'cow', 'dog', 'duck', 'goat', 'goose', 'horse', 'mouse', 'pig', 'sheep', 'snail',
];

export const PROPERTIES = ['fruit', 'instrument', 'headwear', 'wheels'] as const;
type Property = (typeof PROPERTIES)[number];

/** Things of one sort, split by a property that nobody would argue about. */
export interface Category {
  property: Property;
  having: readonly PictureId[];
  lacking: readonly PictureId[];
}

export const CATEGORIES: readonly Category[] = [
  {
    // No cake, pie or pizza, which can have fruit in them.
    property: 'fruit',
    having: ['apple', 'banana', 'lemon', 'pear'],
    lacking: ['bread', 'cheese', 'egg', 'honey'],
  },
  {
    // No bell or radio, which also make music.
    property: 'instrument',
    having: ['drum', 'guitar', 'piano'],
    lacking: ['ball', 'book', 'crayon', 'kite'],
  },
  {
    // No scarf, which can go on a head.
    property: 'headwear',
    having: ['crown', 'hat'],
    lacking: ['boot', 'coat', 'dress', 'ring'],
  },
  {
    // No plane, whose wheels are tucked away.
    property: 'wheels',
    having: ['bike', 'bus', 'car', 'train'],
    lacking: ['boat', 'rocket'],
  },
];
