import { at } from '@/lib/lists';

import type { Grid, Rule } from './grid';
import { cellAt } from './round';

/**
 * The index of a clue that adds nothing, or -1. A clue is needed if some way of sharing out the
 * things breaks it and no other. Sets of clues are bit masks, which keeps the search quick.
 */
export function spareClue({ size, columns }: Grid, rules: Rule[]): number {
  const against: number[] = new Array(size * columns.length).fill(0);
  const links = columns.map((): { bit: number; earlier: number; together: boolean }[] => []);
  rules.forEach(({ kind, crosses, columns: linked }, clue) => {
    const bit = 1 << clue;
    for (const cell of crosses) against[cell] = at(against, cell) | bit;
    if (kind !== 'link' && kind !== 'notLink') return;
    const link = { bit, earlier: Math.min(...linked), together: kind === 'link' };
    at(links, Math.max(...linked)).push(link);
  });

  const owners: number[] = [];
  let needed = 0;

  function shareOut(column: number, takenRows: number, brokenSoFar: number): void {
    const linksBack = links[column];
    if (!linksBack) {
      needed |= brokenSoFar;
      return;
    }
    const taken = column % size === 0 ? 0 : takenRows;
    for (let row = 0; row < size; row++) {
      if (taken & (1 << row)) continue;
      let broken = brokenSoFar | at(against, cellAt(size, row, column));
      for (const { bit, earlier, together } of linksBack) {
        if ((owners[earlier] === row) !== together) broken |= bit;
      }
      const breaksSeveral = broken & (broken - 1);
      if (breaksSeveral || broken & needed) continue;
      owners[column] = row;
      shareOut(column + 1, taken | (1 << row), broken);
    }
  }

  shareOut(0, 0, 0);
  return rules.findIndex((_, clue) => !(needed & (1 << clue)));
}
