import { at } from '@/lib/lists';
import { retry, type Random } from '@/lib/random';

import type { Difficulty } from '../contract';
import { COLOURS, MAX_SPAN, type RotationRound } from './round';
import {
  longestLine,
  looksLike,
  mirrored,
  shapeOf,
  spacesBeside,
  spanOf,
  turnsOf,
  type Shape,
  type Square,
} from './shape';

interface Level {
  squares: readonly number[];
  options: number;
  /** The quarter turns that may lead from the model to the answer. */
  turns: readonly number[];
  /** Every shape comes with its mirror image, so a pair never gives the answer away. */
  mirrors: boolean;
  /** Plain rivals have another longest line than the model; near ones have one square moved. */
  rivals: 'plain' | 'any' | 'near';
}

const LEVELS: Record<Difficulty, Level> = {
  1: { squares: [4, 5], options: 3, turns: [1, 3], mirrors: false, rivals: 'plain' },
  2: { squares: [5], options: 4, turns: [1, 2, 3], mirrors: false, rivals: 'any' },
  3: { squares: [5], options: 4, turns: [1, 2, 3], mirrors: true, rivals: 'any' },
  4: { squares: [6], options: 4, turns: [1, 2, 3], mirrors: true, rivals: 'near' },
  5: { squares: [7], options: 6, turns: [1, 2, 3], mirrors: true, rivals: 'near' },
};

function grown(from: readonly Square[], count: number, random: Random): Square[] {
  const squares = [...from];
  while (squares.length < count) {
    const next = retry(() => {
      const spaces = spacesBeside(random.pick(squares), squares);
      return spaces.length > 0 ? random.pick(spaces) : undefined;
    });
    squares.push(next);
  }
  return squares;
}

const FIRST_SQUARE = [{ x: 0, y: 0 }];
/** A few cores have too few near misses, and are given up after this many draws. */
const MAX_DRAWS = 12;

function includesAny(turns: readonly Shape[], shapes: readonly Shape[]): boolean {
  return shapes.some((shape) => turns.some((turn) => looksLike(shape, turn)));
}

/** Unlike every taken shape, turned or flipped. Where mirrors are due, it must have one. */
function canJoin(shape: Shape, taken: readonly Shape[], level: Level): boolean {
  const twins = [...taken, ...taken.map(mirrored), ...(level.mirrors ? [mirrored(shape)] : [])];
  return spanOf(shape) <= MAX_SPAN && !includesAny(turnsOf(shape), twins);
}

function tryRound(
  level: Level,
  earlierModels: readonly Shape[],
  random: Random,
): Omit<RotationRound, 'colour'> | undefined {
  const count = random.pick(level.squares);
  const core = grown(FIRST_SQUARE, count - 1, random);
  const model = shapeOf(grown(core, count, random));
  const turns = turnsOf(model);
  const answer = at(turns, random.pick(level.turns));
  if (looksLike(answer, model) || includesAny(turns, earlierModels)) return undefined;
  if (!canJoin(model, [], level)) return undefined;

  const taken = [model];
  const line = longestLine(model);
  const needed = level.mirrors ? level.options / 2 : level.options;
  for (let draws = 0; taken.length < needed; draws++) {
    if (draws === MAX_DRAWS) return undefined;
    const rival = shapeOf(grown(level.rivals === 'near' ? core : FIRST_SQUARE, count, random));
    const tooAlike = level.rivals === 'plain' && longestLine(rival) === line;
    if (!tooAlike && canJoin(rival, taken, level)) taken.push(rival);
  }

  const wrong = [...taken.slice(1), ...(level.mirrors ? taken.map(mirrored) : [])];
  const options = [answer, ...wrong.map((shape) => random.pick(turnsOf(shape)))];
  return { model, options: random.shuffle(options) };
}

export function generate(difficulty: Difficulty, random: Random): RotationRound[] {
  const rounds: RotationRound[] = [];
  // One round in each colour, so that a child sees at once when the next has come.
  for (const colour of random.shuffle(COLOURS)) {
    const models = rounds.map(({ model }) => model);
    rounds.push({ ...retry(() => tryRound(LEVELS[difficulty], models, random)), colour });
  }
  return rounds;
}
