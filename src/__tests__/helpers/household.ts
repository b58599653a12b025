import { createStore } from '@/store';
import { addPlayer, selectStanding } from '@/store/family';
import { openPage, selectOpenPage } from '@/store/page';
import { enterForeground } from '@/store/session';
import { openStorage } from '@/store/storage';

import { solveOpenPage } from '../../../dev/autoPlay';
import { createDisk } from './disk';

export const NOON = Date.UTC(2027, 0, 15, 12);

/** Billing that always answers with a running subscription. */
export const paidUp = {
  getEntitlement: async () => ({
    active: true,
    productId: 'plan',
    expiresAt: null,
    lastCheckedAt: 0,
  }),
};

/** Lets every queued save finish. The database here needs no timers, only promises. */
export const settled = () => new Promise((resolve) => setImmediate(resolve));

/** The real store and the real SQL, on a device whose clock, billing and disk the test holds. */
export async function createHousehold({
  players = ['Pip'],
  billing = null,
  bytes = undefined,
  now = NOON,
  seed = 'id',
} = {}) {
  const disk = await createDisk(bytes);
  let ids = 0;

  const home = {
    disk,
    billing,
    clock: { now, minutesBehindUtc: 0 },
    cues: [],
    store: undefined,
    dispatch: (action) => home.store.dispatch(action),
    get state() {
      return home.store.getState();
    },
    get standing() {
      return selectStanding(home.state);
    },
    get open() {
      return selectOpenPage(home.state);
    },

    /** The store of an app that has just been launched, and has read nothing yet. */
    launch() {
      home.store = createStore({
        connect: disk.connect,
        billing: home.billing,
        playCue: (cue) => home.cues.push(cue),
        now: () => home.clock.now,
        minutesBehindUtc: () => home.clock.minutesBehindUtc,
        newId: () => `${seed}-${++ids}`,
      });
      return home.store;
    },

    async restart() {
      await settled();
      await home.launch().dispatch(openStorage());
      if (home.state.storage.status === 'open') home.dispatch(enterForeground());
      await settled();
    },

    openPage: (workbook, index) => home.dispatch(openPage({ workbook, index })),

    async solve(workbook, index, hints = 0) {
      const outcome = await home.openPage(workbook, index);
      if (outcome !== 'opened') throw new Error(`${workbook} page ${index} did not open`);
      return home.dispatch(solveOpenPage(hints));
    },

    /** The database file as the app would leave it. */
    async saved() {
      await home.restart();
      return disk.bytes();
    },
  };

  await home.restart();
  for (const name of players) await home.dispatch(addPlayer(name, 'fox'));
  return home;
}
