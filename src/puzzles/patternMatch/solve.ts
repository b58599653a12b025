import { allDifferent, at, range } from '@/lib/lists';

import { valuesOf, type FeatureValue, type Figure } from '../figures';
import { SIDE, type FigureRound, type PatternRound, type Rule } from './round';

type Values = readonly FeatureValue[];

/** The slots of the grid's row that holds this slot. */
export function rowThrough(slot: number): number[] {
  return range(SIDE).map((column) => slot - (slot % SIDE) + column);
}

export function columnThrough(slot: number): number[] {
  return range(SIDE).map((row) => row * SIDE + (slot % SIDE));
}

function repeatsEvery(period: number, items: readonly unknown[]): boolean {
  return items.every((item, index) => item === items[index % period]);
}

function changesIn(numbers: readonly number[]): number[] {
  return numbers.slice(1).map((number, before) => number - at(numbers, before));
}

function rowsOf(values: Values): Values[] {
  return range(SIDE).map((row) => values.slice(row * SIDE, (row + 1) * SIDE));
}

const HOLDS: Record<Rule['way'], (values: Values) => boolean> = {
  grows: (values) => changesIn(values.map(Number)).every((change) => change === 1),
  shrinks: (values) => changesIn(values.map(Number)).every((change) => change === -1),
  turns(values) {
    const ways = valuesOf('facing');
    const changes = changesIn(values.map((value) => ways.indexOf(value)));
    const turns = changes.map((change) => (change + ways.length) % ways.length);
    return repeatsEvery(1, turns);
  },
  alternates: (values) => repeatsEvery(2, values),
  rows: (values) => rowsOf(values).every((row) => repeatsEvery(1, row)),
  columns: (values) => repeatsEvery(SIDE, values),
  once: (values) => new Set(values).size === SIDE && rowsOf(values).every(allDifferent),
  adds: (values) =>
    rowsOf(values).every(([first, second, total]) => Number(first) + Number(second) === total),
};

/** The first rule that would not hold with this figure in the gap. */
export function ruleBrokenBy(option: Figure, { slots, rules }: FigureRound): Rule | undefined {
  return rules.find(
    ({ feature, way }) => !HOLDS[way](slots.map((slot) => (slot ?? option)[feature])),
  );
}

function fits(round: PatternRound, index: number): boolean {
  if (round.shows !== 'repeat') return !ruleBrokenBy(at(round.options, index), round);
  const filled = round.slots.map((slot) => slot ?? at(round.options, index));
  return repeatsEvery(round.period, filled);
}

export function hasOneAnswer(round: PatternRound): boolean {
  return range(round.options.length).filter((index) => fits(round, index)).length === 1;
}

export function rightOption(round: PatternRound): number {
  return round.options.findIndex((_, index) => fits(round, index));
}
