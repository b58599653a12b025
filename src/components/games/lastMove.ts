import { palette } from '@/config/palette';
import { say } from '@/i18n';

/** The glow around the last move, in every game. */
export const GLOW = palette.yellow;

/** Says to a screen reader what the glow says to the eye. */
export function withLastMove(label: string, isLast: boolean): string {
  return isLast ? say({ key: 'games.lastMove', values: { label } }) : label;
}
