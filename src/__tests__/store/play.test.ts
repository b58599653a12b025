import { shownAdvice } from '@/puzzles/play';
import { stepOf } from '@/puzzles/progress';
import { checkPage, makeMove, rereadHint, showBoard, takeHint } from '@/store/play';
import { changeSettings } from '@/store/settings';

import { fillOpenPage } from '../../../dev/autoPlay';
import { createHousehold } from '../helpers/household';
import { wrongMove } from '../helpers/mistakes';

let home;

const progress = () => home.open.progress;
const check = () => home.dispatch(checkPage());
const slip = () => home.dispatch(makeMove(() => wrongMove(progress())));
const takeStep = () =>
  home.dispatch(makeMove((answer) => stepOf(progress(), { board: progress().shown, answer }).move));
const markedBoards = () =>
  progress().boards.flatMap(({ marks }, index) => (marks.length ? [index] : []));

// Five rounds, each answered by one move.
beforeEach(async () => {
  home = await createHousehold();
  await home.openPage('starter', 0);
});

describe('Check', () => {
  it('says keep going, and counts no wrong check, when nothing is wrong', async () => {
    takeStep();
    await check();
    expect(progress()).toMatchObject({ remark: 'keepGoing', shown: 1 });
    expect(home.open.page.wrongChecks).toBe(0);
  });

  it('marks every wrong round, turns to the first, and leaves the answers', async () => {
    for (const index of [1, 3]) {
      home.dispatch(showBoard(index));
      slip();
    }
    const answers = progress().boards.map((board) => board.answer);
    expect(markedBoards()).toEqual([]);
    await check();
    await check();
    expect(markedBoards()).toEqual([1, 3]);
    expect(progress().shown).toBe(1);
    expect(progress().boards.map((board) => board.answer)).toEqual(answers);
    expect(home.open.page.wrongChecks).toBe(2);

    takeStep();
    expect(markedBoards()).toEqual([3]);
  });

  it('is the only thing that completes a page, and pays once', async () => {
    home.dispatch(fillOpenPage());
    expect(home.open.page.state).toBe('in_progress');
    const rewards = [...(await Promise.all([check(), check()])), await check()];
    expect(rewards.filter(Boolean)).toHaveLength(1);
    expect(home.standing).toMatchObject({ totalStars: 3, gritPoints: 5 });
  });

  it('stores one grit event for each reason', async () => {
    slip();
    await check();
    home.dispatch(takeHint());
    home.dispatch(fillOpenPage());
    expect(await check()).toMatchObject({ stars: 2, gritBefore: 0, gritAfter: 10 });
    expect(home.disk.contents().grit_events.map(({ reason, points }) => [reason, points])).toEqual([
      ['solved', 5],
      ['retried_after_mistake', 3],
      ['used_hint_then_solved', 2],
    ]);
  });
});

describe('Hint', () => {
  const kinds = () => progress().hints.map((hint) => hint.kind);

  it('nudges, then works the same step if it is still open', () => {
    home.dispatch(takeHint());
    expect(progress().boards[0].answer).toEqual({});
    home.dispatch(takeHint());
    expect(kinds()).toEqual(['nudge', 'worked']);
    expect(progress().boards[0].answer).not.toEqual({});
  });

  it('nudges again once the child has taken the step, and always works the third', () => {
    for (let hints = 0; hints < 2; hints++) {
      home.dispatch(takeHint());
      takeStep();
    }
    home.dispatch(takeHint());
    expect(kinds()).toEqual(['nudge', 'nudge', 'worked']);
  });

  it('stays up where the child is working, right or wrong, and goes when they move on', async () => {
    await home.openPage('starter', 2);
    home.dispatch(takeHint());
    const nudge = shownAdvice(progress());
    const [[gap, right]] = Object.entries(stepOf(progress(), progress().hints[0]).move);
    for (const entry of [(right + 1) % 10, right]) {
      home.dispatch(makeMove(() => ({ [gap]: entry })));
      expect(shownAdvice(progress())).toEqual(nudge);
    }
    takeStep();
    expect(shownAdvice(progress())).toBeUndefined();
  });

  it('turns to a mistake before the round in view', () => {
    home.dispatch(showBoard(3));
    slip();
    home.dispatch(showBoard(0));
    home.dispatch(takeHint());
    expect(progress().shown).toBe(3);
  });

  it('points at Check and spends nothing on a right board', () => {
    home.dispatch(fillOpenPage());
    home.dispatch(takeHint());
    expect([progress().remark, home.open.page.hintsUsed]).toEqual(['ready', 0]);
  });

  it('reads earlier hints again for free, also when none is left', () => {
    const given = [0, 1, 2].map(() => home.dispatch(takeHint()) && shownAdvice(progress()));
    const reread = [takeHint, rereadHint, rereadHint].map(
      (press) => home.dispatch(press()) && shownAdvice(progress()),
    );
    expect(reread).toEqual([given[1], given[0], given[2]]);
    expect(home.open.page.hintsUsed).toBe(3);
  });
});

it('brings a half-done page back exactly as it was', async () => {
  home.dispatch(takeHint());
  takeStep();
  home.dispatch(showBoard(2));
  slip();
  await check();
  const { page, progress: left } = home.open;
  await home.restart();
  await home.openPage('starter', 0);
  expect(home.open.page).toEqual(page);
  expect(progress()).toEqual(left);
});

it('opens a done page solved and read-only', async () => {
  await home.solve('starter', 0);
  const { boards } = progress();
  await home.restart();
  await home.openPage('starter', 0);
  slip();
  home.dispatch(takeHint());
  expect(await check()).toBeUndefined();
  expect(progress()).toMatchObject({ boards, hints: [] });
  expect(home.standing.totalStars).toBe(3);
});

it('makes no sound or haptic with Sound off', async () => {
  slip();
  await check();
  home.dispatch(changeSettings({ soundOn: false }));
  await home.solve('starter', 0);
  expect(home.cues).toEqual(['tap', 'lookAgain']);
});
