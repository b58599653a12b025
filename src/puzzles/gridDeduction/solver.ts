import { at } from '@/lib/lists';

import type { Grid, Line, Rule } from './grid';

/** For each cell that is ruled out, the clues that it takes: none if the grid shows it already. */
export type Reasons = (readonly number[] | undefined)[];

/** A line with one cell left, and the clues that rule out the others. */
export interface Deduction {
  line: Line;
  clues: number[];
}

const ON_THE_GRID: readonly number[] = [];

/** What a child can rule out at a glance, from the clues and from marks that are right. */
export function ruleOut(
  { size, rows, columns }: Grid,
  rules: Rule[],
  ticks: number[],
  crosses: number[] = [],
): Reasons {
  const reasons: Reasons = new Array(size * columns.length);
  rules.forEach((rule, clue) => {
    for (const cell of rule.crosses) reasons[cell] ??= [clue];
  });
  for (const cell of crosses) reasons[cell] = ON_THE_GRID;
  for (const { right, wrong } of rows.concat(columns)) {
    if (ticks.includes(right)) for (const cell of wrong) reasons[cell] = ON_THE_GRID;
  }

  rules.forEach(({ kind, columns: linked }, clue) => {
    if (kind !== 'link' && kind !== 'notLink') return;
    function carry(from: Line, to: Line): void {
      const settled = ticks.includes(from.right);
      from.cells.forEach((cell, row) => {
        const twin = at(to.cells, row);
        const reason = reasons[cell];
        if (kind === 'notLink' && settled && cell === from.right) reasons[twin] ??= [clue];
        if (kind !== 'link' || !reason) return;
        // Once one thing has its owner the link is enough, whatever other clues say too.
        if (settled && reasons[twin] !== ON_THE_GRID) reasons[twin] = [clue];
        else reasons[twin] ??= reason.concat(clue);
      });
    }
    const one = at(columns, at(linked, 0));
    const other = at(columns, at(linked, 1));
    carry(one, other);
    carry(other, one);
  });
  return reasons;
}

export function openLines({ rows, columns }: Grid, ticks: number[]): Line[] {
  return rows.concat(columns).filter(({ right }) => !ticks.includes(right));
}

/** Every tick that can be made now. */
export function deductions(grid: Grid, ticks: number[], reasons: Reasons): Deduction[] {
  const isOut = (cell: number): boolean => reasons[cell] !== undefined;
  return openLines(grid, ticks)
    .filter((line) => line.wrong.every(isOut))
    .map((line) => {
      const clues: number[] = [];
      for (const cell of line.wrong) {
        for (const clue of reasons[cell] ?? []) if (!clues.includes(clue)) clues.push(clue);
      }
      return { line, clues };
    });
}
