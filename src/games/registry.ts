import type { Game, Position } from './contract';
import { dotsAndBoxes } from './dotsAndBoxes';
import { fourInARow } from './fourInARow';
import { memory } from './memory';
import { ultimateTicTacToe } from './ultimateTicTacToe';

export const GAME_KINDS = ['ultimate_ttt', 'memory', 'dots_boxes', 'four_row'] as const;

export type GameKind = (typeof GAME_KINDS)[number];

const GAMES = {
  ultimate_ttt: ultimateTicTacToe,
  memory,
  dots_boxes: dotsAndBoxes,
  four_row: fourInARow,
} satisfies Record<GameKind, Game<Position>>;

export type StateOf<Kind extends GameKind> = ReturnType<(typeof GAMES)[Kind]['start']>;

/** Give a game only the states that it made itself. */
export function gameFor(kind: GameKind): Game<Position> {
  return GAMES[kind];
}
