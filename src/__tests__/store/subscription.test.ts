import { DAY } from '@/lib/time';
import { notePlayTime } from '@/store/session';
import { refreshEntitlement, requestSubscription, selectSubscribed } from '@/store/subscription';

import { addLocalBilling } from '../helpers/billing';
import { createHousehold, NOON } from '../helpers/household';

const CALLS = {
  getEntitlement: refreshEntitlement,
  purchase: () => requestSubscription('purchase'),
  restore: () => requestSubscription('restore'),
};

const subscribed = (home) => selectSubscribed(home.state);
const inactive = (expiresAt) => ({ active: false, productId: 'plan', expiresAt, lastCheckedAt: 0 });

/** A family that subscribed at noon and finished a paid page, some time later. */
async function subscriber(age) {
  const home = await createHousehold();
  const letBillingAnswer = await addLocalBilling(home);
  await home.dispatch(CALLS.purchase());
  await home.solve('cornfield', 3);
  home.clock.now += age;
  home.dispatch(notePlayTime());
  return { home, letBillingAnswer };
}

describe.each([
  ['fresh', DAY, true],
  ['30 days old', 30 * DAY, true],
  ['older', 30 * DAY + 1, false],
])('with a cache that is %s', (_, age, withinGrace) => {
  const paidFor = age < 30 * DAY;

  it.each([
    ['getEntitlement', 'no', undefined, paidFor, true],
    ['getEntitlement', 'unreachable', undefined, withinGrace, false],
    ['getEntitlement', 'slow', undefined, paidFor, true],
    ['getEntitlement', 'refused', undefined, paidFor, !paidFor],
    ...['purchase', 'restore'].flatMap((call) => [
      [call, 'no', 'subscribed', true, true],
      [call, 'unreachable', 'unreachable', withinGrace, false],
      [call, 'slow', 'subscribed', true, true],
      [call, 'refused', 'refused', withinGrace, false],
    ]),
  ])('%s under the %s switch blocks nothing', async (call, fault, outcome, after, checked) => {
    const { home, letBillingAnswer } = await subscriber(age);
    if (fault !== 'no') home.billing.failNextCall(fault);
    const answer = home.dispatch(CALLS[call]());

    expect((await home.solve('starter', 0)).stars).toBe(3);
    if (fault === 'slow') expect(subscribed(home)).toBe(withinGrace);
    letBillingAnswer();

    expect(await answer).toBe(outcome);
    expect(home.state.entitlement.lastCheckedAt).toBe(checked ? NOON + age : NOON);
    expect(await home.openPage('cornfield', 3)).toBe('opened');
    expect(await home.openPage('cornfield', 4)).toBe(after ? 'opened' : 'padlocked');
  });
});

it('lets no refresh that began before a purchase undo it', async () => {
  const home = await createHousehold();
  await addLocalBilling(home);
  let answer;
  home.billing.getEntitlement = () => new Promise((resolve) => (answer = resolve));
  const refresh = home.dispatch(refreshEntitlement());
  await home.dispatch(CALLS.purchase());
  answer(inactive(NOON - DAY));
  await refresh;
  expect(subscribed(home)).toBe(true);
});

it("ends a subscription early when the store's own expiry has passed", async () => {
  const { home } = await subscriber(DAY);
  await home.billing.endSubscription();
  await home.restart();
  expect(subscribed(home)).toBe(false);
});

it('resets a check that lies in the future, so the grace is still 30 days', async () => {
  const { home } = await subscriber(-400 * DAY);
  home.billing = null;
  await home.restart();
  expect(subscribed(home)).toBe(true);
  home.clock.now += 31 * DAY;
  await home.restart();
  expect(subscribed(home)).toBe(false);
});

it('treats an answer that makes no sense as no answer', async () => {
  const home = await createHousehold({ billing: { purchase: async () => ({ active: 'yes' }) } });
  expect(await home.dispatch(CALLS.purchase())).toBe('unreachable');
  expect(subscribed(home)).toBe(false);
});

it.each(['purchase', 'restore'])(
  'never pretends to %s in a build with no billing',
  async (call) => {
    const home = await createHousehold();
    expect(await home.dispatch(CALLS[call]())).toBe('unavailable');
    expect(subscribed(home)).toBe(false);
  },
);
