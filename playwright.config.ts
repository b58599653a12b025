import { existsSync } from 'node:fs';

import { defineConfig } from '@playwright/test';

import { browserPath } from './e2e/support/browser';
import { DEVELOPMENT, RELEASE, SIZES } from './e2e/support/sites';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.output/playwright',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A journey spends much of its time waiting, so even two cores keep four busy.
  workers: 4,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: RELEASE.url,
    viewport: SIZES.phone,
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: browserPath(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.shots.ts', timeout: 600_000 },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 1_800_000, workers: 1 },
  ],
  webServer: [RELEASE, DEVELOPMENT]
    .filter(({ folder }) => existsSync(folder))
    .map(({ folder, port }) => ({
      command: `npx sirv ${folder} --host 127.0.0.1 --port ${port} --etag --quiet`,
      port,
    })),
});
