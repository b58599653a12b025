import * as v from 'valibot';

import type { Random } from '@/lib/random';

import type { Part } from './contract';

/** A ladybird. Its colour follows its shell, so colour alone never tells two apart. */
export const figureSchema = v.object({
  shell: v.picklist(['spots', 'stars', 'hearts']),
  /** How many shapes are on the shell. */
  count: v.picklist([1, 2, 3, 4, 5, 6]),
  /** In clockwise order. */
  facing: v.picklist(['up', 'right', 'down', 'left']),
  perch: v.picklist(['leaf', 'flower', 'log']),
  feet: v.picklist(['bare', 'boots', 'threeBoots']),
  eyes: v.picklist(['open', 'shut', 'winking']),
  feelers: v.picklist(['straight', 'curly']),
});

export type Figure = v.InferOutput<typeof figureSchema>;
export type Feature = keyof Figure;
export type FeatureValue = Figure[Feature];

export const FEATURES = v.keyof(figureSchema).options;

/** The features that show at a glance, even on a small card. */
export const BOLD_FEATURES = ['shell', 'count', 'facing', 'perch'] as const;

export function valuesOf(feature: Feature): readonly FeatureValue[] {
  return figureSchema.entries[feature].options;
}

/** `value` must be one of the feature's own. */
export function withFeature(figure: Figure, feature: Feature, value: FeatureValue): Figure {
  return { ...figure, [feature]: value };
}

/** A figure with nothing quirky about it, for a round to vary. */
export function plainFigure(random: Random): Figure {
  const { shell, perch, feelers } = figureSchema.entries;
  return {
    shell: random.pick(shell.options),
    count: random.pick([2, 3, 4] as const),
    facing: 'up',
    perch: random.pick(perch.options),
    feet: 'bare',
    eyes: 'open',
    feelers: random.pick(feelers.options),
  };
}

/** Names a figure's value of one feature, as the words for it are filed: `shell.stars`. */
export function traitOf(figure: Figure, feature: Feature): string {
  return `${feature}.${figure[feature]}`;
}

/** In a hint's focus, this picks the feature out on every lit figure. */
export function featurePart(feature: Feature): Part {
  return `feature-${feature}`;
}

export function featureLitOn(part: Part, focus: readonly Part[]): Feature | undefined {
  if (!focus.includes(part)) return undefined;
  return FEATURES.find((feature) => focus.includes(featurePart(feature)));
}
