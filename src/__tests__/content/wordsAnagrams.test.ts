import { PICTURED_WORDS } from '@/content/pictures';
import { BLOCKED_WORDS } from '@/content/words/blockList';
import { DEFINITIONS } from '@/content/words/meanings';
import unscramblable from '@/content/words/unscramblable.json';
import { wordsIn } from '@/content/words/wordFile';
import { canScramble, gradeOf } from '@/content/words/words';

import { dictionary, LISTED_WORDS } from './dictionary';

// A word, then its anagrams that fit neither its picture nor its definition (model-labelled).
// If a new rival could fit, or is rude, list the word in unscramblable.json instead.
const HARMLESS_RIVALS = `
  ant/tan antler/learnt/rental arm/ram/mar ascend/dances badger/barged/garbed bat/tab bear/bare
  bread/beard/bared bus/sub candle/lanced car/arc castle/cleats cat/act cellar/recall/caller
  circle/cleric cloud/could coat/taco coin/icon deer/reed dentist/stinted desert/rested/deters
  dessert/deserts detour/routed/toured dice/iced dog/god donate/atoned door/odor
  drawer/reward/redraw/warred ear/are/era edible/belied escape/peaces finger/fringe fire/rife
  flicker/fickler forest/fortes/foster/softer gallery/largely/allergy garden/danger/ranged/gander
  goat/toga heart/earth ignore/region kitchen/thicken ladder/larded leaf/flea leg/gel
  lion/loin lobster/bolster map/amp medal/lamed migrate/ragtime minute/minuet
  nectar/canter/recant/trance nest/sent/nets/tens nose/ones/noes/eons one/eon owl/low
  oyster/storey parent/entrap peach/cheap plane/panel/penal recent/centre/center recipe/pierce
  ring/grin rock/cork salt/last/slat sapling/lapsing saw/was search/arches seldom/models
  shark/harks shovel/hovels sleeve/levees slide/delis/idles/sidle snake/sneak
  spider/prides/prised sprint/prints stable/tables/ablest/bleats
  star/arts/rats/tars/tsar statue/astute stream/master stumble/tumbles ten/net two/tow/wot
  wand/dawn wolf/flow/fowl
`
  .trim()
  .split(/\s+/)
  .flatMap((entry) => {
    const [word, ...rivals] = entry.split('/');
    return rivals.map((rival) => `${word}/${rival}`);
  });

const WORDS_WITH_A_CLUE = new Set([
  ...PICTURED_WORDS.map(({ word }) => word).filter((word) => word.length <= 6),
  ...DEFINITIONS.map(({ word }) => word).filter((word) => [6, 7].includes(word.length)),
]);

const lettersOf = (word: string) => [...word].sort().join('');

describe('canScramble', () => {
  it('refuses a word whose rival fits its picture, and allows one whose rival does not', () => {
    expect(canScramble('lemon')).toBe(false);
    expect(canScramble('cat')).toBe(true);
  });

  it('refuses every word whose letters spell a blocked word or its plural', () => {
    const rude = new Set(BLOCKED_WORDS.flatMap((word) => [word, `${word}s`]).map(lettersOf));
    const risky = LISTED_WORDS.filter((word) => word.length <= 7 && rude.has(lettersOf(word)));
    expect(risky.filter(canScramble)).toEqual([]);
  });

  it('allows a word only when each of its rivals has been judged harmless', () => {
    const anagrams = new Map<string, string[]>();
    for (const word of dictionary(['english', 'british', 'american'])) {
      const letters = lettersOf(word);
      anagrams.set(letters, [...(anagrams.get(letters) ?? []), word]);
    }
    const rivals = [...WORDS_WITH_A_CLUE]
      .filter(canScramble)
      .flatMap((word) =>
        (anagrams.get(lettersOf(word)) ?? [])
          .filter((rival) => rival !== word)
          .map((rival) => `${word}/${rival}`),
      );
    expect(rivals.sort()).toEqual([...HARMLESS_RIVALS].sort());
  });

  it('sets aside only listed words short enough for a scramble', () => {
    expect(wordsIn(unscramblable).filter((word) => word.length > 7 || !gradeOf(word))).toEqual([]);
  });
});
