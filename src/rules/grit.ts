import { MINUTE } from '@/lib/time';

export const GRIT_POINTS = {
  solved: 5,
  retried_after_mistake: 3,
  used_hint_then_solved: 2,
  returned_to_page: 1,
} as const;

export type GritReason = keyof typeof GRIT_POINTS;
export type SolveReason = Exclude<GritReason, 'returned_to_page'>;

export const POINTS_PER_LEVEL = 100;

export interface Effort {
  hintsUsed: number;
  wrongChecks: number;
}

export function gritForSolving({ hintsUsed, wrongChecks }: Effort): SolveReason[] {
  const reasons: SolveReason[] = ['solved'];
  if (wrongChecks > 0) reasons.push('retried_after_mistake');
  if (hintsUsed > 0) reasons.push('used_hint_then_solved');
  return reasons;
}

export function gritLevel(gritPoints: number): number {
  return Math.floor(gritPoints / POINTS_PER_LEVEL) + 1;
}

export function gritWithinLevel(gritPoints: number): number {
  return gritPoints % POINTS_PER_LEVEL;
}

/** The calendar day where the child is. Returning to a page pays once for each. */
export function localDay(now: number, minutesBehindUtc: number): string {
  return new Date(now - minutesBehindUtc * MINUTE).toISOString().slice(0, 10);
}
