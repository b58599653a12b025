import type { ComponentType } from 'react';

import type { Frame } from '@/components/Measured';
import type { Side } from '@/games/contract';

export interface GameBoardProps<State> {
  state: State;
  /** Empty on the result screen, where the board is only looked at. */
  legalMoves: readonly number[];
  /** For screen readers, to say whose piece is whose. */
  names: Readonly<Record<Side, string>>;
  /** All the room there is. The board is centred in it and never outgrows it. */
  frame: Frame;
  /** The same function on every render. An illegal move is ignored. */
  onMove: (move: number) => void;
}

/** How one game is drawn. */
export interface GameView<State> {
  Board: ComponentType<GameBoardProps<State>>;
  /** The square picture on the hub and the How to play card. */
  Emblem: ComponentType<{ size: number }>;
}
