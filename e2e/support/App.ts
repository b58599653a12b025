import { expect, type Locator, type Page } from '@playwright/test';

import { createDisk } from '@/__tests__/helpers/disk';

import { readDatabaseFile, writeDatabaseFile } from './storedFile';

type Target = string | Locator;

/** Chromium takes a finger that lifts at speed for a fling, and spends the next tap stopping it. */
const REST_BEFORE_LIFTING = 100;

/** The app in a browser, as a finger and an eye meet it. */
export class App {
  constructor(readonly page: Page) {}

  /** By test id. Covered screens stay in the page, so only what is on show counts. */
  find(target: Target) {
    return typeof target === 'string'
      ? this.page.getByTestId(target).filter({ visible: true })
      : target;
  }

  labelled(label: string | RegExp) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async tap(...targets: Target[]) {
    for (const target of targets) await this.find(target).tap();
  }

  async centreOf(target: Target) {
    const { x, y, width, height } = await this.find(target).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Taps each place in turn without waiting for the app, whatever is there by then. */
  async tapQuickly(...targets: Target[]) {
    await this.find(targets[0]).tap({ trial: true });
    const points = await Promise.all(targets.map((target) => this.centreOf(target)));
    for (const { x, y } of points) await this.page.touchscreen.tap(x, y);
  }

  async drag(from: Target, to: Target) {
    await this.swipe(await this.centreOf(from), await this.centreOf(to));
  }

  /** `midway` runs while the finger is still down. */
  async swipe(from, to, midway = async () => {}) {
    const session = await this.page.context().newCDPSession(this.page);
    const touch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x: from.x, y: from.y });
    for (const share of [0.25, 0.5, 0.75, 1]) {
      await touch('touchMove', {
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      });
    }
    await midway();
    await this.page.waitForTimeout(REST_BEFORE_LIFTING);
    await touch('touchEnd');
    await session.detach();
  }

  /** Starts the app: on a fresh install, or on a household prepared through the real store. */
  async launch(household?) {
    if (household) await writeDatabaseFile(this.page, await household.saved());
    await this.page.goto('/');
  }

  /** The app's database, once it has stopped changing. */
  async database() {
    let bytes;
    await expect(async () => {
      const before = bytes;
      bytes = await readDatabaseFile(this.page);
      expect(before?.equals(bytes)).toBe(true);
    }).toPass({ intervals: [150] });
    return createDisk(bytes);
  }

  async restart() {
    await this.database();
    await this.page.reload();
  }
}
