import { at } from '@/lib/lists';

import { puzzleTypesOf, WORLD_KEYS, type PuzzleType } from './worlds';

export const WORKBOOK_KEYS = ['starter', ...WORLD_KEYS] as const;
export type WorkbookKey = (typeof WORKBOOK_KEYS)[number];

/** Where a page is among one player's workbooks. The first page has index 0. */
export interface PageAddress {
  workbook: WorkbookKey;
  index: number;
}

/** The worlds take turns, and the first page needs no reading. */
const STARTER_TYPES: readonly PuzzleType[] = [
  'odd_one_out',
  'pattern_match',
  'equation_fill',
  'ordering',
  'word_search',
  'spot_difference',
  'rotation',
  'number_grid',
  'grid_deduction',
  'vocab_match',
];

const FIRST_WORLD_PAGES = 6;
export const FREE_WORLD_PAGES = 3;

export function firstPageCount(workbook: WorkbookKey): number {
  return workbook === 'starter' ? STARTER_TYPES.length : FIRST_WORLD_PAGES;
}

export function puzzleTypeAt({ workbook, index }: PageAddress): PuzzleType {
  const types = workbook === 'starter' ? STARTER_TYPES : puzzleTypesOf(workbook);
  return at(types, index % types.length);
}

export function isFreePage({ workbook, index }: PageAddress): boolean {
  return workbook === 'starter' || index < FREE_WORLD_PAGES;
}
