import { WORKBOOK_KEYS } from '@/rules/workbooks';
import { switchPlayer } from '@/store/family';
import { loadGame } from '@/store/game';
import { loadPageSummaries } from '@/store/page';
import { selectSubscribed } from '@/store/subscription';

export const STORED_FOLDER = 'src/__tests__/release/stored';

async function pagesIn(home, workbook) {
  const { id, pageCount } = home.standing.workbooks[workbook];
  const summaries = await home.dispatch(loadPageSummaries(id, 0, pageCount));
  const pages = [];
  for (const { index } of summaries.filter(({ state }) => state !== 'new')) {
    await home.openPage(workbook, index);
    const { puzzleType, difficulty, state, stars, hintsUsed, wrongChecks } = home.open.page;
    const work = home.open.progress.boards.map(({ answer, marks }) => ({ answer, marks }));
    pages.push({ index, puzzleType, difficulty, state, stars, hintsUsed, wrongChecks, work });
  }
  return pages;
}

/** All that a family has, found by opening each player, page and game as they would. */
export async function inventoryOf(home) {
  await home.dispatch(loadGame());
  const { game, settings, family } = home.state;
  const players = [];
  for (const { id, name, avatar } of family.players) {
    await home.dispatch(switchPlayer(id));
    const { totalStars, gritPoints, unlocked } = home.standing;
    const workbooks = {};
    for (const key of WORKBOOK_KEYS) {
      const { difficulty, stars, pageCount } = home.standing.workbooks[key];
      workbooks[key] = { difficulty, stars, pageCount, pages: await pagesIn(home, key) };
    }
    players.push({ id, name, avatar, totalStars, gritPoints, unlocked, workbooks });
  }
  return {
    activePlayerId: family.standing.playerId,
    musicOn: settings.musicOn,
    soundOn: settings.soundOn,
    subscribed: selectSubscribed(home.state),
    game,
    players,
  };
}
