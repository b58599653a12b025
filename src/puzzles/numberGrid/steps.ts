import type { Message } from '@/i18n/message';
import { at, sum } from '@/lib/lists';

import { MOST_DOTS, NO_BREAK, type Dots } from '../blanks';
import type { Advice, Answer, Entry, Part, Step } from '../contract';
import { deduce, type Deduction, type LastGap, type OnlyPair } from './deduce';
import { cellPart, linesOf, shownIn, type GridRound, type Line } from './round';

interface Explanation {
  nudge: Message['key'];
  worked: Message['key'];
  values: Message['values'];
  /** What lights up besides the cell itself. */
  around: Part[];
}

function stepFor(cell: number, entry: number | null, explanation: Explanation): Step {
  const { nudge, worked, values, around } = explanation;
  const part = cellPart(cell);
  const advice = (key: Message['key']): Advice => ({
    message: { key, values },
    focus: [part, ...around],
  });
  return { id: part, nudge: advice(nudge), worked: advice(worked), move: { [part]: entry } };
}

/** Whether every line is two numbers, small enough to be shown as dots. */
export function isCountable(round: GridRound): boolean {
  return round.size === 2 && linesOf(round).every(({ total }) => total <= MOST_DOTS);
}

/** The dots that go with a hint. */
export function dotsFor(round: GridRound, focus: readonly Part[]): Dots | undefined {
  const line = linesOf(round).find(({ part }) => focus.includes(part));
  const gap = line?.cells.find((cell) => focus.includes(cellPart(cell)));
  if (!line || gap === undefined || !isCountable(round)) return undefined;
  const rest = at(round.numbers, gap);
  return { start: line.total - rest, rest, restAre: 'missing' };
}

function explainLastGap(round: GridRound, { cell, line }: LastGap, tried?: Entry): Explanation {
  const { numbers } = round;
  const { direction, total, cells } = line;
  const number = at(numbers, cell);
  const known = cells.filter((other) => other !== cell).map((other) => at(numbers, other));
  const soFar = sum(known);
  const way = isCountable(round) ? 'count' : 'lastGap';
  const mistake = tried === undefined ? undefined : { tried, made: soFar + Number(tried) };
  return {
    nudge: `number_grid.${way}.${mistake ? 'mend' : 'nudge'}`,
    worked: `number_grid.${way}.worked`,
    values: {
      direction,
      total,
      number,
      soFar,
      known: known.join(`${NO_BREAK}+${NO_BREAK}`),
      ...mistake,
    },
    around: [line.part],
  };
}

function explainOnlyPair(numbers: number[], deduction: OnlyPair, tried?: Entry): Explanation {
  const { cell, line, crossing, partner } = deduction;
  const number = at(numbers, cell);
  const mend = tried === partner ? 'turn' : 'mend';
  return {
    nudge: `number_grid.onlyPair.${tried === undefined ? 'nudge' : mend}`,
    worked: 'number_grid.onlyPair.worked',
    values: {
      direction: line.direction,
      crossing: crossing.direction,
      total: crossing.total,
      needs: number + partner,
      low: Math.min(number, partner),
      high: Math.max(number, partner),
      number,
      partner,
      ...(tried !== undefined && { tried }),
    },
    around: [line.part, crossing.part],
  };
}

function fillIn(round: GridRound, answer: Answer, deduction: Deduction): Step {
  const { cell } = deduction;
  const tried = answer[cellPart(cell)];
  const explanation =
    deduction.kind === 'lastGap'
      ? explainLastGap(round, deduction, tried)
      : explainOnlyPair(round.numbers, deduction, tried);
  return stepFor(cell, at(round.numbers, cell), explanation);
}

/** Clears a mistake whose right number cannot be known yet, for the plainest reason there is. */
function rubOut(round: GridRound, answer: Answer, cell: number, startWith: Line): Step {
  const shown = shownIn(round, answer);
  const tried = Number(shown[cell]);
  const because = (reason: 'twice' | 'misses' | 'tooSoon', lit: Part, line?: Line): Step =>
    stepFor(cell, null, {
      nudge: `number_grid.${reason}.nudge`,
      worked: `number_grid.${reason}.worked`,
      values: { tried, ...(line && { direction: line.direction, total: line.total }) },
      around: [lit],
    });

  const twin = shown.findIndex((number, place) => number === tried && place !== cell);
  if (round.eachOnce && twin >= 0) return because('twice', cellPart(twin));

  const spoilt = linesOf(round).find(({ cells, total }) => {
    const made = sum(cells.map((place) => Number(shown[place] ?? 0)));
    const full = cells.every((place) => shown[place] !== undefined);
    return cells.includes(cell) && (full ? made !== total : made > total);
  });
  return spoilt
    ? because('misses', spoilt.part, spoilt)
    : because('tooSoon', startWith.part, startWith);
}

export function nextStep(round: GridRound, answer: Answer): Step {
  const lines = linesOf(round);
  const open = round.gaps.filter((cell) => answer[cellPart(cell)] !== round.numbers[cell]);
  const wrong = open.filter((cell) => cellPart(cell) in answer);
  const mend = deduce(round, lines, open, wrong);
  if (mend) return fillIn(round, answer, mend);

  const easiest = deduce(round, lines, open, open);
  if (!easiest) throw new Error('The grid cannot be worked out');
  return wrong.length > 0
    ? rubOut(round, answer, at(wrong, 0), easiest.line)
    : fillIn(round, answer, easiest);
}
