import { MINUTE } from '@/lib/time';
import { addPlayer } from '@/store/family';
import {
  enterForeground,
  notePlayTime,
  restartPlayTime,
  shouldOfferStretch,
} from '@/store/session';

import { createHousehold } from '../helpers/household';

const EVENTS = {
  play: (home) => home.dispatch(notePlayTime()),
  away: (home) => home.dispatch(enterForeground()),
  closed: (home) => home.restart(),
  dismiss: (home) => home.dispatch(restartPlayTime()),
  switch: (home) => home.dispatch(addPlayer('Ada', 'cat')),
};

it.each([
  ['play 19.9', false],
  ['play 20', true],
  ['play 10, switch 0, play 10', true],
  ['play 10, away 4, play 9', false],
  ['play 10, away 4, play 10', true],
  ['play 10, closed 4, play 10', true],
  ['play 19, away 5, play 19', false],
  ['play 19, closed 600, play 19', false],
  ['play 20, dismiss 0, play 19', false],
  ['play 20, dismiss 0, play 20', true],
  ['play 10, play -600, play 10', true],
  ['play 10, away -600, play 19', false],
])('after minutes of [%s], a stretch is due: %s', async (story, due) => {
  const home = await createHousehold();
  for (const [event, minutes] of story.split(', ').map((part) => part.split(' '))) {
    home.clock.now += minutes * MINUTE;
    await EVENTS[event](home);
  }
  expect(home.dispatch(shouldOfferStretch())).toBe(due);
});
