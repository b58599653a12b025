import assert from 'node:assert/strict';

import { say } from '@/i18n';
import type { Answer, Step } from '@/puzzles/contract';

const numberOf = (part: string) => Number(part.split('-')[1]);

/**
 * Holds a hint to the truth, given what each tile shows and what each slot wants.
 * Returns the slot that the hint settles.
 */
export function inspectTileStep(faces: string[], wanted: string[], answer: Answer, step: Step) {
  const part = step.worked.focus.find((lit) => lit.startsWith('slot'));
  const right = wanted[numberOf(part)];
  const worked = say(step.worked.message);
  assert.equal(faces[step.move[part]], right, 'The worked step places the wrong tile');
  assert.ok(worked.includes(`“${right}”`), `Does not name what it placed: ${worked}`);

  if (part in answer) {
    assert.ok(worked.includes(`“${faces[answer[part]]}”`), `Does not name the mistake: ${worked}`);
    assert.ok(step.nudge.focus.includes(part), 'The nudge does not light the mistake');
  }
  const lit = step.nudge.focus
    .filter((lit) => lit.startsWith('tile'))
    .map((tile) => faces[numberOf(tile)]);
  const isChoice = new Set(lit).size === 2 && lit.includes(right);
  assert.ok(lit.length === 0 || isChoice, `The nudge offers ${lit} for ${right}`);
  return numberOf(part);
}
