import type { PictureId } from './pictures';

// Ids are saved in families' pages: add new ones freely, but never rename or remove one.
// Each id needs a backdrop in src/components/art/scenes, drawn to suit its zones.
export const SCENE_IDS = ['farm', 'pond', 'seaside', 'reef', 'safari', 'camp', 'winter'] as const;
export type SceneId = (typeof SCENE_IDS)[number];

/** Every scene is laid out in this box. One unit is one point on a small phone. */
export const SCENE = { width: 336, height: 200 } as const;

/** What holds a thing up. One that flies or swims is `free`. */
export const FOOTINGS = ['ground', 'water', 'perch', 'free'] as const;
type Footing = (typeof FOOTINGS)[number];

type Centre = readonly [x: number, y: number];

/** A part of a scene and what belongs there. No picture is in two zones of one scene. */
export interface Zone {
  footing: Footing;
  size: number;
  centres: readonly Centre[];
  pictures: readonly PictureId[];
}

function zone(footing: Footing, size: number, centres: Centre[], pictures: PictureId[]): Zone {
  return { footing, size, centres, pictures };
}

const SUNS: PictureId[] = ['sun', 'sun_and_cloud'];
const CLOUDS: PictureId[] = ['cloud', 'rain_cloud'];
const AIRCRAFT: PictureId[] = ['plane', 'small_plane', 'helicopter'];
const BOATS: PictureId[] = ['boat', 'speedboat', 'motorboat'];
const WATER_BIRDS: PictureId[] = ['duck', 'swan', 'goose'];
const SHELLFISH: PictureId[] = ['crab', 'lobster', 'shell', 'oyster'];
const WOODLAND_ANIMALS: PictureId[] = ['badger', 'skunk', 'rabbit', 'hedgehog', 'beaver'];
const SMALL_PLANTS: PictureId[] = ['tulip', 'rose', 'clover', 'shamrock', 'mushroom'];

/** The first zone of a scene is its heart, which no page leaves empty. */
// prettier-ignore
export const SCENES: Record<SceneId, Readonly<Record<string, Zone>>> = {
  farm: {
    pasture: zone('ground', 46, [[198, 86], [250, 106], [304, 128], [172, 134]],
      ['cow', 'horse', 'sheep', 'ram', 'goat', 'llama', 'pig']),
    sun: zone('free', 40, [[306, 26]], SUNS),
    clouds: zone('free', 42, [[122, 25]], CLOUDS),
    sky: zone('free', 36, [[184, 32], [246, 24]], [...AIRCRAFT, 'kite', 'balloon']),
    roof: zone('perch', 32, [[56, 28]], ['rooster', 'bird', 'owl']),
    lane: zone('ground', 46, [[138, 76]], ['tractor', 'van', 'lorry']),
    hilltop: zone('ground', 50, [[302, 74]], ['tree', 'pine', 'house']),
    yard: zone('ground', 36, [[26, 116], [72, 130], [118, 122]],
      ['dog', 'poodle', 'goose', 'turkey', 'rabbit', 'cat']),
    pond: zone('water', 34, [[220, 164], [264, 172]], ['duck', 'swan', 'lotus', 'otter']),
    straw: zone('ground', 28, [[30, 168], [80, 175]],
      ['chick', 'hatching_chick', 'nest', 'empty_nest', 'basket', 'mouse']),
    verge: zone('ground', 30, [[146, 178], [313, 176]], [...SMALL_PLANTS, 'sunflower']),
  },
  pond: {
    water: zone('water', 38, [[132, 120], [178, 142], [224, 121], [268, 135]],
      [...WATER_BIRDS, 'otter', 'lotus', 'canoe', 'boat']),
    sun: zone('free', 40, [[236, 25]], SUNS),
    clouds: zone('free', 42, [[300, 28]], CLOUDS),
    treetop: zone('free', 26, [[30, 26]], ['apple', 'pear', 'cherries']),
    branch: zone('perch', 34, [[76, 54], [120, 50]], ['owl', 'bird', 'squirrel', 'nest', 'empty_nest']),
    air: zone('free', 28, [[178, 30], [310, 76]], ['butterfly', 'bee', 'ladybird']),
    farBank: zone('ground', 46, [[194, 75], [256, 73]], ['deer', 'horse', 'tent', 'tree', 'pine']),
    bank: zone('ground', 36, [[72, 102], [26, 132], [314, 120]], [...WOODLAND_ANIMALS, 'log']),
    verge: zone('ground', 29, [[72, 152], [28, 177], [120, 177], [240, 179], [311, 174]],
      [...SMALL_PLANTS, 'snail', 'mouse', 'worm', 'beetle']),
  },
  seaside: {
    dunes: zone('ground', 56, [[302, 116], [194, 134]], ['palm_tree', 'beach_umbrella', 'hut', 'tent']),
    sun: zone('free', 40, [[30, 25]], SUNS),
    clouds: zone('free', 42, [[154, 23]], CLOUDS),
    sky: zone('free', 36, [[94, 25], [228, 27]], [...AIRCRAFT, 'kite', 'parachute']),
    openSea: zone('water', 46, [[60, 69], [182, 67]], ['ship', 'ferry', 'island', 'whale', 'blue_whale']),
    bay: zone('water', 38, [[120, 84], [234, 78]], [...BOATS, 'dolphin', 'canoe']),
    boulder: zone('perch', 36, [[26, 114]], ['seal', 'mermaid', 'bird']),
    tideline: zone('ground', 30, [[84, 136], [136, 132], [248, 128], [36, 172]],
      [...SHELLFISH, 'anchor', 'rock', 'life_ring']),
    sand: zone('ground', 32, [[96, 178], [144, 175], [244, 174], [300, 170]],
      ['bucket', 'ball', 'sun_hat', 'flip_flop', 'sunglasses', 'basket', 'watermelon']),
  },
  reef: {
    shoal: zone('free', 36, [[30, 70], [174, 68], [304, 68], [56, 114], [168, 118], [290, 113]],
      ['fish', 'stripy_fish', 'pufferfish', 'jellyfish', 'squid', 'octopus', 'shrimp', 'seal']),
    surface: zone('perch', 40, [[62, 23], [172, 23], [278, 23]], [...BOATS, 'ship', 'ferry', 'island']),
    deep: zone('free', 56, [[110, 84], [236, 86]], ['whale', 'blue_whale', 'shark', 'dolphin', 'mermaid']),
    seabed: zone('ground', 42, [[30, 160], [216, 146], [308, 160]], ['coral', 'anchor', 'rock', 'bell']),
    sand: zone('ground', 31, [[120, 152], [76, 175], [168, 175], [262, 176]],
      [...SHELLFISH, 'key', 'crown', 'boot']),
  },
  safari: {
    plain: zone('ground', 52, [[80, 86], [136, 78], [190, 100], [252, 110]],
      ['elephant', 'giraffe', 'camel', 'two_humped_camel', 'rhino', 'hippo']),
    sun: zone('free', 40, [[36, 26]], SUNS),
    sky: zone('free', 36, [[104, 24], [170, 26]], [...AIRCRAFT, 'eagle']),
    branch: zone('perch', 34, [[232, 52], [274, 55]], ['monkey', 'parrot', 'nest', 'empty_nest']),
    lodge: zone('ground', 42, [[27, 74]], ['hut', 'palm_tree', 'tent', 'van']),
    grass: zone('ground', 42, [[306, 132], [28, 126], [226, 160]],
      ['leopard', 'tiger', 'deer', 'peacock', 'rock']),
    waterhole: zone('water', 38, [[94, 136], [140, 144]], ['flamingo', 'crocodile', 'duck', 'lotus']),
    verge: zone('ground', 29, [[24, 174], [70, 179], [182, 177], [270, 176], [313, 177]],
      ['snake', 'tortoise', 'grasshopper', 'ant', 'beetle', 'ladybird', 'hibiscus', 'mouse']),
  },
  camp: {
    pitch: zone('ground', 56, [[104, 96]], ['tent', 'van', 'hut']),
    moon: zone('free', 40, [[294, 28]], ['moon', 'full_moon']),
    stars: zone('free', 30, [[28, 26], [84, 38], [136, 23], [238, 25]],
      ['star', 'glowing_star', 'comet', 'planet', 'sparkles', 'satellite']),
    sky: zone('free', 36, [[186, 40]], ['rocket', 'flying_saucer', 'helicopter']),
    treeline: zone('ground', 52, [[32, 86], [304, 86]], ['tree', 'pine', 'house', 'deer']),
    lake: zone('water', 34, [[186, 94], [238, 92]], [...WATER_BIRDS, 'canoe', 'boat']),
    hearth: zone('perch', 36, [[160, 148]], ['fire', 'teapot']),
    clearing: zone('ground', 33, [[112, 162], [206, 146], [69, 146]],
      ['backpack', 'guitar', 'banjo', 'telescope', 'boot', 'basket', 'log']),
    grass: zone('ground', 36, [[25, 134], [260, 135], [310, 136]], [...WOODLAND_ANIMALS, 'owl']),
    verge: zone('ground', 28, [[26, 177], [250, 178], [302, 179]],
      ['mushroom', 'snail', 'mouse', 'tulip', 'rose']),
  },
  winter: {
    slope: zone('ground', 42, [[162, 88], [232, 92], [122, 130], [70, 130]],
      ['snowman', 'sledge', 'deer', 'goat', 'sheep', 'ram', 'horse']),
    sun: zone('free', 40, [[306, 26]], SUNS),
    clouds: zone('free', 42, [[46, 26]], [...CLOUDS, 'snow_cloud']),
    sky: zone('free', 36, [[116, 25], [186, 23], [250, 30]], [...AIRCRAFT, 'eagle', 'parachute']),
    hilltop: zone('ground', 50, [[32, 82], [90, 76], [302, 82]], ['pine', 'house', 'castle', 'tent', 'tractor']),
    ice: zone('ground', 36, [[198, 146], [246, 162], [294, 144]], ['penguin', 'seal', 'ice_skate', 'otter', 'duck']),
    drift: zone('ground', 30, [[24, 134], [40, 177], [96, 176], [148, 176]],
      ['rabbit', 'squirrel', 'bird', 'gloves', 'scarf', 'boot', 'log']),
  },
};

/** Drawn standing, so on water their legs are hidden. */
export const PADDLERS: readonly PictureId[] = ['duck', 'goose'];

/** Pairs that pass for each other at a glance, yet differ in shape and not in colour alone. */
// prettier-ignore
export const LOOK_ALIKES: readonly (readonly [PictureId, PictureId])[] = [
  ['camel', 'two_humped_camel'], ['rhino', 'hippo'], ['tiger', 'leopard'], ['sheep', 'ram'],
  ['badger', 'skunk'], ['chick', 'hatching_chick'], ['swan', 'goose'], ['nest', 'empty_nest'],
  ['whale', 'blue_whale'], ['fish', 'stripy_fish'], ['octopus', 'squid'], ['crab', 'lobster'],
  ['clover', 'shamrock'], ['tulip', 'rose'], ['star', 'glowing_star'], ['rain_cloud', 'snow_cloud'],
  ['cloud', 'rain_cloud'], ['cloud', 'snow_cloud'], ['ship', 'ferry'], ['plane', 'small_plane'],
  ['motorboat', 'speedboat'], ['guitar', 'banjo'],
];

/** Pictures with a front and a back, so that a child sees at once when one has turned round. */
// prettier-ignore
export const PLAINLY_ASYMMETRIC: readonly PictureId[] = [
  'badger', 'beaver', 'camel', 'cat', 'cow', 'deer', 'elephant', 'giraffe', 'goat', 'horse',
  'leopard', 'llama', 'monkey', 'mouse', 'poodle', 'rabbit', 'skunk', 'snake', 'squirrel', 'tiger',
  'two_humped_camel', 'bird', 'duck', 'eagle', 'flamingo', 'goose', 'parrot', 'rooster', 'swan',
  'dolphin', 'seal', 'shark', 'shrimp', 'squid', 'whale', 'moon', 'helicopter', 'kite', 'parachute',
  'plane', 'rocket', 'sledge', 'small_plane', 'telescope',
];
