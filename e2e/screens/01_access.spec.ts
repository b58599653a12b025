import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../support/test';
import { TOURS } from './tours';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Controls with no role or label, targets too small for a child, and words that do not fit. */
function findFaults() {
  const onShow = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const scrolls = (element) => getComputedStyle(element).overflowY === 'auto';
  const focusable = [...document.querySelectorAll('[tabindex="0"], input')];
  const faults = [];

  for (const control of focusable.filter((element) => onShow(element) && !scrolls(element))) {
    const { width, height } = control.getBoundingClientRect();
    const onBoard =
      control.closest('[data-testid$="-board"]') && !/^pad-/.test(control.dataset.testid);
    const side = Math.min(
      Math.max(width, control.offsetWidth),
      Math.max(height, control.offsetHeight),
    );
    const name = control.ariaLabel;
    if (!name || !(control.role || control.matches('input')))
      faults.push(`Unnamed: ${control.outerHTML}`);
    if (side < (onBoard ? 34 : 48)) faults.push(`Only ${side} points: ${name}`);
  }

  for (const text of [...document.querySelectorAll('[dir="auto"]:not(input)')].filter(onShow)) {
    const { left, right } = text.getBoundingClientRect();
    const cut =
      text.scrollWidth > text.clientWidth + 1 && getComputedStyle(text).textOverflow !== 'ellipsis';
    if (cut || left < 0 || right > innerWidth) faults.push(`Does not fit: ${text.textContent}`);
  }
  return faults;
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`every screen of the ${name} tour suits small hands and screen readers`, async ({
    app,
    page,
  }) => {
    await tour(app, async (testId, state = '') => {
      await expect(app.find(testId)).toBeVisible();
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect
        .soft([...serious, ...(await page.evaluate(findFaults))], `${testId} ${state}`)
        .toEqual([]);
    });
  });
}
