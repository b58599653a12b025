import { test as base, expect } from '@playwright/test';

import { App } from './App';

export { expect };

/** Every journey also fails on a crash, a console error, or a request that leaves the app. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, baseURL }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (line) => line.type() === 'error' && problems.push(line.text()));
    page.context().on('request', (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) problems.push(`Requested ${href}`);
    });
    await provide(new App(page));
    expect(problems).toEqual([]);
  },
});
