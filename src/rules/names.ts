import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 20;
const MAX_TYPED_UNITS = 200;

export type NameProblem = 'empty' | 'tooLong' | 'taken';
export type NameResult = { ok: true; name: string } | { ok: false; problem: NameProblem };

// Controls, broken surrogates, zero-width spaces and direction overrides. Joiners stay, since
// emoji and Persian need them.
const STRAY = /(?!\s)[\p{Cc}\p{Cs}\u200B\u2060\u202A-\u202E\u2066-\u2069]/gu;
const GAPS = /[\s\u2800\u3164]+/g;
const UNSEEN = /\p{Default_Ignorable_Code_Point}/gu;
const CURLY_APOSTROPHES = /[\u2018\u2019]/g;
const VISIBLE = /[^\s\p{M}]/u;

function tidy(text: string): string {
  return text.replace(STRAY, '').replace(GAPS, ' ').trim().normalize('NFC');
}

/** The same for names that read the same. Upper case comes last, so that ß meets SS. */
function fold(name: string): string {
  const plain = name.replace(UNSEEN, '').replace(CURLY_APOSTROPHES, "'").normalize('NFKC');
  return tidy(plain.toLowerCase().toUpperCase());
}

export function parseName(typed: string, takenNames: readonly string[]): NameResult {
  if (typed.length > MAX_TYPED_UNITS) return { ok: false, problem: 'tooLong' };
  const name = tidy(typed);
  const folded = fold(name);
  if (!VISIBLE.test(folded)) return { ok: false, problem: 'empty' };
  if (countGraphemes(name) > MAX_NAME_LENGTH) return { ok: false, problem: 'tooLong' };
  if (takenNames.some((taken) => fold(taken) === folded)) return { ok: false, problem: 'taken' };
  return { ok: true, name };
}
