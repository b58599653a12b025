import type { ViewStyle } from 'react-native';

/** Equal squares, numbered by rows from the top left. */
export interface Grid {
  columns: number;
  square: number;
  gap?: number;
  margin?: number;
}

/** Counted from one, as a person would. */
export function rowAndColumn(index: number, columns: number): { row: number; column: number } {
  return { row: Math.floor(index / columns) + 1, column: (index % columns) + 1 };
}

export function centreOf(
  index: number,
  { columns, square, gap = 0, margin = 0 }: Grid,
): { x: number; y: number } {
  const { row, column } = rowAndColumn(index, columns);
  const along = (count: number): number => margin + (count - 1) * (square + gap) + square / 2;
  return { x: along(column), y: along(row) };
}

/** Places a square view by its centre. */
export function squareAround({ x, y }: { x: number; y: number }, side: number): ViewStyle {
  return { position: 'absolute', left: x - side / 2, top: y - side / 2, width: side, height: side };
}

export function squareAt(index: number, grid: Grid): ViewStyle {
  return squareAround(centreOf(index, grid), grid.square);
}

/** SVG path data through the centres of each line's squares. */
export function pathAlong(lines: readonly (readonly number[])[], grid: Grid): string {
  const point = (index: number): string => {
    const { x, y } = centreOf(index, grid);
    return `${x} ${y}`;
  };
  return lines.map((line) => `M${line.map(point).join('L')}`).join('');
}
