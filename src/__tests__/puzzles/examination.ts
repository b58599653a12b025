import assert from 'node:assert/strict';

import { say } from '@/i18n';
import { allDifferent } from '@/lib/lists';
import { seededRandom, type Random } from '@/lib/random';
import { applyMove, isSolved } from '@/puzzles/contract';
import type { Answer, Difficulty, Entry, Move, Part, Step } from '@/puzzles/contract';
import { parseProgress, startProgress, walkSteps } from '@/puzzles/progress';
import { generateRounds, puzzleFor, type Recipe } from '@/puzzles/registry';

/**
 * A second opinion on one puzzle type. It shares no logic with the app, and reads only what the
 * child is shown (and the content tables). It throws through node:assert, so it runs anywhere.
 */
export interface Examiner<Round> {
  /** By brute force, every finished answer that a sensible child could defend. */
  solutions(round: Round): Answer[];
  /** Needed only where a right entry need not be in the solution, such as a note. */
  isRight?(round: Round, solution: Answer, part: Part, entry: Entry): boolean;
  /** Holds a page to its level's table and its type's own traps. */
  inspectPage(rounds: Round[], difficulty: Difficulty): void;
  /** Holds a hint to the truth: what it says is so, and its move needs no guess. */
  inspectStep(round: Round, answer: Answer, step: Step): void;
  /** Any one move that the board offers a child, right or wrong. */
  randomMove(round: Round, answer: Answer, random: Random): Move;
  /** A measure of a page whose mean rises with every level. */
  effort: { measure: string; of(rounds: Round[]): number };
  /** Where the child picks one of some options: which is right, and how many there are. */
  rightOption?(round: Round): { index: number; outOf: number };
}

// Ponder's bubble on a 360-point phone.
const BUBBLE_LINE = /\S.{0,31}(?=\s|$)/g;
const BUBBLE_LINES = 3;

function inspectWords(message) {
  const words = say(message);
  assert.ok(words !== message.key && !/{{|\$t\(|undefined|NaN/.test(words), `Unworded: ${words}`);
  assert.ok(words.match(BUBBLE_LINE).length <= BUBBLE_LINES, `Too long for the bubble: ${words}`);
}

function examineRound(puzzle, examiner, round, random) {
  const solutions = examiner.solutions(round);
  assert.equal(solutions.length, 1, `${solutions.length} answers`);
  const [solution] = solutions;
  assert.ok(isSolved(puzzle.check(round, solution)), 'Check refuses the answer');
  inspectWords(puzzle.instruction(round));

  const isRight = (part, entry) =>
    examiner.isRight?.(round, solution, part, entry) ?? solution[part] === entry;
  const mistakesIn = (answer) => Object.keys(answer).filter((part) => !isRight(part, answer[part]));

  function examineWalk(start) {
    let answer = start;
    const { steps } = walkSteps(puzzle, round, start);
    for (const step of steps) {
      const mistakes = mistakesIn(answer);
      const marked = [...puzzle.check(round, answer).wrong];
      assert.equal(marked.sort().join(), mistakes.sort().join(), 'Check marks the wrong parts');
      for (const advice of [step.nudge, step.worked]) {
        inspectWords(advice.message);
        assert.ok(advice.focus.length > 0, 'A hint lights nothing up');
      }
      examiner.inspectStep(round, answer, step);

      answer = applyMove(answer, step.move);
      assert.ok(puzzle.accepts(round, answer), 'The board cannot hold a worked step');
      const allowed = Math.max(0, mistakes.length - 1);
      assert.ok(mistakesIn(answer).length <= allowed, 'A worked step made or skipped a mistake');
    }
    const complete = Object.keys(solution).every((part) => part in answer);
    assert.ok(complete && mistakesIn(answer).length === 0, 'Check accepts another answer');
    return steps.length;
  }

  let scribbled = {};
  for (let moves = random.int(1, 12); moves > 0; moves--) {
    scribbled = applyMove(scribbled, examiner.randomMove(round, scribbled, random));
    assert.ok(puzzle.accepts(round, scribbled), 'The board refuses a move that it offers');
  }
  examineWalk(scribbled);
  return examineWalk({});
}

/** Throws unless the page keeps every promise that can be checked on one page. */
export function examinePage(recipe: Recipe, examiner) {
  const progress = startProgress(recipe);
  const rounds = progress.boards.map(({ round }) => round);
  const saved = JSON.stringify(progress);
  assert.equal(JSON.stringify(generateRounds(recipe)), JSON.stringify(rounds), 'Not pure');
  assert.equal(JSON.stringify(parseProgress(saved, recipe)), saved, 'Does not survive saving');
  assert.ok(allDifferent(rounds.map((round) => JSON.stringify(round))), 'A round repeats');
  examiner.inspectPage(rounds, recipe.difficulty);

  const random = seededRandom(`child/${recipe.seed}`);
  let steps = 0;
  for (const round of rounds)
    steps += examineRound(puzzleFor(recipe.puzzleType), examiner, round, random);
  assert.ok(steps >= 3, `Only ${steps} steps`);
  return rounds;
}
