import type { Message } from '@/i18n/message';
import { at } from '@/lib/lists';

import { cluePart } from '../clues';
import type { Answer, Move, Step } from '../contract';
import { gridOf, neighboursOf, ruleOf, type Grid, type Rule } from './grid';
import { cellAt, cellPart, cellsMarked, columnOf, CROSS, rowOf, TICK, wrongCells } from './round';
import type { GridRound } from './round';
import { deductions, ruleOut, type Deduction, type Reasons } from './solver';
import { namesAt } from './words';

type Mistake = 'cross' | 'breaksClue' | 'leadsNowhere' | 'twoInRow' | 'twoInColumn';
type Idea = Mistake | 'told' | 'follows' | 'together' | 'row' | 'column';

/** A board as the solver sees it. `ticks` are only the right ones. */
interface Position {
  round: GridRound;
  grid: Grid;
  rules: Rule[];
  ticks: number[];
}

/** Why one cell should change. */
interface Finding {
  idea: Idea;
  cell: number;
  lit: number[];
  clues: readonly number[];
  values?: Message['values'];
}

function easiest({ grid, rules, ticks }: Position, reasons: Reasons): Deduction {
  // Being told outright is easier than ruling out, even from one clue.
  const effort = ({ clues }: Deduction): number =>
    clues.length + clues.filter((clue) => at(rules, clue).kind !== 'has').length;
  return deductions(grid, ticks, reasons).reduce((best, next) =>
    effort(next) < effort(best) ? next : best,
  );
}

/** Solves on until a cell is ruled out, and gathers the clues that it took. */
function cluesAgainst(position: Position, cell: number): number[] {
  const { grid, rules, ticks } = position;
  const reasons = ruleOut(grid, rules, ticks);
  if (reasons[cell]) return [...reasons[cell]];
  const { line, clues } = easiest(position, reasons);
  const later = cluesAgainst({ ...position, ticks: [...ticks, line.right] }, cell);
  return [...new Set([...clues, ...later])];
}

/** The mistake that is plainest to see. */
function findMistake(position: Position, answer: Answer, wrong: number[]): Finding {
  const { round, grid, rules, ticks } = position;
  const breaking = (cell: number): number => rules.findIndex((rule) => rule.crosses.includes(cell));
  const plain = wrong.find((cell) => breaking(cell) >= 0);
  if (plain !== undefined) {
    return { idea: 'breaksClue', cell: plain, lit: [plain], clues: [breaking(plain)] };
  }

  const reasons = ruleOut(grid, rules, ticks);
  const cell = wrong.find((other) => reasons[other]) ?? at(wrong, 0);
  if (answer[cellPart(cell)] === CROSS) return { idea: 'cross', cell, lit: [cell], clues: [] };

  const sameRow = (other: number): boolean => rowOf(grid.size, other) === rowOf(grid.size, cell);
  const clash = neighboursOf(grid, cell).find((other) => ticks.includes(other));
  if (clash !== undefined) {
    const { animal: otherAnimal, thing: otherThing } = namesAt(round, clash);
    const idea = sameRow(clash) ? 'twoInRow' : 'twoInColumn';
    return { idea, cell, lit: [cell, clash], clues: [], values: { otherAnimal, otherThing } };
  }
  const idea = reasons[cell] ? 'breaksClue' : 'leadsNowhere';
  return { idea, cell, lit: [cell, ...ticks.filter(sameRow)], clues: cluesAgainst(position, cell) };
}

/** The ticks that a deduction leans on: its animal's other thing, or else those it is left by. */
function supportingTicks({ grid, rules, ticks }: Position, { line, clues }: Deduction): number[] {
  const linked = clues.some((clue) => at(rules, clue).crosses.length === 0);
  return ticks.filter((tick) =>
    linked
      ? rowOf(grid.size, tick) === rowOf(grid.size, line.right)
      : clues.length === 0 && neighboursOf(grid, tick).some((cell) => line.wrong.includes(cell)),
  );
}

function explain(position: Position, deduction: Deduction): Finding {
  const { round, grid, rules, ticks } = position;
  const { line, clues } = deduction;
  const lit = [...line.cells, ...supportingTicks(position, deduction)];
  const found = { cell: line.right, lit, clues };
  const used = clues.map((clue) => at(rules, clue));
  const column = columnOf(grid.size, line.right);
  const about = (kind: Rule['kind']): Rule | undefined =>
    used.find((rule) => rule.kind === kind && rule.columns.includes(column));
  if (about('has')) return { ...found, idea: 'told' };

  const [first = '', second = '', third = ''] = line.wrong.map(
    (cell) => namesAt(round, cell)[line.along === 'row' ? 'thing' : 'animal'],
  );
  const others = { first, second, third };
  const linked = about('link')?.columns.find((other) => other !== column);
  if (linked === undefined) return { ...found, idea: line.along, values: others };

  const partner = cellAt(grid.size, rowOf(grid.size, line.right), linked);
  const values = { ...others, otherThing: namesAt(round, partner).thing };
  if (ticks.includes(partner)) return { ...found, idea: 'follows', values };
  return { ...found, idea: line.along === 'column' ? 'together' : 'row', values };
}

function stepFor(round: GridRound, { idea, cell, lit, clues, values }: Finding, move: Move): Step {
  const words = { ...namesAt(round, cell), ...values, count: clues.length };
  const focus = [...clues.map(cluePart), ...lit.map(cellPart)];
  const listsOthers = idea === 'row' || idea === 'column' || idea === 'together';
  const why = listsOthers && round.animals.length === 4 ? (`${idea}OfFour` as const) : idea;
  return {
    id: cellPart(cell),
    nudge: { message: { key: `grid_deduction.nudge.${idea}`, values: words }, focus },
    worked: { message: { key: `grid_deduction.worked.${why}`, values: words }, focus },
    move,
  };
}

export function nextStep(round: GridRound, answer: Answer): Step {
  const grid = gridOf(round);
  const rules = round.clues.map((clue) => ruleOf(round, grid, clue));
  const wrong = wrongCells(round, answer);
  const ticks = cellsMarked(round, answer, TICK).filter((cell) => !wrong.includes(cell));
  const position = { round, grid, rules, ticks };

  if (wrong.length > 0) {
    const mistake = findMistake(position, answer, wrong);
    return stepFor(round, mistake, { [cellPart(mistake.cell)]: null });
  }

  const reasons = ruleOut(grid, rules, ticks, cellsMarked(round, answer, CROSS));
  const deduction = easiest(position, reasons);
  const { cells, right } = deduction.line;
  const marks = cells.map((cell) => [cellPart(cell), cell === right ? TICK : CROSS]);
  return stepFor(round, explain(position, deduction), Object.fromEntries(marks));
}
