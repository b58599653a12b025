// Ids are saved in families' pages: add new ones freely, but never rename or remove one.
// Each id needs a line in src/components/art/noto.ts.

/**
 * Pictures whose id is the word that a child says on seeing them, in Britain and America alike.
 * No word may fit a second picture in this list, so it has "owl" but not "bird".
 */
// prettier-ignore
const WORD_PICTURES = [
  // Animals
  'badger', 'bat', 'bear', 'beaver', 'camel', 'cat', 'cow', 'deer', 'dinosaur', 'dog', 'dragon',
  'elephant', 'fox', 'frog', 'giraffe', 'goat', 'hedgehog', 'hippo', 'horse', 'kangaroo', 'koala',
  'lion', 'llama', 'monkey', 'mouse', 'otter', 'panda', 'pig', 'rabbit', 'raccoon', 'rhino',
  'sheep', 'skunk', 'sloth', 'snake', 'squirrel', 'tiger', 'unicorn', 'wolf', 'zebra',
  // Birds
  'chick', 'chicken', 'duck', 'eagle', 'feather', 'flamingo', 'nest', 'owl', 'parrot', 'peacock',
  'penguin', 'swan', 'turkey',
  // Sea life and minibeasts
  'ant', 'bee', 'butterfly', 'crab', 'dolphin', 'fish', 'fly', 'jellyfish', 'lobster', 'octopus',
  'seal', 'shark', 'shell', 'snail', 'spider', 'web', 'whale', 'worm',
  // Plants
  'cactus', 'flower', 'leaf', 'log', 'mushroom', 'tree',
  // Sky and land
  'bubbles', 'cloud', 'fire', 'ice', 'island', 'lightning', 'moon', 'mountain', 'planet', 'rainbow',
  'rock', 'snowflake', 'snowman', 'star', 'sun', 'volcano', 'wave',
  // Food
  'apple', 'banana', 'bread', 'broccoli', 'burger', 'cake', 'carrot', 'cheese', 'cherries',
  'chocolate', 'coconut', 'corn', 'cucumber', 'egg', 'grapes', 'honey', 'juice', 'kiwi', 'lemon',
  'lollipop', 'milk', 'onion', 'orange', 'peach', 'pear', 'pepper', 'pie', 'pineapple', 'pizza',
  'popcorn', 'potato', 'salt', 'sandwich', 'strawberry', 'tomato', 'watermelon',
  // Vehicles and buildings
  'ambulance', 'anchor', 'bike', 'boat', 'bus', 'car', 'castle', 'fountain', 'helicopter', 'house',
  'parachute', 'plane', 'rocket', 'scooter', 'slide', 'tent', 'tractor', 'train', 'van', 'wheel',
  // Clothes
  'boot', 'coat', 'crown', 'dress', 'glasses', 'gloves', 'hat', 'jeans', 'ring', 'scarf', 'shoe',
  'shorts', 'socks',
  // People
  'alien', 'arm', 'baby', 'bone', 'clown', 'ear', 'eye', 'foot', 'ghost', 'hand', 'leg', 'mermaid',
  'nose', 'robot', 'tooth', 'wizard',
  // Things
  'balloon', 'basket', 'bed', 'bell', 'book', 'bow', 'broom', 'bucket', 'camera', 'candle', 'chair',
  'clock', 'coin', 'crayon', 'dice', 'door', 'drum', 'flag', 'guitar', 'hammer', 'heart', 'jar',
  'key', 'kite', 'ladder', 'magnet', 'map', 'medal', 'one', 'pen', 'pencil', 'phone', 'piano',
  'present', 'pumpkin', 'radio', 'ruler', 'saw', 'scissors', 'six', 'soap', 'spoon', 'teapot',
  'telescope', 'ten', 'trophy', 'trumpet', 'two', 'umbrella', 'violin', 'wall', 'wand', 'watch',
  'window',
] as const;

/** Pictures for scenes, kinds and screens, which children name in more than one way. */
// prettier-ignore
const OTHER_PICTURES = [
  // Animals
  'cat_face', 'cow_face', 'crocodile', 'dog_face', 'leopard', 'pig_face', 'polar_bear', 'poodle',
  'rabbit_face', 'ram', 'tortoise', 'two_humped_camel',
  // Birds
  'bird', 'empty_nest', 'goose', 'hatching_chick', 'rooster',
  // Sea life and minibeasts
  'beetle', 'blue_whale', 'caterpillar', 'coral', 'grasshopper', 'ladybird', 'oyster', 'pufferfish',
  'shrimp', 'squid', 'stripy_fish',
  // Plants
  'autumn_leaves', 'blossom', 'clover', 'hibiscus', 'lotus', 'palm_tree', 'pine', 'plant', 'rose',
  'seedling', 'shamrock', 'sprig', 'sunflower', 'tulip', 'wheat',
  // Sky and land
  'comet', 'earth', 'full_moon', 'glowing_star', 'rain_cloud', 'snow_cloud', 'sparkles',
  'sun_and_cloud',
  // Food
  'biscuit', 'cake_slice', 'chestnut', 'cupcake', 'doughnut', 'garlic', 'ice_cream', 'lettuce',
  // Vehicles and buildings
  'canoe', 'ferry', 'fire_engine', 'flying_saucer', 'hut', 'life_ring', 'lorry', 'motorboat',
  'police_car', 'satellite', 'ship', 'sledge', 'small_plane', 'speedboat',
  // Clothes
  'backpack', 'cap', 'flip_flop', 'sun_hat', 'sunglasses', 't_shirt',
  // Things
  'accordion', 'ball', 'banjo', 'beach_umbrella', 'ice_skate', 'pickaxe', 'saxophone',
  'screwdriver', 'spanner', 'teddy',
] as const;

export const PICTURE_IDS = [...WORD_PICTURES, ...OTHER_PICTURES] as const;

export type PictureId = (typeof PICTURE_IDS)[number];

export const PICTURED_WORDS: readonly { word: string; picture: PictureId }[] = WORD_PICTURES.map(
  (picture) => ({ word: picture, picture }),
);

const NAMES_UNLIKE_THE_ID: Partial<Record<PictureId, string>> = {
  cat_face: 'cat',
  cow_face: 'cow',
  dog_face: 'dog',
  pig_face: 'pig',
  rabbit_face: 'rabbit',
  cake_slice: 'slice of cake',
  flip_flop: 'flip-flop',
  hibiscus: 'pink flower',
  lotus: 'water lily',
  pine: 'pine tree',
  sprig: 'green leaves',
  t_shirt: 't-shirt',
  two_humped_camel: 'two-humped camel',
};

/** What a child calls the picture: lower case, with no article. */
export function pictureName(id: PictureId): string {
  return NAMES_UNLIKE_THE_ID[id] ?? id.replaceAll('_', ' ');
}
