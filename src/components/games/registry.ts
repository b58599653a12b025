import type { Position } from '@/games/contract';
import type { GameKind, StateOf } from '@/games/registry';

import type { GameView } from './contract';
import { DotsAndBoxesBoard } from './dotsAndBoxes/Board';
import { DotsAndBoxesEmblem, FourInARowEmblem, MemoryEmblem, UltimateEmblem } from './emblems';
import { FourInARowBoard } from './fourInARow/Board';
import { MemoryBoard } from './memory/Board';
import { UltimateBoard } from './ultimateTicTacToe/Board';

const VIEWS: { [Kind in GameKind]: GameView<StateOf<Kind>> } = {
  ultimate_ttt: { Board: UltimateBoard, Emblem: UltimateEmblem },
  memory: { Board: MemoryBoard, Emblem: MemoryEmblem },
  dots_boxes: { Board: DotsAndBoxesBoard, Emblem: DotsAndBoxesEmblem },
  four_row: { Board: FourInARowBoard, Emblem: FourInARowEmblem },
};

/** Give a board only states from `gameFor` of the same kind, which the compiler cannot check. */
export function gameViewFor(kind: GameKind): GameView<Position> {
  return VIEWS[kind] as GameView<Position>;
}
