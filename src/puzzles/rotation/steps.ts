import { at, range } from '@/lib/lists';

import { cardPart, chooseCard, chosenCard } from '../choice';
import type { Answer, Part, Step } from '../contract';
import { rightCard, type RotationRound } from './round';
import { isTurnOf, longestLine, looksLike, mirrored, turnsOf, type Shape } from './shape';

/** The model after one, two and three quarter turns. The board shows those that a hint names. */
export const TURN_PARTS: readonly Part[] = range(3).map((index) => `turn-${index + 1}`);

function slipOf(chosen: Shape, model: Shape): 'flipped' | 'otherLine' | 'otherShape' {
  if (isTurnOf(chosen, mirrored(model))) return 'flipped';
  return longestLine(chosen) === longestLine(model) ? 'otherShape' : 'otherLine';
}

export function nextStep(round: RotationRound, answer: Answer): Step {
  const { model, options } = round;
  const right = rightCard(round);
  const chosen = chosenCard(answer);
  const quarters = turnsOf(model).findIndex((turn) => looksLike(turn, at(options, right)));
  const kind = chosen === undefined ? 'open' : slipOf(at(options, chosen), model);
  const line = longestLine(model);
  return {
    id: 'turn',
    nudge: {
      message: { key: `rotation.${kind}.nudge`, values: { line } },
      focus: [...TURN_PARTS, ...Object.keys(answer)],
    },
    worked: {
      message: { key: `rotation.${kind}.worked`, values: { line, count: quarters } },
      focus: [...TURN_PARTS.slice(0, quarters), cardPart(right)],
    },
    move: chooseCard(right, answer),
  };
}
