import { MINUTE } from '@/lib/time';

const PLAY_BEFORE_STRETCH = 20 * MINUTE;
const AWAY_FOR_A_BREAK = 5 * MINUTE;

export interface PlaySession {
  /** Moved later by each short absence, so that only time in the foreground counts. */
  sessionStartedAt: number;
  /** The latest moment at which the app is known to have been in the foreground. */
  lastSeenAt: number;
}

export function freshSession(now: number): PlaySession {
  return { sessionStartedAt: now, lastSeenAt: now };
}

/** A clock set back neither adds to the time played nor takes from it. */
export function sessionAfterPlay(session: PlaySession, now: number): PlaySession {
  const setBack = Math.max(0, session.lastSeenAt - now);
  return { sessionStartedAt: session.sessionStartedAt - setBack, lastSeenAt: now };
}

export function sessionOnReturn(session: PlaySession, now: number): PlaySession {
  const away = now - session.lastSeenAt;
  return away < 0 || away >= AWAY_FOR_A_BREAK
    ? freshSession(now)
    : { sessionStartedAt: session.sessionStartedAt + away, lastSeenAt: now };
}

export function isStretchDue({ sessionStartedAt, lastSeenAt }: PlaySession): boolean {
  return lastSeenAt - sessionStartedAt >= PLAY_BEFORE_STRETCH;
}
