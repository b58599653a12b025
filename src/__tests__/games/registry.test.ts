import { GAME_KINDS, gameFor } from '@/games/registry';
import { range } from '@/lib/lists';
import { seededRandom } from '@/lib/random';

const SEEDS = range(50).map((number) => `game ${number}`);
const MOST_MOVES = 2000;

describe.each(GAME_KINDS)('%s', (kind) => {
  const game = gameFor(kind);

  function randomGame(seed: string) {
    const player = seededRandom(`player of ${seed}`);
    const steps = [];
    let state = game.start(seededRandom(seed));
    while (game.legalMoves(state).length > 0 && steps.length < MOST_MOVES) {
      const move = player.pick(game.legalMoves(state));
      steps.push({ state, copy: JSON.parse(JSON.stringify(state)), move });
      state = game.play(state, move);
    }
    return { steps, end: state };
  }

  test('random games end, and have an outcome only then', () => {
    for (const { steps, end } of SEEDS.map(randomGame)) {
      expect(game.legalMoves(end)).toEqual([]);
      expect(game.outcome(end)).not.toBeNull();
      expect(steps.filter(({ state }) => game.outcome(state) !== null)).toEqual([]);
    }
  });

  test('side a starts, and either side can win', () => {
    const games = SEEDS.map(randomGame);
    expect(games[0].steps[0].state).toMatchObject({ turn: 'a', goAgain: false });
    expect(games.map(({ end }) => game.outcome(end))).toEqual(expect.arrayContaining(['a', 'b']));
  });

  test('states are plain data that playing never changes', () => {
    for (const { steps } of SEEDS.slice(0, 10).map(randomGame)) {
      expect(steps.map(({ state }) => state)).toEqual(steps.map(({ copy }) => copy));
    }
  });

  test('the seed and the moves replay to the same position', () => {
    for (const seed of SEEDS) {
      const { steps, end } = randomGame(seed);
      const start = game.start(seededRandom(seed));
      expect(steps.reduce((state, { move }) => game.play(state, move), start)).toEqual(end);
    }
  });
});
