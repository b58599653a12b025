import { expect } from '@playwright/test';

import type { App } from './App';

export async function startAs(app: App, name: string) {
  await app.find('player-name').fill(name);
  await app.tap('player-avatar-fox', 'player-save');
  await expect(app.find('map-player')).toContainText(name);
}

export async function expectOnMap(app: App, { stars, grit }) {
  await expect(app.find('map-stars')).toHaveText(String(stars));
  await expect(app.find('grit-meter')).toHaveAttribute('aria-valuenow', String(grit));
}

export function answerGate(app: App, answer: number) {
  return app.tap(...[...String(answer)].map((digit) => `pad-${digit}`), 'gate-submit');
}

export async function passGate(app: App) {
  const [left, right] = (await app.find('gate-question').innerText()).match(/\d+/g);
  await answerGate(app, left * right);
}

/** While broken, no message reaches SQLite's worker, so every statement fails. */
export function breakDisk(app: App, broken: boolean) {
  return app.page.evaluate((broken) => {
    window.workingPost ??= Worker.prototype.postMessage;
    const refuse = () => {
      throw new Error('Disk full');
    };
    Worker.prototype.postMessage = broken ? refuse : window.workingPost;
  }, broken);
}
