import * as v from 'valibot';

import { at, range } from '@/lib/lists';
import { MAX_HINTS } from '@/rules/stars';
import { PUZZLE_TYPES } from '@/rules/worlds';

import { applyMove, isSolved, type Answer, type Puzzle, type Step, type Verdict } from './contract';
import { generateRounds, puzzleFor, type Recipe } from './registry';

const FORMAT_VERSION = 1;
const MAX_STEPS = 100;

const indexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const answerSchema = v.record(v.string(), v.union([v.number(), v.string()]));

const progressSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  puzzleType: v.picklist(PUZZLE_TYPES),
  boards: v.array(
    v.object({ round: v.unknown(), answer: answerSchema, marks: v.array(v.string()) }),
  ),
  /** The index of the board on screen. */
  shown: indexSchema,
  // A hint keeps the answer that it was given for, not its words, so wording is free to change.
  hints: v.pipe(
    v.array(
      v.object({ board: indexSchema, kind: v.picklist(['nudge', 'worked']), answer: answerSchema }),
    ),
    v.maxLength(MAX_HINTS),
  ),
  /** What Ponder is saying: a set remark, or the index of a hint. */
  remark: v.union([v.picklist(['instruction', 'keepGoing', 'ready']), indexSchema]),
});

/** A page as the child has it: the puzzle, the answer so far and the hints given. */
export type Progress = v.InferOutput<typeof progressSchema>;
type BoardState = Progress['boards'][number];
export type GivenHint = Progress['hints'][number];

export function startProgress(recipe: Recipe): Progress {
  return {
    version: FORMAT_VERSION,
    puzzleType: recipe.puzzleType,
    boards: generateRounds(recipe).map((round) => ({ round, answer: {}, marks: [] })),
    shown: 0,
    hints: [],
    remark: 'instruction',
  };
}

export function verdictsOf({ puzzleType, boards }: Progress): Verdict[] {
  return boards.map(({ round, answer }) => puzzleFor(puzzleType).check(round, answer));
}

/** Every board's index, beginning with the one on screen and wrapping round. */
export function boardsFromShown({ boards, shown }: Progress): number[] {
  return range(boards.length).map((offset) => (shown + offset) % boards.length);
}

/** Once the board in view is neither unfilled nor marked, the next one that is. */
export function boardToMoveOnTo(progress: Progress): number | undefined {
  const verdicts = verdictsOf(progress);
  const open = boardsFromShown(progress).find(
    (index) => !at(verdicts, index).filled || at(progress.boards, index).marks.length > 0,
  );
  return open === progress.shown ? undefined : open;
}

/** Follows worked steps from any answer to the solution. */
export function walkSteps<Round>(
  puzzle: Puzzle<Round>,
  round: Round,
  from: Answer,
): { steps: Step[]; solution: Answer } {
  const steps: Step[] = [];
  let answer = from;
  while (!isSolved(puzzle.check(round, answer))) {
    if (steps.length === MAX_STEPS) throw new Error('The steps do not reach a solution');
    const step = puzzle.nextStep(round, answer);
    steps.push(step);
    answer = applyMove(answer, step.move);
  }
  return { steps, solution: answer };
}

export function withSolution(progress: Progress): Progress {
  const puzzle = puzzleFor(progress.puzzleType);
  const boards = progress.boards.map(({ round, answer }) => ({
    round,
    answer: walkSteps(puzzle, round, answer).solution,
    marks: [],
  }));
  return { ...progress, boards };
}

export function stepOf({ puzzleType, boards }: Progress, hint: Omit<GivenHint, 'kind'>): Step {
  return puzzleFor(puzzleType).nextStep(at(boards, hint.board).round, hint.answer);
}

/** Throws, or answers false, for a page that could not be shown and played to its end. */
function isPlayable(progress: Progress): boolean {
  const { boards, hints, shown, remark } = progress;
  const puzzle = puzzleFor(progress.puzzleType);
  const fits = ({ round, answer }: BoardState): boolean => puzzle.accepts(round, answer);
  return (
    shown < boards.length &&
    (typeof remark === 'string' || remark < hints.length) &&
    boards.every((board) => v.is(puzzle.schema, board.round) && fits(board)) &&
    hints.every(
      (hint) => fits({ ...at(boards, hint.board), answer: hint.answer }) && stepOf(progress, hint),
    ) &&
    withSolution(progress).boards.every(fits)
  );
}

/** A saved page, or undefined if it is damaged in any way. */
export function parseProgress(json: string, { puzzleType }: Recipe): Progress | undefined {
  try {
    const progress = v.parse(progressSchema, JSON.parse(json));
    return progress.puzzleType === puzzleType && isPlayable(progress) ? progress : undefined;
  } catch {
    return undefined;
  }
}
