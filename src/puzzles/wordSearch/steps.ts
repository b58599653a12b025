import type { Message } from '@/i18n/message';
import { at, range } from '@/lib/lists';

import type { Answer, Step } from '../contract';
import { DIRECTIONS, lineFrom, readLine, type Line } from './grid';
import { WAYS, type Way, type WordSearchRound } from './round';
import {
  cellPart,
  DRAWN,
  linePart,
  readingsOf,
  selectionsIn,
  wordPart,
  type Selection,
} from './selections';

interface Slip {
  kind: 'tooLong' | 'tooShort' | 'nearMiss' | 'unlisted';
  /** The listed words to compare the line with. */
  words: string[];
  values?: Message['values'];
}

function slipFrom(word: string, text: string): Slip | undefined {
  const words = [word];
  if (text.includes(word) || word.startsWith(text)) {
    const values = { word, needed: word.length, drawn: text.length };
    return { kind: text.length > word.length ? 'tooLong' : 'tooShort', words, values };
  }
  if (text.length !== word.length) return undefined;
  const [place, ...others] = range(word.length).filter((index) => text[index] !== word[index]);
  if (place === undefined || others.length > 0) return undefined;
  const values = { word, needed: at(word, place), drawn: at(text, place) };
  return { kind: 'nearMiss', words, values };
}

// The line's own letters are never quoted: part of a listed word can be a rude one.
function mendStep(round: WordSearchRound, { part, line }: Selection, missing: string[]): Step {
  const readings = readingsOf(round, line);
  const slips = missing.flatMap((word) => readings.flatMap((text) => slipFrom(word, text) ?? []));
  const { kind, words, values }: Slip = slips[0] ?? { kind: 'unlisted', words: missing };
  const focus = [part, ...words.map(wordPart)];
  return {
    id: part,
    nudge: { message: { key: `word_search.${kind}.nudge`, values }, focus },
    worked: { message: { key: `word_search.${kind}.worked`, values }, focus },
    move: { [part]: null },
  };
}

function findStep(word: string, way: Way, line: Line, starts: readonly number[]): Step {
  const values = { word, first: at(word, 0), second: at(word, 1) };
  return {
    id: wordPart(word),
    nudge: {
      message: { key: `word_search.${way}.nudge`, values },
      focus: [wordPart(word), ...starts.map(cellPart)],
    },
    worked: {
      message: { key: `word_search.${way}.worked`, values },
      focus: [wordPart(word), linePart(line)],
    },
    move: { [linePart(line)]: DRAWN },
  };
}

/** Searches as a child is taught to: from each copy of the first letter, the easiest way first. */
function searchStep({ rows }: WordSearchRound, words: readonly string[]): Step {
  const letters = rows.join('');
  const hunts = words.map((word) => ({
    word,
    starts: range(letters.length).filter((cell) => letters[cell] === word[0]),
  }));
  for (const way of WAYS) {
    for (const { word, starts } of hunts) {
      const line = DIRECTIONS[way]
        .flatMap((direction) =>
          starts.map((start) => lineFrom(rows.length, start, direction, word.length)),
        )
        .find((tried) => readLine(letters, tried) === word);
      if (line) return findStep(word, way, line, starts);
    }
  }
  throw new Error('A listed word is not in the grid');
}

export function nextStep(round: WordSearchRound, answer: Answer): Step {
  const selections = selectionsIn(round, answer);
  const found = selections.map(({ word }) => word);
  const missing = round.list.map(({ word }) => word).filter((word) => !found.includes(word));
  const mistake = selections.find(({ word }) => !word);
  return mistake ? mendStep(round, mistake, missing) : searchStep(round, missing);
}
