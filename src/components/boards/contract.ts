import type { ComponentType } from 'react';

import type { Frame } from '@/components/Measured';
import type { Tone } from '@/config/colors';
import type { Answer, MoveMaker, Part } from '@/puzzles/contract';

export interface BoardProps<Round> {
  round: Round;
  answer: Answer;
  /** Parts that Check found wrong. */
  marks: readonly Part[];
  /** Parts that a hint lights up. */
  focus: readonly Part[];
  /** A finished page takes no moves. */
  readOnly: boolean;
  /** All the room there is. The board is centred in it and never outgrows it. */
  frame: Frame;
  /** The colours of the page's world. */
  tone: Tone;
  /** The same function on every render. */
  onMove: (makeMove: MoveMaker) => void;
}

export interface ExampleProps {
  /** The example is this wide, and at most two thirds as tall. */
  width: number;
  tone: Tone;
}

export interface EmblemProps {
  size: number;
  tone: Tone;
}

/** How one puzzle type is drawn. */
export interface PuzzleView<Round> {
  /** One round. It is mounted afresh for each round. */
  Board: ComponentType<BoardProps<Round>>;
  /** A tiny solved puzzle for the How to play card, clear without its words. */
  Example: ComponentType<ExampleProps>;
  /** The square picture on a workbook tile. */
  Emblem: ComponentType<EmblemProps>;
  /** One tap answers a round, so the page moves on to the next by itself. */
  movesOnByItself?: boolean;
}
