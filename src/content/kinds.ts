import type { PictureId } from './pictures';

type FamilyId = 'animal' | 'food' | 'vehicle' | 'thing';

// Ids are saved in families' pages: never rename or remove one.
// prettier-ignore
export const KIND_IDS = [
  'birds', 'seaCreatures', 'minibeasts', 'furryAnimals', 'farmAnimals', 'fruit', 'vegetables',
  'treats', 'roadVehicles', 'boats', 'flyingMachines', 'clothes', 'instruments', 'tools', 'flowers',
] as const;

export interface Kind {
  id: (typeof KIND_IDS)[number];
  /** Kinds of one family are closer, and so harder to tell apart. */
  family: FamilyId;
  pictures: readonly PictureId[];
  /** Pictures of other kinds that could pass for this one, and so are never its odd one out. */
  nearMisses?: readonly PictureId[];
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
    nearMisses: ['caterpillar', 'cow', 'goat', 'horse', 'owl', 'pig', 'sheep', 'spider'],
  },
  {
    // All on four hooves.
    id: 'farmAnimals',
    family: 'animal',
    pictures: ['cow', 'goat', 'horse', 'pig', 'sheep'],
    nearMisses: ['deer', 'goose', 'peacock', 'rooster', 'turkey'],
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
    nearMisses: ['strawberry'],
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
    nearMisses: ['beetle', 'bird', 'flamingo', 'goose', 'ladybird', 'owl', 'parrot'],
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

/**
 * Model-labelled likenesses that cut across kinds. Beside an apple, a strawberry and a fire
 * engine, a pear is fairly the odd one out, since all the rest are red.
 */
// prettier-ignore
export const LIKENESSES: Readonly<Record<string, readonly PictureId[]>> = {
  red: [
    'accordion', 'apple', 'boat', 'car', 'chocolate', 'drum', 'fire_engine', 'guitar', 'ladybird',
    'peach', 'rocket', 'rose', 'screwdriver', 'speedboat', 'strawberry', 'violin',
  ],
  yellowOrOrange: [
    'carrot', 'flower', 'helicopter', 'horse', 'ice_cream', 'lemon', 'leopard', 'lorry', 'onion',
    'orange', 'peach', 'pineapple', 'pufferfish', 'saxophone', 'speedboat', 'stripy_fish',
    'sunflower', 'tiger', 'trumpet',
  ],
  green: ['beetle', 'broccoli', 'caterpillar', 'lettuce', 'parrot', 'peacock', 'pear', 'tractor'],
  blue: [
    'bird', 'blue_whale', 'bus', 'cap', 'coat', 'cupcake', 'dolphin', 'dress', 'ferry', 'fish',
    'jeans', 'peacock', 'plane', 'ship', 'shorts', 'small_plane', 'spanner', 't_shirt',
  ],
  pink: ['blossom', 'flamingo', 'garlic', 'hibiscus', 'lollipop', 'lotus', 'peach', 'pig', 'tulip'],
  brown: [
    'banjo', 'beaver', 'biscuit', 'canoe', 'chocolate', 'deer', 'doughnut', 'goat', 'grasshopper',
    'hammer', 'horse', 'ice_cream', 'kangaroo', 'monkey', 'onion', 'owl', 'pickaxe', 'potato',
    'pufferfish', 'rooster', 'saw', 'squirrel', 'turkey', 'violin',
  ],
  blackGreyOrWhite: [
    'ambulance', 'ant', 'badger', 'bus', 'cow', 'flying_saucer', 'garlic', 'goose', 'motorboat',
    'plane', 'police_car', 'saw', 'shark', 'sheep', 'skunk', 'spanner', 'spider', 'van',
  ],
  round: [
    'apple', 'biscuit', 'blossom', 'doughnut', 'drum', 'flower', 'flying_saucer', 'ladybird',
    'lollipop', 'onion', 'orange', 'peach', 'potato', 'pufferfish', 'sunflower',
  ],
  leafy: [
    'apple', 'broccoli', 'carrot', 'hibiscus', 'lemon', 'lettuce', 'orange', 'peach', 'pineapple',
    'rose', 'strawberry', 'sunflower', 'tulip',
  ],
  striped: ['badger', 'boat', 'lollipop', 'skunk', 'stripy_fish', 'tiger'],
  wooden: ['banjo', 'canoe', 'guitar', 'hammer', 'pickaxe', 'saw', 'violin'],
  metal: ['hammer', 'pickaxe', 'saw', 'saxophone', 'screwdriver', 'spanner', 'trumpet'],
  winged: [
    'beetle', 'bird', 'flamingo', 'goose', 'grasshopper', 'ladybird', 'owl', 'parrot', 'peacock',
    'plane', 'rooster', 'small_plane', 'turkey',
  ],
  flies: [
    'beetle', 'bird', 'flamingo', 'flying_saucer', 'goose', 'helicopter', 'ladybird', 'owl',
    'parrot', 'plane', 'rocket', 'small_plane',
  ],
  onOrInWater: [
    'blue_whale', 'boat', 'canoe', 'dolphin', 'ferry', 'fish', 'flamingo', 'goose', 'motorboat',
    'pufferfish', 'shark', 'ship', 'speedboat', 'stripy_fish',
  ],
  hasAnEngine: [
    'ambulance', 'bus', 'car', 'ferry', 'fire_engine', 'flying_saucer', 'helicopter', 'lorry',
    'motorboat', 'plane', 'police_car', 'rocket', 'ship', 'small_plane', 'speedboat', 'tractor',
    'van',
  ],
  seenFromTheSide: [
    'ambulance', 'ant', 'badger', 'beaver', 'bird', 'blue_whale', 'bus', 'car', 'caterpillar',
    'cow', 'deer', 'dolphin', 'fire_engine', 'fish', 'flamingo', 'goat', 'goose', 'grasshopper',
    'helicopter', 'horse', 'kangaroo', 'leopard', 'lorry', 'monkey', 'parrot', 'pig', 'police_car',
    'pufferfish', 'rooster', 'shark', 'sheep', 'skunk', 'squirrel', 'stripy_fish', 'tiger',
    'tractor', 'turkey', 'van',
  ],
};
