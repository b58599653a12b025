import storage from 'expo-sqlite/kv-store';

import { createLocalBilling } from './localBilling';

export const billing = createLocalBilling({
  storage,
  now: () => Date.now(),
  wait: (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds)),
});
