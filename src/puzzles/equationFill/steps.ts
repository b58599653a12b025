import type { Message } from '@/i18n/message';
import { at } from '@/lib/lists';

import type { Dots } from '../blanks';
import type { Answer, Entry, Part, Step } from '../contract';
import { gapPart, linePart, solutionOf } from './lines';
import { dotsOf, isCountable, methodFor } from './methods';
import { picturesIn, type EquationRound, type Problem } from './round';
import { isSign, resultOf, written } from './sums';

/** The dots that go with a hint on a page small enough to count. */
export function dotsFor(round: EquationRound, focus: readonly Part[]): Dots | undefined {
  const problem = round.problems.find((_, index) => focus.includes(linePart(index)));
  return problem && isCountable(round) ? dotsOf(problem) : undefined;
}

/** Puts what is wrong with the child's entry in front of the nudge. */
function mending(nudge: Message, problem: Problem, tried: Entry, right: Entry): Message {
  const values = { ...nudge.values, nudge: nudge.key, tried };
  if (problem.kind === 'single' && problem.gap !== 'result') {
    const attempt = { ...problem.sum, [problem.gap]: tried };
    const made = resultOf(attempt);
    if (Number.isInteger(made) && made >= 0) {
      return { key: 'equation_fill.makes', values: { ...values, attempt: written(attempt), made } };
    }
  }
  if (isSign(tried)) return { key: 'equation_fill.wrongSign', values };
  return { key: tried > right ? 'equation_fill.tooBig' : 'equation_fill.tooSmall', values };
}

export function nextStep(round: EquationRound, answer: Answer): Step {
  const open = Object.entries(solutionOf(round)).filter(([gap, entry]) => answer[gap] !== entry);
  const [part, right] = open.find(([gap]) => gap in answer) ?? at(open, 0);
  const index = round.problems.findIndex((problem, place) =>
    [gapPart(place), ...picturesIn(problem)].includes(part),
  );
  const problem = at(round.problems, index);

  const { name, lines = [0], ...method } = methodFor(round, problem, part, answer);
  const values = { ...method.values, right };
  const nudge: Message = { key: `equation_fill.methods.${name}.nudge`, values };
  const focus = [part, ...lines.map((line) => linePart(index, line))];
  const tried = answer[part];
  return {
    id: part,
    nudge: { message: tried === undefined ? nudge : mending(nudge, problem, tried, right), focus },
    worked: { message: { key: `equation_fill.methods.${name}.worked`, values }, focus },
    move: { [part]: right },
  };
}
