import { expect } from '@playwright/test';

import { wrongMove } from '@/__tests__/helpers/mistakes';
import { applyMove, type Answer, type Move } from '@/puzzles/contract';
import { walkSteps } from '@/puzzles/progress';
import { puzzleFor } from '@/puzzles/registry';
import { puzzleTypesOf, worldOf } from '@/rules/worlds';

import { HANDS } from '../boards';
import type { App } from './App';

type Gesture<Round> = (app: App, move: Move, round: Round, answer: Answer) => Promise<void>;

/** Makes one move on one type's board by touch. */
export interface Hands<Round> {
  tap: Gesture<Round>;
  /** For a board that also takes drags. */
  drag?: Gesture<Round>;
}

/** Opens the first page of a type in its world, from the map. */
export function openFirstPageOf(app: App, type) {
  const world = worldOf(type);
  return app.tap(`map-${world}`, `workbook-page-${puzzleTypesOf(world).indexOf(type) + 1}`);
}

/** The page on screen, as it was last saved. */
async function savedProgress(app: App) {
  await expect(app.find('puzzle-check')).toBeVisible();
  const [page] = (await app.database()).rows(
    "SELECT progressJson FROM pages WHERE state = 'in_progress' ORDER BY updatedAt DESC",
  );
  return JSON.parse(page.progressJson);
}

export async function makeMistake(app: App) {
  const progress = await savedProgress(app);
  const { round, answer } = progress.boards[progress.shown];
  await HANDS[progress.puzzleType].tap(app, wrongMove(progress), round, answer);
}

/** Fills in the right answer by touch, or only its first few steps. */
export async function fillIn(app: App, { by = 'tap', steps = Infinity } = {}) {
  const { puzzleType, boards } = await savedProgress(app);
  let stepsLeft = steps;
  for (const [index, board] of boards.entries()) {
    let { answer } = board;
    const walk = walkSteps(puzzleFor(puzzleType), board.round, answer).steps.slice(0, stepsLeft);
    stepsLeft -= walk.length;
    if (boards.length > 1 && walk.length > 0) await app.tap(`puzzle-round-${index + 1}`);
    for (const { move } of walk) {
      await HANDS[puzzleType][by](app, move, board.round, answer);
      answer = applyMove(answer, move);
    }
  }
}

export async function solve(app: App, options = {}) {
  await fillIn(app, options);
  await app.tap('puzzle-check');
  await expect(app.find('celebration-screen')).toBeVisible();
}

export const marksOn = (app: App) => app.find('puzzle-board').getByLabel(/Look again$/);

export const hintLightsOn = (app: App) => app.find('puzzle-board').getByLabel(/\. Hint$/);
