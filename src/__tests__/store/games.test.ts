import { GAME_KINDS, gameFor } from '@/games/registry';
import { seededRandom } from '@/lib/random';
import { DAY } from '@/lib/time';
import { seatFor } from '@/rules/seats';
import { renamePlayer } from '@/store/family';
import { loadGame, playGameMove, selectSeatNames, startGame } from '@/store/game';

import { createHousehold, paidUp, settled } from '../helpers/household';

const seatsIn = (home) => ({
  a: seatFor(home.state.family.players[0]),
  b: { name: 'Granny', playerId: null },
});
const legalMoves = ({ state }) =>
  gameFor(state.game.play.kind).legalMoves(state.game.play.position);

describe.each(GAME_KINDS)('%s', (kind) => {
  it('ignores illegal moves, resumes after any move, and leaves no trace', async () => {
    const home = await createHousehold({ billing: paidUp });
    const before = home.disk.contents();
    const random = seededRandom(kind);
    home.dispatch(startGame(kind, seatsIn(home)));

    while (legalMoves(home).length > 0) {
      const { game } = home.state;
      const strays = [-1, 0.5, random.int(0, 90), game.play.moves.at(-1)];
      for (const move of strays)
        if (!legalMoves(home).includes(move)) home.dispatch(playGameMove(move));
      expect(home.state.game).toBe(game);

      if (random.int(0, 9) === 0) {
        await home.restart();
        await home.dispatch(loadGame());
        expect(home.state.game).toEqual(game);
      }
      home.dispatch(playGameMove(random.pick(legalMoves(home))));
    }

    await settled();
    expect(home.disk.contents()).toEqual(before);
    expect(Buffer.from(home.disk.bytes()).includes('Granny')).toBe(false);
  });
});

it('starts only the two free games without a subscription', async () => {
  const home = await createHousehold();
  const started = GAME_KINDS.filter((kind) => home.dispatch(startGame(kind, seatsIn(home))));
  expect(started).toEqual(['ultimate_ttt', 'memory']);
});

it('lets a paid game be finished after expiry, under a new name', async () => {
  const home = await createHousehold({ billing: paidUp });
  home.dispatch(startGame('four_row', seatsIn(home)));
  await home.dispatch(renamePlayer(home.standing.playerId, 'Pippin'));
  home.billing = null;
  home.clock.now += 31 * DAY;
  await home.restart();
  await home.dispatch(loadGame());
  expect(home.dispatch(playGameMove(3))).toBe(true);
  expect(selectSeatNames(home.state)).toEqual({ a: 'Pippin', b: 'Granny' });
});
