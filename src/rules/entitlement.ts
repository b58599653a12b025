import * as v from 'valibot';

import { DAY } from '@/lib/time';

const GRACE = 30 * DAY;

const timeSchema = v.pipe(v.number(), v.transform(Math.round), v.safeInteger());

/** Times are in milliseconds since 1970. */
export const entitlementSchema = v.object({
  active: v.boolean(),
  productId: v.string(),
  expiresAt: v.nullable(timeSchema),
  lastCheckedAt: timeSchema,
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  productId: '',
  expiresAt: null,
  lastCheckedAt: 0,
};

export function isSubscribed(cached: Entitlement, now: number): boolean {
  return cached.active && now - cached.lastCheckedAt <= GRACE;
}

/** An inactive answer ends a subscription only once the time paid for has run out. */
export function refreshApplies(cached: Entitlement, answer: Entitlement, now: number): boolean {
  const paidUntil = answer.expiresAt ?? cached.expiresAt;
  return answer.active || paidUntil === null || paidUntil <= now;
}
