export const AVATARS = ['pig', 'cow', 'rabbit', 'fox', 'cat', 'dog', 'chicken', 'frog'] as const;
export type Avatar = (typeof AVATARS)[number];

/** The last player can only be renamed. */
export function canRemovePlayer(playerCount: number): boolean {
  return playerCount > 1;
}
