import { OpenError } from './database';

/** Long enough for the page before a reload to let go. */
const PATIENCE = 2000;

/** Only one tab can have the database open. The first holds a lock for as long as it lives. */
export function claimDatabase(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('ponder-farm', { signal: AbortSignal.timeout(PATIENCE) }, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(() => reject(new OpenError('otherTab')));
  });
}
