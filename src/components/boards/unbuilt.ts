import type { PuzzleView } from './contract';

/** Holds the registry place of a board that is not built yet. */
export const unbuiltView = {
  Board: () => null,
  Example: () => null,
  Emblem: () => null,
} satisfies PuzzleView<unknown>;
