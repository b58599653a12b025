import { pictureName } from '@/content/pictures';
import { say } from '@/i18n';
import type { Entry } from '@/puzzles/contract';
import { isGap, type Gap, type Token } from '@/puzzles/equationFill/lines';
import { isSign } from '@/puzzles/equationFill/sums';

const NAMES = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divide',
  '=': 'equals',
  '(': 'open',
  ')': 'close',
} as const;

export function spokenToken(token: Token): string {
  if (typeof token === 'number') return String(token);
  if (!isGap(token)) return say({ key: `equation_fill.spoken.${NAMES[token]}` });
  if (token.picture) return pictureName(token.picture);
  return say({ key: `equation_fill.spoken.${isSign(token.right) ? 'sign' : 'number'}` });
}

/** A gap is read with its whole sum, so a screen reader needs one stop for each. */
export function gapLabel({ picture }: Gap, spokenSum: string, entry: Entry | undefined): string {
  const sum = picture
    ? say({
        key: 'equation_fill.pictureIn',
        values: { picture: pictureName(picture), sum: spokenSum },
      })
    : spokenSum;
  return entry === undefined
    ? say({ key: 'equation_fill.emptyGap', values: { sum } })
    : say({ key: 'equation_fill.filledGap', values: { sum, entry } });
}
