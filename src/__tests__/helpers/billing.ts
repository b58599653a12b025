import { createLocalBilling } from '../../../dev/localBilling';

/** Gives a household local billing. Its delays last until the returned function is called. */
export async function addLocalBilling(home) {
  const stored = new Map();
  const waiting = [];
  home.billing = createLocalBilling({
    storage: {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
    },
    now: () => home.clock.now,
    wait: () => new Promise((resolve) => waiting.push(resolve)),
  });
  await home.restart();
  return () => waiting.splice(0).forEach((resolve) => resolve());
}
