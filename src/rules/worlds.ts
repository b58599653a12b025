import { at } from '@/lib/lists';

export const WORLD_KEYS = ['schoolhouse', 'cornfield', 'garden', 'pond', 'barn'] as const;
export type WorldKey = (typeof WORLD_KEYS)[number];

export const WORLDS = {
  schoolhouse: { starsToUnlock: 0, puzzleTypes: ['ordering', 'grid_deduction'] },
  cornfield: { starsToUnlock: 0, puzzleTypes: ['number_grid', 'equation_fill'] },
  garden: { starsToUnlock: 6, puzzleTypes: ['word_search', 'scramble', 'vocab_match'] },
  pond: { starsToUnlock: 12, puzzleTypes: ['spot_difference', 'odd_one_out'] },
  barn: { starsToUnlock: 18, puzzleTypes: ['pattern_match', 'rotation'] },
} as const satisfies Record<WorldKey, { starsToUnlock: number; puzzleTypes: readonly string[] }>;

export type PuzzleType = (typeof WORLDS)[WorldKey]['puzzleTypes'][number];

export function puzzleTypesOf(world: WorldKey): readonly PuzzleType[] {
  return WORLDS[world].puzzleTypes;
}

export const PUZZLE_TYPES: readonly PuzzleType[] = WORLD_KEYS.flatMap(puzzleTypesOf);

export function worldOf(type: PuzzleType): WorldKey {
  const homes = WORLD_KEYS.filter((world) => puzzleTypesOf(world).includes(type));
  return at(homes, 0);
}

export function worldsOpenAt(totalStars: number): WorldKey[] {
  return WORLD_KEYS.filter((world) => totalStars >= WORLDS[world].starsToUnlock);
}
