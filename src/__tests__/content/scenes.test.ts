import greenHeart from '@iconify/icons-noto/green-heart';
import redHeart from '@iconify/icons-noto/red-heart';
import { Resvg } from '@resvg/resvg-js';

import * as noto from '@/components/art/noto';
import { LOOK_ALIKES, PADDLERS, PLAINLY_ASYMMETRIC, SCENE_IDS, SCENES } from '@/content/scenes';
import { allDifferent, range } from '@/lib/lists';
import { LEVELS } from '@/puzzles/spotDifference/levels';

/** About the size at which a phone shows a thing. */
const SIDE = 48;
const PIXELS = range(SIDE * SIDE);
const STRONG_CONTRAST = 70;

const PLAIN_FLIP = 0.33;
const NEW_SHAPE = 0.1;

const rendered = new Map();

function render(body) {
  if (!rendered.has(body)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" viewBox="0 0 128 128">${body}</svg>`;
    rendered.set(body, new Resvg(svg, { font: { loadSystemFonts: false } }).render().pixels);
  }
  return rendered.get(body);
}

const art = (id) => noto[id].body;
const mirror = (body) => `<g transform="matrix(-1 0 0 1 128 0)">${body}</g>`;
const isInked = (image, pixel) => image[pixel * 4 + 3] > 127;

const outlineDiffers = ([one, other], pixel) => isInked(one, pixel) !== isInked(other, pixel);

/** How sharply the colour changes across a pixel, whatever the colours are. */
function contrastAt(image, pixel) {
  const steps = [1, SIDE].filter(
    (step) => isInked(image, pixel - step) && isInked(image, pixel + step),
  );
  const across = (step, channel) =>
    Math.abs(image[(pixel - step) * 4 + channel] - image[(pixel + step) * 4 + channel]);
  return Math.max(0, ...steps.flatMap((step) => range(3).map((channel) => across(step, channel))));
}

/** One drawing has a sharp inner edge here, like an egg in a nest, and the other has none. */
function detailDiffers(images, pixel) {
  const contrasts = images.map((image) => contrastAt(image, pixel));
  return Math.max(...contrasts) > STRONG_CONTRAST && Math.min(...contrasts) < STRONG_CONTRAST / 2;
}

/** The share of two drawings' ink that differs in any of these ways. */
function changedShare(bodies, ways) {
  const images = bodies.map(render);
  const inked = PIXELS.filter((pixel) => images.some((image) => isInked(image, pixel)));
  return (
    inked.filter((pixel) => ways.some((differs) => differs(images, pixel))).length / inked.length
  );
}

const differInShape = (...bodies) =>
  changedShare(bodies, [outlineDiffers, detailDiffers]) >= NEW_SHAPE;
const showsAFlip = (id) => changedShare([art(id), mirror(art(id))], [outlineDiffers]) >= PLAIN_FLIP;

const pairsOf = (items) =>
  items.flatMap((one, index) => items.slice(0, index).map((other) => [one, other]));
const zones = SCENE_IDS.flatMap((id) => Object.values(SCENES[id]));

it('has at least six scenes', () => {
  expect(SCENE_IDS.length).toBeGreaterThanOrEqual(6);
});

describe.each(SCENE_IDS)('the %s', (id) => {
  const ownZones = Object.values(SCENES[id]);

  it('has room for the fullest level, with no tap areas overlapping', () => {
    const areas = ownZones.flatMap(({ centres, size }) =>
      centres.map(([x, y]) => ({ x, y, half: Math.max(size, LEVELS[5].reach) / 2 })),
    );
    const overlapping = pairsOf(areas).filter(([one, other]) =>
      ['x', 'y'].every((axis) => Math.abs(one[axis] - other[axis]) < one.half + other.half),
    );
    expect(overlapping).toEqual([]);
    expect(areas.length).toBeGreaterThanOrEqual(LEVELS[5].places);
  });

  it('gives each zone pictures of its own, with one to spare for a swap', () => {
    expect(allDifferent(ownZones.flatMap(({ pictures }) => pictures))).toBe(true);
    expect(ownZones.filter(({ pictures, centres }) => pictures.length <= centres.length)).toEqual(
      [],
    );
  });
});

it('lists no look-alike, asymmetric or paddling picture that no zone can show', () => {
  const groups = [...LOOK_ALIKES, ...[...PLAINLY_ASYMMETRIC, ...PADDLERS].map((id) => [id])];
  const isShown = (group) =>
    zones.some(({ pictures }) => group.every((id) => pictures.includes(id)));
  expect(groups.filter((group) => !isShown(group))).toEqual([]);
});

describe('once drawn', () => {
  it('a plainly asymmetric picture moves a third of its ink when flipped', () => {
    expect(PLAINLY_ASYMMETRIC.filter((id) => !showsAFlip(id))).toEqual([]);
  });

  it('a picture that is nearly the same both ways does not', () => {
    expect(['star', 'owl', 'crab', 'tent', 'hedgehog', 'pig'].filter(showsAFlip)).toEqual([]);
  });

  it.each(LOOK_ALIKES)('%s and %s differ in shape', (one, other) => {
    expect(differInShape(art(one), art(other))).toBe(true);
  });

  it('so does every other pair that could be swapped', () => {
    const swaps = zones.flatMap(({ pictures }) => pairsOf(pictures));
    expect(swaps.filter(([one, other]) => !differInShape(art(one), art(other)))).toEqual([]);
  });

  it('a change of colour alone does not', () => {
    expect(differInShape(redHeart.body, greenHeart.body)).toBe(false);
  });
});
