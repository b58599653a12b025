import { at } from '@/lib/lists';

import type { Answer, Move, Part } from '../contract';
import { lineBetween, readLine, reversed, type Line } from './grid';
import type { WordSearchRound } from './round';

/** An answer holds this entry under the part of each line that the child has drawn. */
export const DRAWN = 1;

export interface Selection {
  part: Part;
  line: Line;
  /** The listed word that it spells from either end, if any. */
  word: string | undefined;
}

export const cellPart = (cell: number): Part => `cell-${cell}`;
export const wordPart = (word: string): Part => `word-${word}`;

/** The same from whichever end the line was drawn. */
export function linePart(line: Line): Part {
  return `line-${Math.min(...line)}-${Math.max(...line)}`;
}

/** Undefined for a part that names no line of this grid. */
export function lineOf({ rows }: WordSearchRound, part: Part): Line | undefined {
  const ends = /^line-(\d+)-(\d+)$/.exec(part)?.slice(1).map(Number);
  if (!ends?.every((cell) => cell < rows.length ** 2)) return undefined;
  const line = lineBetween(rows.length, at(ends, 0), at(ends, 1));
  return line && linePart(line) === part ? line : undefined;
}

/** A line's letters from one end, and from the other. */
export function readingsOf({ rows }: WordSearchRound, line: Line): string[] {
  const text = readLine(rows.join(''), line);
  return [text, reversed(text)];
}

/** Oldest first. */
export function selectionsIn(round: WordSearchRound, answer: Answer): Selection[] {
  return Object.keys(answer).flatMap((part) => {
    const line = lineOf(round, part);
    if (!line) return [];
    const readings = readingsOf(round, line);
    return { part, line, word: round.list.find(({ word }) => readings.includes(word))?.word };
  });
}

/** A second try along the same letters replaces the first, which would otherwise hide under it. */
export function drawLine(round: WordSearchRound, answer: Answer, drawn: Line): Move {
  const earlierTries = selectionsIn(round, answer).filter(
    ({ line, word }) => !word && line.filter((cell) => drawn.includes(cell)).length > 1,
  );
  return {
    ...Object.fromEntries(earlierTries.map(({ part }) => [part, null])),
    [linePart(drawn)]: DRAWN,
  };
}

/** Takes away the newest line through a cell, sparing ticked words while there is another. */
export function rubOutAt(round: WordSearchRound, answer: Answer, cell: number): Move {
  const crossing = selectionsIn(round, answer).filter(({ line }) => line.includes(cell));
  const unwanted = crossing.filter(({ word }) => !word).at(-1) ?? crossing.at(-1);
  return unwanted ? { [unwanted.part]: null } : {};
}
