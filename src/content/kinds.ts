import type { PictureId } from './pictures';

export type FamilyId = 'animal' | 'food' | 'vehicle' | 'thing';

export type KindId =
  | 'birds'
  | 'seaCreatures'
  | 'minibeasts'
  | 'furryAnimals'
  | 'fruit'
  | 'vegetables'
  | 'treats'
  | 'roadVehicles'
  | 'boats'
  | 'flyingMachines'
  | 'clothes'
  | 'instruments'
  | 'tools'
  | 'flowers';

export interface Kind {
  id: KindId;
  /** Kinds of one family are closer, and so harder to tell apart. */
  family: FamilyId;
  pictures: readonly PictureId[];
}

/**
 * Pictures sorted in ways that nobody would argue with. The pictures of a kind are also drawn
 * alike, so that none stands out for a second reason.
 */
// prettier-ignore
export const KINDS: readonly Kind[] = [
  {
    // All grown up and standing.
    id: 'birds',
    family: 'animal',
    pictures: ['bird', 'flamingo', 'goose', 'owl', 'parrot', 'peacock', 'rooster', 'turkey'],
  },
  {
    // All with fins: a crab could pass for a minibeast.
    id: 'seaCreatures',
    family: 'animal',
    pictures: ['blue_whale', 'dolphin', 'fish', 'pufferfish', 'shark', 'stripy_fish'],
  },
  {
    // All with legs, and none in flight.
    id: 'minibeasts',
    family: 'animal',
    pictures: ['ant', 'beetle', 'caterpillar', 'grasshopper', 'ladybird', 'spider'],
  },
  {
    // All wild, and shown from head to tail.
    id: 'furryAnimals',
    family: 'animal',
    pictures: [
      'badger', 'beaver', 'deer', 'kangaroo', 'leopard', 'monkey', 'skunk', 'squirrel', 'tiger',
    ],
  },
  {
    // One whole fruit each: none peeled, sliced or in a bunch.
    id: 'fruit',
    family: 'food',
    pictures: ['apple', 'lemon', 'orange', 'peach', 'pear', 'pineapple', 'strawberry'],
  },
  {
    // None with seeds inside, which some children learn to call fruit.
    id: 'vegetables',
    family: 'food',
    pictures: ['broccoli', 'carrot', 'garlic', 'lettuce', 'onion', 'potato'],
  },
  {
    // None topped with fruit.
    id: 'treats',
    family: 'food',
    pictures: ['biscuit', 'chocolate', 'cupcake', 'doughnut', 'ice_cream', 'lollipop'],
  },
  {
    // All with an engine.
    id: 'roadVehicles',
    family: 'vehicle',
    pictures: ['ambulance', 'bus', 'car', 'fire_engine', 'lorry', 'police_car', 'tractor', 'van'],
  },
  {
    id: 'boats',
    family: 'vehicle',
    pictures: ['boat', 'canoe', 'ferry', 'motorboat', 'ship', 'speedboat'],
  },
  {
    id: 'flyingMachines',
    family: 'vehicle',
    pictures: ['flying_saucer', 'helicopter', 'plane', 'rocket', 'small_plane'],
  },
  {
    // All blue, and none a pair like socks.
    id: 'clothes',
    family: 'thing',
    pictures: ['cap', 'coat', 'dress', 'jeans', 'shorts', 't_shirt'],
  },
  {
    id: 'instruments',
    family: 'thing',
    pictures: ['accordion', 'banjo', 'drum', 'guitar', 'saxophone', 'trumpet', 'violin'],
  },
  {
    id: 'tools',
    family: 'thing',
    pictures: ['hammer', 'pickaxe', 'saw', 'screwdriver', 'spanner'],
  },
  {
    id: 'flowers',
    family: 'thing',
    pictures: ['blossom', 'flower', 'hibiscus', 'lotus', 'rose', 'sunflower', 'tulip'],
  },
];
