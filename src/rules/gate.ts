import type { Random } from '@/lib/random';
import { SECOND } from '@/lib/time';

const FACTORS = [6, 7, 8, 9, 10, 11, 12];
const WRONG_ANSWERS_TO_LOCK = 3;
const LOCK_TIME = 30 * SECOND;

export interface GateQuestion {
  left: number;
  right: number;
  product: number;
}

export interface GateGuard {
  gateWrongAnswers: number;
  gateLockedUntil: number | null;
}

const QUESTIONS: GateQuestion[] = FACTORS.flatMap((left) =>
  FACTORS.map((right) => ({ left, right, product: left * right })),
);

/** Picks among products, since picking factors would make 72 a good guess. */
export function gateQuestion(random: Random, previous: GateQuestion | null): GateQuestion {
  const products = [...new Set(QUESTIONS.map(({ product }) => product))];
  const answer = random.pick(products.filter((product) => product !== previous?.product));
  return random.pick(QUESTIONS.filter(({ product }) => product === answer));
}

export function guardAfterAnswer(guard: GateGuard, right: boolean, now: number): GateGuard {
  const gateWrongAnswers = right ? 0 : guard.gateWrongAnswers + 1;
  return gateWrongAnswers < WRONG_ANSWERS_TO_LOCK
    ? { gateWrongAnswers, gateLockedUntil: null }
    : { gateWrongAnswers: 0, gateLockedUntil: now + LOCK_TIME };
}

/** When the lock ends, or null once it has. A clock set back cannot lengthen the wait. */
export function lockEnd({ gateLockedUntil }: GateGuard, now: number): number | null {
  if (gateLockedUntil === null || gateLockedUntil <= now) return null;
  return Math.min(gateLockedUntil, now + LOCK_TIME);
}
