/** One family per weight, because Android ignores `fontWeight` on a bundled font. */
export const fonts = {
  regular: 'Lexend_400Regular',
  semiBold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
} as const;

export const textVariants = {
  display: { font: fonts.bold, size: 30, line: 38 },
  title: { font: fonts.bold, size: 22, line: 28 },
  heading: { font: fonts.semiBold, size: 18, line: 23 },
  label: { font: fonts.semiBold, size: 16, line: 20 },
  body: { font: fonts.regular, size: 16, line: 21 },
} as const;

export type TextVariant = keyof typeof textVariants;

/** System text may grow this much and a small phone still shows board, Hint and Check. */
export const MAX_TEXT_GROWTH = 1.3;
