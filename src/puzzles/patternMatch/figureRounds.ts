import { allDifferent, at, range } from '@/lib/lists';
import { retry, type Random } from '@/lib/random';

import { BOLD_FEATURES, plainFigure, valuesOf, withFeature } from '../figures';
import type { FeatureValue, Figure } from '../figures';
import { LINE_LENGTH, SIDE } from './round';
import type { FigureRound, GridRound, LineRound, Rule } from './round';

export type GridWay = GridRound['rules'][number]['way'];

/** Few enough to tell apart at a glance. */
const SMALL_COUNTS: readonly FeatureValue[] = [1, 2, 3, 4];

/** Three rows of two counts and their total, which fit no simpler rule. */
function sums(random: Random): FeatureValue[] {
  const totals = random.sample([3, 4, 5, 6], SIDE);
  return retry(() => {
    const rows = totals.map((total) => {
      const first = random.int(1, total - 1);
      return [first, total - first, total] as const;
    });
    const climbsEvenly = rows.some(([first, second]) => second === 2 * first);
    const varied = range(SIDE).every((column) => allDifferent(rows.map((row) => row[column])));
    if (climbsEvenly || !varied) return undefined;
    return rows.flat().map((count) => at(valuesOf('count'), count - 1));
  });
}

/** A rule's value in every slot. Two `once` rules of unlike `slant` run along unlike diagonals. */
function valuesFor({ feature, way }: Rule, slant: number, random: Random): FeatureValue[] {
  const all = valuesOf(feature);
  const some = random.sample(feature === 'count' ? SMALL_COUNTS : all, SIDE);
  const line = (from: readonly FeatureValue[], start: number, step: number): FeatureValue[] =>
    range(LINE_LENGTH).map((slot) => at(from, (start + slot * step) % from.length));
  const grid = (down: number, across: number): FeatureValue[] =>
    range(SIDE * SIDE).map((slot) =>
      at(some, (Math.floor(slot / SIDE) * down + slot * across) % SIDE),
    );

  switch (way) {
    case 'grows':
      return line(all, random.int(0, 1), 1);
    case 'shrinks':
      return line(all, random.int(0, 1), 1).reverse();
    case 'turns':
      return line(all, random.int(0, 3), random.pick([1, 3]));
    case 'alternates':
      return line(some.slice(0, 2), 0, 1);
    case 'rows':
      return grid(1, 0);
    case 'columns':
      return grid(0, 1);
    case 'once':
      return grid(1, 1 + (slant % 2));
    case 'adds':
      return sums(random);
  }
}

/** A wrong value that is as likely to be offered beside the right one as the other way round. */
function decoyFor(rule: Rule, values: FeatureValue[], gap: number, random: Random): FeatureValue {
  const right = at(values, gap);
  if (rule.way === 'grows' || rule.way === 'shrinks' || rule.way === 'adds') {
    const neighbours: FeatureValue[] = [2, 1, 4, 3, 6, 5];
    return at(neighbours, Number(right) - 1);
  }
  return random.pick(values.filter((value) => value !== right));
}

/**
 * The options are right or wrong in the first rule, crossed with right or wrong in the rest. So
 * each is as like the others as any, and the hardest rule cannot be skipped.
 */
function lay(rules: Rule[], gap: number, random: Random): Pick<FigureRound, 'slots' | 'options'> {
  const plain = plainFigure(random);
  const slant = random.int(0, 1);
  const tracks = rules.map((rule, index) => valuesFor(rule, slant + index, random));
  const valuesAt = (slot: number): FeatureValue[] => tracks.map((values) => at(values, slot));
  const figureOf = (values: FeatureValue[]): Figure =>
    rules.reduce(
      (made, { feature }, index) => withFeature(made, feature, at(values, index)),
      plain,
    );

  const decoys = rules.map((rule, index) => decoyFor(rule, at(tracks, index), gap, random));
  const sides = [valuesAt(gap), decoys];
  const options = sides.flatMap((first) =>
    sides.map((rest) => figureOf([at(first, 0), ...rest.slice(1)])),
  );
  return {
    slots: at(tracks, 0).map((_, slot) => (slot === gap ? null : figureOf(valuesAt(slot)))),
    options: random.shuffle(options),
  };
}

/** The gap is last: up, right, ?, left, up could as well be "up, then to one side" as a turn. */
export function lineRound(features: readonly Rule['feature'][], random: Random): LineRound {
  const rules = features.map((feature): LineRound['rules'][number] => {
    if (feature === 'count') return { feature, way: random.pick(['grows', 'shrinks'] as const) };
    return { feature, way: feature === 'facing' ? 'turns' : 'alternates' };
  });
  return { shows: 'line', ...lay(rules, LINE_LENGTH - 1, random), rules };
}

export function gridRound(ways: readonly GridWay[], random: Random): GridRound {
  const hasSums = ways.includes('adds');
  const free = random.shuffle(BOLD_FEATURES.filter((name) => !hasSums || name !== 'count'));
  const rules = ways.map((way, index) => ({
    feature: way === 'adds' ? 'count' : at(free, index),
    way,
  }));
  const column = hasSums ? SIDE - 1 : random.int(0, SIDE - 1);
  const gap = random.int(0, SIDE - 1) * SIDE + column;
  return { shows: 'grid', ...lay(rules, gap, random), rules };
}
