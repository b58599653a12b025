import type { Random } from '@/lib/random';

/** Side `a` moves first. */
export type Side = 'a' | 'b';
export type Outcome = Side | 'draw';

export interface Position {
  turn: Side;
  /** The side to move has just earned another go. */
  goAgain: boolean;
}

/** The rules of one game. A move is a number whose meaning is the game's own. */
export interface Game<State extends Position> {
  start(random: Random): State;
  /** Empty once the game is over. */
  legalMoves(state: State): number[];
  /** Takes a legal move only. */
  play(state: State, move: number): State;
  outcome(state: State): Outcome | null;
}

export function otherSide(side: Side): Side {
  return side === 'a' ? 'b' : 'a';
}
