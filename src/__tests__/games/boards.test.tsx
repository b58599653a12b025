import { act, render, screen, userEvent } from '@testing-library/react-native';

import { gameViewFor } from '@/components/games/registry';
import { memory, TURN_BACK } from '@/games/memory';
import { GAME_KINDS, gameFor, type GameKind } from '@/games/registry';

import { after } from './playing';

const { faces } = after(memory, []);
const MISS = [faces.indexOf(0), faces.indexOf(1)];
const MATCH = [faces.indexOf(0), faces.lastIndexOf(0)];

function showBoard(kind: GameKind, moves: number[]) {
  const { Board } = gameViewFor(kind);
  const state = after(gameFor(kind), moves);
  const onMove = jest.fn();
  render(
    <Board
      state={state}
      legalMoves={gameFor(kind).legalMoves(state)}
      names={{ a: 'Pip', b: 'Gran' }}
      frame={{ width: 336, height: 440 }}
      onMove={onMove}
    />,
  );
  return onMove;
}

const spot = (move: number) => screen.getByTestId(`game-move-${move}`);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const TAPS = {
  ultimate_ttt: { moves: [5], illegal: 0, legal: 45 },
  memory: { moves: [0], illegal: 0, legal: 1 },
  dots_boxes: { moves: [0], illegal: 0, legal: 23 },
  four_row: { moves: [3, 3, 3, 3, 3, 3], illegal: 3, legal: 6 },
};

test.each(GAME_KINDS)('%s reports a legal tap and ignores an illegal one', async (kind) => {
  const { moves, illegal, legal } = TAPS[kind];
  const onMove = showBoard(kind, moves);
  await userEvent.press(spot(illegal));
  await userEvent.press(spot(legal));
  expect(onMove.mock.calls).toEqual([[legal]]);
});

test.each<[GameKind, number[], string]>([
  ['ultimate_ttt', [5], 'The top left board, middle right square. Taken by Pip'],
  ['ultimate_ttt', [1, 9, 2, 18, 0], 'The top left board. Won by Pip'],
  ['dots_boxes', [0, 23], 'Line down from row 3, dot 4. Drawn by Gran'],
  ['four_row', [3, 3], 'Column 4. From the bottom: Pip, Gran'],
])('%s speaks the last of the moves %j', (kind, moves, label) => {
  showBoard(kind, moves);
  expect(screen.getByLabelText(/^Last move/)).toHaveAccessibleName(`Last move. ${label}`);
});

describe('Memory Match', () => {
  test('names a card only while it is face up', () => {
    showBoard('memory', [MATCH[0]]);
    expect(spot(MATCH[0])).toHaveAccessibleName(/cow/);
    expect(screen.getAllByLabelText(/^Row \d, column \d\. Face down$/)).toHaveLength(15);
  });

  test('counts each side’s pairs', () => {
    showBoard('memory', MATCH);
    expect(screen.getByTestId('game-score-a')).toHaveAccessibleName('1 pair for Pip');
    expect(screen.getByTestId('game-score-b')).toHaveAccessibleName('0 pairs for Gran');
  });

  test('turns a miss back by itself, once both players have had a look', () => {
    const onMove = showBoard('memory', MISS);
    act(() => jest.advanceTimersByTime(1400));
    expect(onMove).not.toHaveBeenCalled();
    act(() => jest.advanceTimersByTime(200));
    expect(onMove.mock.calls).toEqual([[TURN_BACK]]);
  });

  test('sends nothing after the board has gone', () => {
    const onMove = showBoard('memory', MISS);
    screen.unmount();
    act(() => jest.advanceTimersByTime(5000));
    expect(onMove).not.toHaveBeenCalled();
  });
});
