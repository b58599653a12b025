import assert from 'node:assert/strict';

import { pictureName, type PictureId } from '@/content/pictures';
import { LOOK_ALIKES, PLAINLY_ASYMMETRIC, SCENE, SCENES } from '@/content/scenes';
import { say } from '@/i18n';
import { allDifferent, sum } from '@/lib/lists';
import { sizeOf, type SpotRound } from '@/puzzles/spotDifference/round';

import type { Examiner } from '../examination';

const KINDS = ['missing', 'swapped', 'resized', 'flipped', 'lookAlike'];

/** `kinds` counts how many of KINDS a level allows. It always shows the last of them. */
const TABLE = {
  1: { differences: 3, objects: 6, kinds: 2, target: 48 },
  2: { differences: 4, objects: 9, kinds: 2, target: 48 },
  3: { differences: 5, objects: 12, kinds: 3, target: 42 },
  4: { differences: 6, objects: 15, kinds: 4, target: 42 },
  5: { differences: 7, objects: 18, kinds: 5, target: 42 },
};

const SWAP_WORDS = { nudge: /turned into/, worked: /where the other has/ };
const WORDS = {
  missing: { nudge: /only one picture/, worked: /is empty/ },
  swapped: SWAP_WORDS,
  lookAlike: SWAP_WORDS,
  resized: { nudge: /bigger/, worked: /big, and the other small/ },
  flipped: { nudge: /Which way/, worked: /faces left/ },
  same: { nudge: /anything changed/, worked: /the same/ },
};

const picturesAt = ({ things }) => [
  ...new Set<PictureId>(things.filter(Boolean).map((thing) => thing.picture)),
];
const placeOf = (round, part) => round.places[Number(part.replace('place-', ''))];
const mentions = (advice, picture) =>
  new RegExp(`the (same )?${pictureName(picture)}\\b`, 'i').test(say(advice.message));

/** Every way in which the two drawings of one place differ. */
function changesAt(place) {
  const [one, other] = place.things;
  if (!one || !other) return ['missing'];
  const pair = [one.picture, other.picture].sort().join();
  const alike = LOOK_ALIKES.some((twins) => [...twins].sort().join() === pair);
  return [
    one.picture !== other.picture && (alike ? 'lookAlike' : 'swapped'),
    sizeOf(one, place) !== sizeOf(other, place) && 'resized',
    one.flipped !== other.flipped && 'flipped',
  ].filter((change) => change !== false);
}

function inspectChange(place) {
  const changes = changesAt(place);
  assert.ok(changes.length <= 1, 'Two differences in one place');
  if (changes.includes('flipped')) {
    assert.ok(PLAINLY_ASYMMETRIC.includes(place.things[0].picture), 'A flip that does not show');
  }
  if (changes.includes('resized')) {
    const sizes = place.things.map((thing) => sizeOf(thing, place));
    assert.ok(Math.min(...sizes) <= 0.75 * Math.max(...sizes), 'Too slight a change of size');
    assert.ok(Math.min(...sizes) >= 22, 'Too small to make out');
  }
}

function inspectPosition({ scene, mirrored, places }: SpotRound, place) {
  const { x, y, size, reach } = place;
  assert.ok(size <= reach, 'A thing outgrows its tap area');
  assert.ok(Math.min(x, y, SCENE.width - x, SCENE.height - y) >= reach / 2, 'Over the edge');
  for (const other of places.filter((another) => another !== place)) {
    const apart = Math.max(Math.abs(x - other.x), Math.abs(y - other.y));
    assert.ok(apart >= (reach + other.reach) / 2, 'Two places overlap');
  }
  const across = mirrored ? SCENE.width - x : x;
  const zone = Object.values(SCENES[scene]).find(({ centres }) =>
    centres.some((centre) => Math.hypot(centre[0] - across, centre[1] - y) <= 12),
  );
  for (const picture of picturesAt(place)) {
    assert.ok(zone?.pictures.includes(picture), `The ${picture} does not belong there`);
  }
}

export const spotDifferenceExaminer: Examiner<SpotRound> = {
  // Each place is judged alone, so comparing them all finds every answer there is.
  solutions: ({ places }) => [
    Object.fromEntries(
      places.flatMap((place, index) =>
        changesAt(place).length > 0 ? [[`place-${index}`, 'ring']] : [],
      ),
    ),
  ],

  inspectPage(rounds, difficulty) {
    assert.equal(rounds.length, 1);
    const [round] = rounds;
    const { differences, objects, kinds, target } = TABLE[difficulty];
    for (const place of round.places) {
      inspectChange(place);
      inspectPosition(round, place);
      assert.ok(place.reach >= target, 'Too small to tap');
    }
    const changes = round.places.flatMap(changesAt);
    assert.equal(round.places.length, objects, 'The wrong number of objects');
    assert.equal(changes.length, differences, 'The wrong number of differences');
    const hardest = Math.max(...changes.map((change) => KINDS.indexOf(change)));
    assert.equal(hardest, kinds - 1, 'Differences of another level');
    assert.ok(allDifferent(round.places.flatMap(picturesAt).map(pictureName)), 'A name repeats');
  },

  inspectStep(round, answer, { move, nudge, worked }) {
    const [[part, entry], ...more] = Object.entries(move);
    assert.equal(more.length, 0, 'More than one move');
    const place = placeOf(round, part);
    const [change = 'same'] = changesAt(place);
    assert.equal(entry, change === 'same' ? null : 'ring');
    assert.match(say(nudge.message), WORDS[change].nudge);
    assert.match(say(worked.message), WORDS[change].worked);
    assert.ok(
      picturesAt(place).every((picture) => mentions(worked, picture)),
      'Names another thing',
    );
    assert.ok(nudge.focus.includes(part) && worked.focus.join() === part, 'Lights another place');
    if (change === 'same') return;

    const decoys = nudge.focus.filter((lit) => lit !== part && !(lit in answer));
    assert.ok(decoys.length >= 2, 'The nudge points at the answer');
    const landmarks = decoys.flatMap((lit) => picturesAt(placeOf(round, lit)));
    assert.ok(
      landmarks.some((picture) => mentions(nudge, picture)),
      'The landmark is not lit',
    );
  },

  randomMove({ places }, answer, random) {
    const part = `place-${random.int(0, places.length - 1)}`;
    return { [part]: part in answer ? null : 'ring' };
  },

  effort: {
    measure: 'how hard the differences are to see, added up',
    of: ([{ places }]) => sum(places.flatMap(changesAt).map((change) => KINDS.indexOf(change) + 1)),
  },
};
