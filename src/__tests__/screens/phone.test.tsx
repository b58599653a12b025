import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { GAME_KINDS } from '@/games/registry';
import { range } from '@/lib/lists';
import { DIFFICULTIES } from '@/puzzles/contract';
import { PUZZLE_TYPES, puzzleTypesOf, worldOf } from '@/rules/worlds';
import { Farm } from '@/screens/Farm';
import { checkPage, makeMove, takeHint } from '@/store/play';
import { switchPlayer } from '@/store/family';

import { fillOpenPage } from '../../../dev/autoPlay';
import { createHousehold, paidUp } from '../helpers/household';
import { wrongMove } from '../helpers/mistakes';

const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 336, height: 420 } }, persist() {} };

let complaints;

/** Runs an action, then lays out whatever waits to be measured, as a phone would. */
async function settle(action = () => {}) {
  await act(async () => void (await action()));
  for (let depth = 0; depth < 2; depth++) {
    await act(async () => {
      const waiting = screen.UNSAFE_root.findAll(
        ({ type, props }) => type === 'View' && props.onLayout,
      );
      for (const view of waiting) view.props.onLayout(LAYOUT);
      await jest.advanceTimersByTimeAsync(450);
    });
  }
}

async function press(...testIds) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await settle();
  }
}

async function launch(home) {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  render(<Farm store={home.launch()} />);
  await settle();
  await settle();
}

const expectOnScreen = (testId) => expect(screen.getByTestId(testId)).toBeOnTheScreen();

beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  }
});

afterEach(() => {
  jest.useRealTimers();
  expect(complaints).toEqual([]);
});

it('goes from first launch to a celebration and back to the map', async () => {
  const home = await createHousehold({ players: [] });
  await launch(home);
  fireEvent.changeText(screen.getByTestId('player-name'), 'Pip');
  await press(
    'player-save',
    'map-garden',
    'sleeping-ok',
    'map-starter',
    'workbook-page-1',
    'guide-ok',
  );
  await settle(() => home.dispatch(fillOpenPage()));
  await press('puzzle-check');
  expect(screen.getByTestId('celebration-stars')).toHaveAccessibleName('3 stars');
  await press('celebration-farm');
  expect(screen.getByTestId('map-stars')).toHaveTextContent('3');
});

it.each(PUZZLE_TYPES)('draws %s at every level: hinted, marked and done', async (type) => {
  const home = await createHousehold({ billing: paidUp });
  for (const index of range(6)) await home.solve('starter', index);
  const world = worldOf(type);
  const types = puzzleTypesOf(world);
  await launch(home);
  await press(`map-${world}`, `workbook-page-${types.indexOf(type) + 1}`, 'guide-ok');

  for (const level of DIFFICULTIES) {
    await settle(async () => {
      home.disk.rows('UPDATE workbooks SET difficulty = ?', [level]);
      await home.dispatch(switchPlayer(home.standing.playerId));
      await home.openPage(world, types.indexOf(type) + level * types.length);
      home.dispatch(makeMove(() => wrongMove(home.open.progress)));
      await home.dispatch(checkPage());
      home.dispatch(takeHint());
    });
    expect(home.open.page.difficulty).toBe(level);
    expect(screen.getAllByLabelText(/Look again$/)).not.toEqual([]);
  }
  await settle(() => home.solve(world, home.open.page.index));
  expectOnScreen('puzzle-stars');
});

it("draws the grown-ups' screens", async () => {
  const home = await createHousehold({ players: ['Ada', 'Pip'] });
  const passGate = () =>
    press(
      ...[...`${home.state.gate.question.product}`].map((digit) => `pad-${digit}`),
      'gate-submit',
    );
  await launch(home);
  await press(
    'map-player',
    'players-add',
    'header-back',
    'header-back',
    'map-settings',
    'settings-restore',
  );
  await passGate();
  expect(screen.getByTestId('subscription-status')).toHaveTextContent(/not available/);
  await press('header-back');
  await settle(() => fireEvent.press(screen.getByLabelText('Remove Ada')));
  await passGate();
  await press('confirm-yes', 'players-rename');
  expect(screen.getByTestId('player-name')).toHaveDisplayValue('Pip');
});

it.each(GAME_KINDS)('draws %s, and the back button leaves it for the hub', async (kind) => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launch(await createHousehold({ players: ['Ada', 'Pip'], billing: paidUp }));
  await press('map-games', `hub-${kind}`, 'setup-start', 'game-move-0');
  expectOnScreen('game-banner');
  await settle(listen.mock.lastCall[1]);
  expectOnScreen('hub-resume');
});
