import { SCENE, SCENES, type SceneId, type Zone } from '@/content/scenes';
import { at } from '@/lib/lists';
import type { Random } from '@/lib/random';

import type { Level } from './levels';
import type { Place } from './round';

/** A place with nothing in it yet, and what may go there. */
export type Plot = Omit<Place, 'things'> & Pick<Zone, 'pictures'>;

const PATCH = { width: SCENE.width / 3, height: SCENE.height / 2 };
const PLOTS_AT_THE_HEART = 2;

function plotsIn({ footing, pictures, centres, size: usualSize }: Zone, level: Level): Plot[] {
  return centres.map(([x, y]) => {
    // A thing that rests on something grows upwards from its feet, as far as there is room.
    const feet = y + usualSize / 2;
    const size = Math.round(Math.min(usualSize * level.zoom, feet));
    const reach = Math.max(size, level.reach);
    const within = (centre: number, length: number): number =>
      Math.min(Math.max(centre, reach / 2), length - reach / 2);
    return {
      x: within(x, SCENE.width),
      y: within(footing === 'free' ? y : feet - size / 2, SCENE.height),
      size,
      reach,
      footing,
      pictures,
    };
  });
}

/** One plot from each patch of the scene, then a second from each, so that no corner is left bare. */
function spreadOut(plots: readonly Plot[]): Plot[] {
  const counts: Record<string, number> = {};
  const turns: Plot[][] = [];
  for (const plot of plots) {
    const patch = `${Math.floor(plot.x / PATCH.width)},${Math.floor(plot.y / PATCH.height)}`;
    const turn = counts[patch] ?? 0;
    counts[patch] = turn + 1;
    (turns[turn] ??= []).push(plot);
  }
  return turns.flat();
}

function overlap(one: Plot, other: Plot): boolean {
  const apart = (one.reach + other.reach) / 2;
  return Math.abs(one.x - other.x) < apart && Math.abs(one.y - other.y) < apart;
}

/** A level's worth of plots that do not overlap, unless the first few leave too little room. */
export function arrange(scene: SceneId, level: Level, random: Random): Plot[] | undefined {
  const zones = Object.values(SCENES[scene]).map((zone) => plotsIn(zone, level));
  const heart = random.shuffle(at(zones, 0)).slice(0, PLOTS_AT_THE_HEART);
  const others = random.shuffle(zones.flat().filter((plot) => !heart.includes(plot)));
  const chosen: Plot[] = [];
  for (const plot of spreadOut([...heart, ...others])) {
    if (!chosen.some((other) => overlap(plot, other))) chosen.push(plot);
    if (chosen.length === level.places) return chosen;
  }
  return undefined;
}
