import { at, range } from '@/lib/lists';

import { cellAt, columnOf, rowOf, type GridClue, type GridRound } from './round';

/** A column, or one category's stretch of a row. Each holds exactly one tick. */
export interface Line {
  along: 'row' | 'column';
  cells: number[];
  /** The cell that takes the tick. */
  right: number;
  wrong: number[];
}

/** A clue in terms of cells. */
export interface Rule {
  kind: GridClue['kind'];
  columns: number[];
  /** The cells that it rules out with no help. */
  crosses: number[];
}

export interface Grid {
  size: number;
  /** The first category's rows, and then the second's. */
  rows: Line[];
  columns: Line[];
}

export function gridOf({ animals, owners }: GridRound): Grid {
  const size = animals.length;
  const steps = range(size);
  const rows: Line[] = [];
  const columns = owners.map((owner, column) => {
    const row = animals.indexOf(owner);
    const right = cellAt(size, row, column);
    const first = column - (column % size);
    const lineOf = (along: Line['along'], cellOn: (step: number) => number): Line => {
      const cells = steps.map(cellOn);
      return { along, cells, right, wrong: cells.filter((cell) => cell !== right) };
    };
    rows[first + row] = lineOf('row', (step) => cellAt(size, row, first + step));
    return lineOf('column', (step) => cellAt(size, step, column));
  });
  return { size, rows, columns };
}

function rowThrough({ size, rows }: Grid, row: number, column: number): Line {
  return at(rows, column - (column % size) + row);
}

/** The cells that a tick in this one rules out. */
export function neighboursOf(grid: Grid, cell: number): number[] {
  const column = columnOf(grid.size, cell);
  return rowThrough(grid, rowOf(grid.size, cell), column)
    .cells.concat(at(grid.columns, column).cells)
    .filter((other) => other !== cell);
}

function crossesOf(grid: Grid, kind: Rule['kind'], rows: number[], columns: number[]): number[] {
  if (kind === 'link' || kind === 'notLink') return [];
  const { size } = grid;
  const row = at(rows, 0);
  const column = at(columns, 0);
  switch (kind) {
    case 'has':
      return neighboursOf(grid, cellAt(size, row, column));
    case 'either':
    case 'property':
      return rowThrough(grid, row, column).cells.filter(
        (cell) => !columns.includes(columnOf(size, cell)),
      );
    case 'eitherAnimal':
      return at(grid.columns, column).cells.filter((cell) => !rows.includes(rowOf(size, cell)));
    default:
      return columns.map((named) => cellAt(size, row, named));
  }
}

export function ruleOf(round: GridRound, grid: Grid, { kind, animals, things }: GridClue): Rule {
  const rows = animals.map((animal) => round.animals.indexOf(animal));
  const columns = things.map((thing) => round.things.indexOf(thing));
  return { kind, columns, crosses: crossesOf(grid, kind, rows, columns) };
}
