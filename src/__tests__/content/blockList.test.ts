import { BLOCKED_WORDS } from '@/content/words/blockList';
import { DEFINITIONS } from '@/content/words/meanings';

import { LISTED_WORDS, repeatsIn } from './dictionary';

const BLOCKED = new Set(BLOCKED_WORDS);

describe('the block list', () => {
  it('holds only words that a grid could spell, each once', () => {
    expect(BLOCKED_WORDS.filter((word) => !/^[a-z]{3,}$/.test(word))).toEqual([]);
    expect(repeatsIn(BLOCKED_WORDS)).toEqual([]);
  });

  it.each([
    ['swearing', 'shit bitch bastard'],
    ['mild words', 'damn poo bum fart'],
    ['hurtful words', 'stupid fat ugly hate'],
    ['violence', 'kill die gun bomb'],
    ['drink and drugs', 'beer drunk meth'],
    ['British slang', 'arse bugger git prat'],
    ['misspellings', 'fuk biatch'],
  ])('covers %s', (_kind, examples) => {
    expect(examples.split(' ').filter((word) => !BLOCKED.has(word))).toEqual([]);
  });

  it('blocks no listed word', () => {
    expect(LISTED_WORDS.filter((word) => BLOCKED.has(word))).toEqual([]);
  });

  it('blocks no word of any definition', () => {
    const words = DEFINITIONS.flatMap(({ meaning }) => meaning.split(/,? /));
    expect(words.filter((word) => BLOCKED.has(word))).toEqual([]);
  });
});
