import { randomUUID } from 'node:crypto';

import { liveFamilyLife } from '@/__tests__/sturdiness/familyLife';

const FAMILIES = 100;
const STEPS = 1000;

async function soak(): Promise<void> {
  let failures = 0;
  for (let family = 0; family < FAMILIES; family++) {
    const seed = randomUUID().slice(0, 8);
    await liveFamilyLife(seed, STEPS).catch((error: unknown) => {
      console.error(`FAILED  liveFamilyLife('${seed}', ${STEPS})`, error);
      process.exitCode = 1;
      failures++;
    });
  }
  console.log(`${FAMILIES * STEPS} steps of family life, ${failures} failed`);
}

void soak();
