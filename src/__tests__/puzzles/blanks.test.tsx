import Ionicons from '@expo/vector-icons/Ionicons';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { viewFor } from '@/components/boards/registry';
import { tones } from '@/config/colors';
import { takeHint } from '@/puzzles/hints';
import { checkPage, playMove, shownAdvice } from '@/puzzles/play';

const single = (first, sign, second, gap) => ({
  kind: 'single',
  sum: { first, sign, second },
  gap,
});
const SUMS = {
  problems: [single(3, '+', 4, 'result'), single(12, '×', 12, 'result'), single(9, '−', 2, 'sign')],
  signs: ['+', '−'],
  largest: 999,
};
const GRID = { size: 2, numbers: [3, 6, 2, 1], gaps: [1, 3], eachOnce: false, largest: 20 };

/** A board wired to the real page logic. */
function open(puzzleType, round, { answer = {}, readOnly = false } = {}) {
  const { Board } = viewFor(puzzleType);
  let progress = { puzzleType, boards: [{ round, answer, marks: [] }], shown: 0, hints: [] };
  const onMove = (maker) => change((page) => playMove(page, maker(page.boards[0].answer)));
  const draw = () => (
    <Board
      {...progress.boards[0]}
      focus={shownAdvice(progress)?.focus ?? []}
      readOnly={readOnly}
      frame={{ width: 336, height: 430 }}
      tone={tones.cornfield}
      onMove={onMove}
    />
  );
  function change(edit) {
    progress = edit(progress);
    screen.rerender(draw());
  }
  render(draw());
  return {
    answer: () => progress.boards[0].answer,
    hint: () => act(() => change(takeHint)),
    check: () => act(() => change((page) => checkPage(page).progress)),
  };
}

const tap = (part) => fireEvent.press(screen.getByTestId(`board-${part}`));
const type = (...keys) => keys.forEach((key) => fireEvent.press(screen.getByTestId(`pad-${key}`)));

beforeAll(() => Ionicons.loadFont());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the pad works at once, on the first empty blank', () => {
  const page = open('equation_fill', SUMS, { answer: { 'gap-0': 7 } });
  type(1, 4, 4);
  expect(page.answer()).toEqual({ 'gap-0': 7, 'gap-1': 144 });
});

test.each([
  [[7, 7, 7], 777],
  [[1, 2, 3, 4], 4],
  [[0, 7], 7],
  [[1, 2, 'erase', 5], 15],
  [[1, 2, 'erase', 'erase', 'erase'], undefined],
])('typing %j where 7 belongs gives %s', (keys, entry) => {
  const page = open('equation_fill', SUMS);
  type(...keys);
  expect(page.answer()).toEqual({ 'gap-0': entry });
});

test('a blank is the same size whatever belongs in it', () => {
  open('equation_fill', SUMS, { readOnly: true });
  const styleOf = (part) => screen.getByTestId(`board-${part}`).props.style;
  expect(styleOf('gap-0')).toEqual(styleOf('gap-1'));
});

test('typing into a blank that was just tapped replaces what it held', () => {
  const page = open('equation_fill', SUMS);
  type(5);
  tap('gap-0');
  type(5, 6);
  expect(page.answer()).toEqual({ 'gap-0': 56 });
});

test('where numbers are small, a second thought replaces the first', () => {
  const page = open('number_grid', GRID);
  type(5, 6);
  tap('cell-3');
  type(1, 0);
  expect(page.answer()).toEqual({ 'cell-1': 6, 'cell-3': 10 });
});

test.each(['hint', 'check'])('a %s selects the mistake, ready to be typed over', (button) => {
  const page = open('equation_fill', SUMS);
  type(8);
  tap('gap-1');
  page[button]();
  type(7);
  expect(page.answer()).toEqual({ 'gap-0': 7 });
});

test('a long number can be typed under a nudge, and over one of two marks', () => {
  const page = open('equation_fill', SUMS, { answer: { 'gap-0': 8, 'gap-1': 9 } });
  page.check();
  tap('gap-1');
  type(1, 4, 4);
  page.hint();
  type(1, 2, 3);
  expect(page.answer()).toEqual({ 'gap-0': 123, 'gap-1': 144 });
});

test('a worked step brings the selection back to its blank', () => {
  const page = open('equation_fill', SUMS);
  page.hint();
  tap('gap-1');
  page.hint();
  expect(screen.getByLabelText(/Chosen/)).toHaveAccessibleName(
    '3 plus 4 equals what. Gap holding 7. Chosen. Hint',
  );
});

test('a missing sign swaps the digits for signs', () => {
  const page = open('equation_fill', SUMS);
  tap('gap-2');
  expect(screen.queryByTestId('pad-1')).toBeNull();
  type('+', '−');
  expect(page.answer()).toEqual({ 'gap-2': '−' });
  type('erase');
  expect(page.answer()).toEqual({});
});

test('a finished board has nothing to tap', () => {
  open('number_grid', GRID, { answer: { 'cell-1': 6, 'cell-3': 1 }, readOnly: true });
  expect(screen.getByTestId('board-cell-1')).toHaveAccessibleName('Row 1, column 2: gap holding 6');
  expect(screen.queryAllByRole('button')).toEqual([]);
});
