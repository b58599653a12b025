import { at, sum } from '@/lib/lists';

import type { GridRound, Line } from './round';

/** A line with one gap settles that gap. */
export interface LastGap {
  kind: 'lastGap';
  cell: number;
  line: Line;
}

/** Only one pair of unused digits fits `line`, and `crossing` rules out the other way round. */
export interface OnlyPair {
  kind: 'onlyPair';
  cell: number;
  line: Line;
  crossing: Line;
  /** The digit of the pair that cannot go in `cell`. */
  partner: number;
}

export type Deduction = LastGap | OnlyPair;

/** What a child can see of a line: its gaps, and what they must add up to. */
interface OpenLine {
  line: Line;
  gaps: number[];
  needs: number;
}

/** Whether `count` different digits from a list add up to `total`. */
function canMake(total: number, count: number, digits: readonly number[]): boolean {
  if (count === 1) return digits.includes(total);
  return digits.some((digit, index) => canMake(total - digit, count - 1, digits.slice(index + 1)));
}

function onlyPairFor(cell: number, lines: OpenLine[], unused: number[]): OnlyPair | undefined {
  const through = lines.filter(({ gaps }) => gaps.includes(cell));
  for (const along of through) {
    if (along.gaps.length !== 2) continue;
    const { needs } = along;
    const pair = unused.filter((digit) => digit * 2 !== needs && unused.includes(needs - digit));
    if (pair.length !== 2) continue;

    const across = at(through, along === through[0] ? 1 : 0);
    const others = unused.filter((digit) => !pair.includes(digit));
    const partner = pair.find(
      (digit) => !canMake(across.needs - digit, across.gaps.length - 1, others),
    );
    if (partner !== undefined) {
      return { kind: 'onlyPair', cell, line: along.line, crossing: across.line, partner };
    }
  }
  return undefined;
}

/** The easiest way to settle one of the `wanted` cells while the `open` ones are unknown. */
export function deduce(
  { numbers, eachOnce }: GridRound,
  lines: Line[],
  open: number[],
  wanted: number[],
): Deduction | undefined {
  const numberIn = (cell: number): number => at(numbers, cell);
  const isOpen = (cell: number): boolean => open.includes(cell);
  const openLines: OpenLine[] = [];
  for (const line of lines) {
    const gaps = line.cells.filter(isOpen);
    if (gaps.length === 1 && wanted.includes(at(gaps, 0))) {
      return { kind: 'lastGap', cell: at(gaps, 0), line };
    }
    openLines.push({ line, gaps, needs: sum(gaps.map(numberIn)) });
  }
  if (!eachOnce) return undefined;

  const unused = open.map(numberIn);
  for (const cell of wanted) {
    const deduction = onlyPairFor(cell, openLines, unused);
    if (deduction) return deduction;
  }
  return undefined;
}

/** Every deduction is forced, so a grid that they finish has one answer. */
export function canBeDeduced(round: GridRound, lines: Line[]): boolean {
  let open = round.gaps;
  while (open.length > 0) {
    const deduction = deduce(round, lines, open, open);
    if (!deduction) return false;
    open = open.filter((cell) => cell !== deduction.cell);
  }
  return true;
}
