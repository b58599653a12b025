import { NO_BREAK } from '../blanks';

export const SIGNS = ['+', '−', '×', '÷'] as const;
export type Sign = (typeof SIGNS)[number];

/** Two numbers and the sign between them. */
export interface Sum {
  first: number;
  sign: Sign;
  second: number;
}

export function isSign(value: unknown): value is Sign {
  return SIGNS.some((sign) => sign === value);
}

export function resultOf({ first, sign, second }: Sum): number {
  switch (sign) {
    case '+':
      return first + second;
    case '−':
      return first - second;
    case '×':
      return first * second;
    case '÷':
      return first / second;
  }
}

/** With no nought, negative or fraction in a sum, any two of its numbers settle the third. */
export function staysWithin(sum: Sum, most: number): boolean {
  return [sum.first, sum.second, resultOf(sum)].every(
    (number) => Number.isInteger(number) && number >= 1 && number <= most,
  );
}

/** False for the likes of 2 ? 2 = 4, 4 ? 2 = 2 and 7 ? 1 = 7. */
export function hasOneSign(sum: Sum): boolean {
  return SIGNS.filter((sign) => resultOf({ ...sum, sign }) === resultOf(sum)).length === 1;
}

export function written({ first, sign, second }: Sum): string {
  return [first, sign, second].join(NO_BREAK);
}

export function workedOut(sum: Sum): string {
  return [written(sum), '=', resultOf(sum)].join(NO_BREAK);
}
