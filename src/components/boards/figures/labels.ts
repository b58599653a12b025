import { say } from '@/i18n';
import { FEATURES, traitOf, type Figure } from '@/puzzles/figures';

/** What a screen reader says: the bold features, or every one where a small one may matter. */
export function figureLabel(figure: Figure, form: 'label' | 'detailedLabel'): string {
  const traits = FEATURES.map((feature) => [`${feature}Trait`, traitOf(figure, feature)] as const);
  return say({ key: `ladybird.${form}`, values: Object.fromEntries(traits) });
}
