import { seatFor } from '@/rules/seats';
import { addPlayer, removePlayer, renamePlayer, switchPlayer } from '@/store/family';
import { startGame } from '@/store/game';

import { createHousehold } from '../helpers/household';

const names = (home) => home.state.family.players.map((player) => player.name);

it('lets a player change the case of their own name, but not take another', async () => {
  const home = await createHousehold({ players: ['Ada', 'pip'] });
  const { playerId } = home.standing;
  expect(await home.dispatch(renamePlayer(playerId, 'ADA'))).toEqual({
    ok: false,
    problem: 'taken',
  });
  await home.dispatch(renamePlayer(playerId, 'Pip'));
  await home.restart();
  expect(names(home)).toEqual(['Ada', 'Pip']);
});

it('stores a name as text', async () => {
  const home = await createHousehold({ players: ["'); DROP TABLE x;--", '007', '🦊'] });
  await home.restart();
  expect(names(home)).toEqual(["'); DROP TABLE x;--", '007', '🦊']);
});

it('adds one player for a double tap', async () => {
  const home = await createHousehold({ players: [] });
  await Promise.all([1, 2].map(() => home.dispatch(addPlayer('Pip', 'fox'))));
  expect(names(home)).toEqual(['Pip']);
});

it("removes a player's every row and their game, and nothing else", async () => {
  const home = await createHousehold({ players: ['Ada'] });
  await home.solve('starter', 0);
  const before = home.disk.contents();

  await home.dispatch(addPlayer('Pippin', 'cat'));
  await home.solve('starter', 0);
  await home.solve('starter', 1);
  const [a, b] = home.state.family.players.map(seatFor);
  home.dispatch(startGame('memory', { a, b }));
  await home.dispatch(removePlayer(home.standing.playerId));

  expect(home.disk.contents()).toEqual(before);
  expect(Buffer.from(home.disk.bytes()).includes('Pippin')).toBe(false);
});

it('hands the turn to the oldest player only when the active one goes', async () => {
  const home = await createHousehold({ players: ['A', 'B', 'C', 'D'] });
  const [a, b, c, d] = home.state.family.players.map((player) => player.id);
  await home.dispatch(switchPlayer(c));
  await home.dispatch(removePlayer(a));
  expect(home.standing.playerId).toBe(c);
  await home.dispatch(removePlayer(c));
  expect(home.standing.playerId).toBe(b);
  await home.dispatch(removePlayer(b));
  await home.dispatch(removePlayer(d));
  expect(names(home)).toEqual(['D']);
});
