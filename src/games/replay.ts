import * as v from 'valibot';

import { seededRandom } from '@/lib/random';

import type { Position } from './contract';
import { gameFor, type GameKind } from './registry';

const FORMAT_VERSION = 1;

const recordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), seed: v.string(), moves: v.array(v.number()) }),
);

/** A game so far. Only the seed and the moves are saved, so a loaded position is always legal. */
export interface Play {
  kind: GameKind;
  seed: string;
  moves: number[];
  position: Position;
}

export function startPlay(kind: GameKind, seed: string): Play {
  return { kind, seed, moves: [], position: gameFor(kind).start(seededRandom(seed)) };
}

/** Undefined for an illegal move. */
export function continuePlay(play: Play, move: number): Play | undefined {
  const game = gameFor(play.kind);
  if (!game.legalMoves(play.position).includes(move)) return undefined;
  return { ...play, moves: [...play.moves, move], position: game.play(play.position, move) };
}

export function serialisePlay({ seed, moves }: Play): string {
  return JSON.stringify({ version: FORMAT_VERSION, seed, moves });
}

/** A saved, unfinished game, or undefined if it is damaged in any way. */
export function parsePlay(kind: GameKind, json: string): Play | undefined {
  const record = v.safeParse(recordSchema, json);
  if (!record.success) return undefined;
  const play = record.output.moves.reduce<Play | undefined>(
    (soFar, move) => soFar && continuePlay(soFar, move),
    startPlay(kind, record.output.seed),
  );
  return play && gameFor(kind).outcome(play.position) === null ? play : undefined;
}
