import type { Game, Position } from '@/games/contract';
import { seededRandom } from '@/lib/random';

/** The position after some moves, each of which must be legal. */
export function after<State extends Position>(game: Game<State>, moves: readonly number[]): State {
  return moves.reduce(
    (state, move) => {
      expect(game.legalMoves(state)).toContain(move);
      return game.play(state, move);
    },
    game.start(seededRandom('family')),
  );
}
