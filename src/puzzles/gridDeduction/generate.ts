import { CATEGORIES, OWNERS, type Category } from '@/content/cast';
import type { PictureId } from '@/content/pictures';
import { at } from '@/lib/lists';
import { retry, type Random } from '@/lib/random';

import { leastUsedFirst } from '../clues';
import type { Difficulty } from '../contract';
import { gridOf, ruleOf, type Grid, type Line, type Rule } from './grid';
import { MAX_CLUES, type GridClue, type GridRound } from './round';
import { deductions, openLines, ruleOut, type Reasons } from './solver';
import { spareClue } from './spareClue';
import { writeClue, type Wording } from './writeClue';

interface Plan {
  size: number;
  /** How many clues join two things. With any, there are two categories. */
  links: number;
  /** Clues for a line with several cells still to rule out. */
  wide: Wording[];
  /** Clues for a line with one. */
  narrow: Wording[];
  /** A kind of clue that the round must have. */
  feature?: Wording;
}

const RULING_OUT_TWO: Wording[] = ['property', 'either', 'eitherAnimal'];

/** For each round of a page, the plans that it may follow. */
// prettier-ignore
const PLANS: Record<Difficulty, Plan[][]> = {
  1: [
    [{ size: 3, links: 0, wide: ['has'], narrow: ['not'] }],
    [{ size: 3, links: 0, wide: ['not'], narrow: ['not'] }],
  ],
  2: [[
    { size: 4, links: 0, wide: ['not', 'has'], narrow: ['not'] },
    { size: 4, links: 0, wide: ['not', 'neither'], narrow: ['not'] },
  ]],
  3: [[{
    size: 4, links: 0, wide: RULING_OUT_TWO, narrow: [...RULING_OUT_TWO, 'not'], feature: 'property',
  }]],
  4: [[
    { size: 3, links: 1, wide: ['not', 'either'], narrow: ['notLink', 'not', 'eitherAnimal'] },
    { size: 3, links: 2, wide: ['not', 'either'], narrow: ['not', 'eitherAnimal'] },
  ]],
  5: [[1, 2, 2, 3].map((links) => ({
    size: 4, links, wide: [...RULING_OUT_TWO, 'neither'], narrow: ['notLink', 'not', 'either'],
  }))],
};

const MAX_CLUES_IN_A_STEP = 3;

/** Makes every tick that follows from the clues, and says what is ruled out by then. */
function tickOn(grid: Grid, rules: Rule[], ticks: number[]): Reasons {
  const reasons = ruleOut(grid, rules, ticks);
  const before = ticks.length;
  for (const { line, clues } of deductions(grid, ticks, reasons)) {
    if (clues.length <= MAX_CLUES_IN_A_STEP && !ticks.includes(line.right)) ticks.push(line.right);
  }
  const finished = ticks.length === before || ticks.length === grid.columns.length;
  return finished ? reasons : tickOn(grid, rules, ticks);
}

/** The open lines with the fewest cells left to rule out, and how many that is. */
function nearestLines(lines: Line[], reasons: Reasons): { nearest: Line[]; rivals: number } {
  const isOpen = (cell: number): boolean => !reasons[cell];
  const counts = lines.map(({ wrong }) => wrong.filter(isOpen).length);
  const rivals = Math.min(...counts);
  return { nearest: lines.filter((_, index) => counts[index] === rivals), rivals };
}

/**
 * An order that hides where to start. Clues that work together stay together, with the links in
 * the middle, so that a list that scrolls can show all of a hint's clues at once.
 */
function listed(cluesByStep: GridClue[][], links: GridClue[], random: Random): GridClue[] {
  const list = random.shuffle(cluesByStep).flatMap((clues) => random.shuffle(clues));
  list.splice(Math.floor(list.length / 2), 0, ...links);
  return list;
}

/** Solves as a child would, and adds a clue whenever that gets stuck. */
function cluesFor(
  round: GridRound,
  plan: Plan,
  categories: Category[],
  random: Random,
): GridClue[] | undefined {
  const grid = gridOf(round);
  const links = random.sample(round.animals, plan.links).map((animal): GridClue => {
    const things = round.things.filter((_, column) => round.owners[column] === animal);
    return { kind: 'link', animals: [], things: random.shuffle(things) };
  });
  const clues = links.slice();
  const rules = clues.map((clue) => ruleOf(round, grid, clue));
  const ticks: number[] = [];
  const cluesByStep = round.things.map((): GridClue[] => []);

  function nextClue(reasons: Reasons): GridClue | undefined {
    const { nearest, rivals } = nearestLines(openLines(grid, ticks), reasons);
    if (rivals === 0) return undefined;
    const lines = random.shuffle(nearest);
    for (const kind of leastUsedFirst(rivals > 1 ? plan.wide : plan.narrow, clues, random)) {
      for (const line of lines) {
        const clue = writeClue(kind, { round, categories, line, ticks, reasons }, random);
        if (clue) return clue;
      }
    }
    return undefined;
  }

  for (let reasons: Reasons = []; ticks.length < round.things.length;) {
    const clue = nextClue(reasons);
    if (!clue) return undefined;
    clues.push(clue);
    at(cluesByStep, ticks.length).push(clue);
    rules.push(ruleOf(round, grid, clue));
    reasons = tickOn(grid, rules, ticks);
  }

  const featured = !plan.feature || clues.some(({ kind }) => kind === plan.feature);
  const fits = featured && clues.length <= MAX_CLUES && spareClue(grid, rules) < 0;
  return fits ? listed(cluesByStep, links, random) : undefined;
}

function deal(
  animals: PictureId[],
  categories: Category[],
  random: Random,
): Pick<GridRound, 'animals' | 'things' | 'owners'> {
  const things = categories.flatMap(({ having, lacking }) =>
    random.shuffle([...random.sample(having, 2), ...random.sample(lacking, animals.length - 2)]),
  );
  return { animals, things, owners: categories.flatMap(() => random.shuffle(animals)) };
}

export function generate(difficulty: Difficulty, random: Random): GridRound[] {
  const unusedAnimals = random.shuffle(OWNERS);
  const unusedCategories = random.shuffle(CATEGORIES);
  return PLANS[difficulty].map((plans) => {
    const plan = random.pick(plans);
    const categories = unusedCategories.splice(0, plan.links > 0 ? 2 : 1);
    const dealt = deal(unusedAnimals.splice(0, plan.size), categories, random);
    const round = { ...dealt, clues: [], pictured: difficulty === 1 };
    return { ...round, clues: retry(() => cluesFor(round, plan, categories, random)) };
  });
}
