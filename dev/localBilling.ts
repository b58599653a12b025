import { DAY, SECOND } from '@/lib/time';
import { PLAN } from '@/config/plan';
import { NO_ENTITLEMENT, type Entitlement } from '@/rules/entitlement';
import type { BillingService } from '@/services/billing';

export const FAULTS = ['unreachable', 'slow', 'refused'] as const;
type Fault = (typeof FAULTS)[number];

const STORAGE_KEY = 'local-billing-expiry';
const PERIOD = 30 * DAY;

interface Surroundings {
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
  now(): number;
  wait(milliseconds: number): Promise<void>;
}

interface LocalBilling extends BillingService {
  failNextCall(fault: Fault): void;
  endSubscription(): Promise<void>;
}

/** A stand-in for the app stores, which charges nothing. */
export function createLocalBilling({ storage, now, wait }: Surroundings): LocalBilling {
  let nextFault: Fault | undefined;

  const expireAt = (time: number): Promise<void> => storage.setItem(STORAGE_KEY, String(time));

  async function answer(productId: string, subscribing: boolean): Promise<Entitlement> {
    const fault = nextFault;
    nextFault = undefined;
    if (fault === 'refused') return { ...NO_ENTITLEMENT, productId, lastCheckedAt: now() };
    if (fault) await wait(fault === 'slow' ? 10 * SECOND : SECOND / 2);
    if (fault === 'unreachable') throw new Error('Local billing is unreachable');

    if (subscribing) await expireAt(now() + PERIOD);
    const stored = await storage.getItem(STORAGE_KEY);
    const expiresAt = stored === null ? null : Number(stored);
    return {
      active: expiresAt !== null && expiresAt > now(),
      productId,
      expiresAt,
      lastCheckedAt: now(),
    };
  }

  return {
    getEntitlement: () => answer(PLAN.productId, false),
    purchase: (productId) => answer(productId, true),
    restore: () => answer(PLAN.productId, true),
    failNextCall: (fault) => void (nextFault = fault),
    endSubscription: () => expireAt(now()),
  };
}
