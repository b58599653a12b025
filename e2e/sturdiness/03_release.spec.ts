import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { DEVELOPMENT, RELEASE } from '../support/sites';

/** Words that minifying keeps, from each file in dev/ that holds any logic. */
const DEV_WORDS = ['Development panel', 'local-billing-expiry', 'Demo Five Stars', 'solveOpenPage'];

function devWordsIn({ folder }, platform) {
  const bundles = join(folder, '_expo/static/js', platform);
  const code = readdirSync(bundles)
    .map((file) => readFileSync(join(bundles, file), 'latin1'))
    .join();
  expect(code.includes('Time for a stretch?')).toBe(true);
  return DEV_WORDS.filter((word) => code.includes(word));
}

// `npm test` builds the release straight after the development build, on the same Metro cache.
test('no release bundle holds anything from dev/', () => {
  expect(devWordsIn(DEVELOPMENT, 'web')).toEqual(DEV_WORDS);
  for (const platform of ['web', 'ios', 'android'])
    expect(devWordsIn(RELEASE, platform)).toEqual([]);
});
