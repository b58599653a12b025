import { randomUUID } from 'node:crypto';

import { paidUp } from '@/__tests__/helpers/household';
import { seededRandom } from '@/lib/random';

import { seasoned } from '../support/households';
import { SIZES } from '../support/sites';
import { expect, test } from '../support/test';

const SOAK = process.env.PONDER_SOAK === '1';
const STEPS = SOAK ? 5000 : 120;

/** The middle of every control that a finger could reach right now. */
function reachableControls() {
  const controls = document.querySelectorAll('button, [role="radio"], [role="switch"]');
  const reachable = [...controls].flatMap((control) => {
    const { left, top, width, height } = control.getBoundingClientRect();
    const point = { x: left + width / 2, y: top + height / 2, id: control.dataset.testid };
    return !control.disabled && control.contains(document.elementFromPoint(point.x, point.y))
      ? [point]
      : [];
  });
  return reachable.length > 0 && reachable;
}

test(`a monkey's ${STEPS} taps, drags, backs and reloads break nothing`, async ({ app, page }) => {
  test.setTimeout(STEPS * 1000);
  const seed = process.env.PONDER_SEED ?? (SOAK ? randomUUID().slice(0, 8) : 'monkey');
  const random = seededRandom(seed);
  const anywhere = () => ({
    x: random.int(1, SIZES.phone.width - 1),
    y: random.int(1, SIZES.phone.height - 1),
  });
  const tap = ({ x, y }) => page.touchscreen.tap(x, y);
  const tapped = new Set();
  await app.launch(
    await seasoned(random.int(1, 5), { players: ['Ada', 'Pip'], billing: paidUp, seed }),
  );

  await test.step(`PONDER_SEED=${seed}`, async () => {
    for (let step = 0; step < STEPS; step++) {
      // A screen with nothing to tap is a dead end, and this wait fails on it.
      const controls = await (await page.waitForFunction(reachableControls)).jsonValue();
      expect(controls.map(({ id }) => id).join()).not.toMatch(/problem-retry|save-retry/);

      const roll = random.int(1, 100);
      const back = controls.find(({ id }) => /header-back|dialog-close/.test(id));
      // Some curiosity takes it past the screens that chance keeps bringing it back to.
      const untried = controls.filter(({ id }) => !tapped.has(id));
      const choices = roll <= 40 && untried.length > 0 ? untried : controls;
      const control = roll <= 5 && back ? back : random.pick(choices);
      if (roll <= 75) await tap(control).then(() => tapped.add(control.id));
      else if (roll <= 86) await tap(anywhere());
      else if (roll <= 98)
        await app.swipe(control, random.pick([anywhere(), random.pick(controls)]));
      else if (roll === 99) await page.reload();
      else await page.goBack().then(() => page.goForward());
    }
  });

  expect(tapped.size).toBeGreaterThan(SOAK ? 120 : 15);
  const database = await app.database();
  expect(database.rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});
