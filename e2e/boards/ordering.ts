import type { Hands } from '../support/puzzles';
import { tileHands } from './tiles';

type Gesture = Hands<unknown>['tap'];

function orTickingOff(gesture: Gesture): Gesture {
  return (app, move, round, answer) => {
    const [part] = Object.keys(move);
    return part.startsWith('clue') ? app.tap(`board-${part}`) : gesture(app, move, round, answer);
  };
}

export const orderingHands: Hands<unknown> = {
  tap: orTickingOff(tileHands.tap),
  drag: orTickingOff(tileHands.drag),
};
