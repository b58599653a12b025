import { TURN_BACK } from '@/games/memory';
import { gameFor } from '@/games/registry';
import { continuePlay, parsePlay } from '@/games/replay';
import { seededRandom } from '@/lib/random';

import type { App } from './App';

/** Memory is played by someone who never misses, so that nothing waits for cards to turn back. */
function pickMove({ kind, position }, random) {
  const moves = gameFor(kind).legalMoves(position);
  if (kind !== 'memory') return random.pick(moves);
  return (
    moves.find((card) => position.faces[card] === position.faces[position.turned[0]]) ?? moves[0]
  );
}

export async function savedPlay(app: App) {
  await app.find('game-board').waitFor();
  const [{ gameKind, stateJson }] = (await app.database()).contents().family_games;
  return parsePlay(gameKind, stateJson);
}

/** The spots to tap, in order, to play the game on screen to its end. */
export async function tapsToTheEnd(app: App) {
  const random = seededRandom('family');
  const taps = [];
  for (let play = await savedPlay(app); !gameFor(play.kind).outcome(play.position);) {
    const move = pickMove(play, random);
    if (play.kind !== 'memory' || move !== TURN_BACK) taps.push(`game-move-${move}`);
    play = continuePlay(play, move);
  }
  return taps;
}
