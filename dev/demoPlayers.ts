import type { Avatar } from '@/rules/players';
import { addPlayer } from '@/store/family';
import { openPage } from '@/store/page';
import type { Thunk } from '@/store/types';

import { solveOpenPage } from './autoPlay';

/** Each plays some Starter pages, taking this many hints on each. */
const DEMO_PLAYERS: { name: string; avatar: Avatar; hints: number[] }[] = [
  { name: 'Demo Five Stars', avatar: 'rabbit', hints: [0, 1] },
  { name: 'Demo Whole Farm', avatar: 'frog', hints: [0, 0, 1, 0, 0, 2, 0] },
];

export function addDemoPlayers(): Thunk<Promise<void>> {
  return async (dispatch) => {
    for (const { name, avatar, hints } of DEMO_PLAYERS) {
      const added = await dispatch(addPlayer(name, avatar));
      if (!added?.ok) continue;
      for (const [index, count] of hints.entries()) {
        await dispatch(openPage({ workbook: 'starter', index }));
        await dispatch(solveOpenPage(count));
      }
    }
  };
}
