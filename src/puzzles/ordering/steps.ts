import type { Message } from '@/i18n/message';
import { at } from '@/lib/lists';

import { animalName, cluePart } from '../clues';
import type { Answer, Move, Step } from '../contract';
import {
  emptySlots,
  misplacedTiles,
  placeTile,
  slotOf,
  slotPart,
  takeBack,
  tilePart,
  type Placement,
} from '../tiles';
import { belongsIn, type OrderingRound } from './round';
import { nextDeduction, ruleOf, solveFrom, WAITING, waysToFit, withPlaced } from './solver';
import type { Deduction, Places, Rule } from './solver';
import { clueMessage } from './words';

type Mistake = 'breaksClue' | 'brokenLine' | 'leadsNowhere';
type Idea = Mistake | 'lastOne' | 'alone' | 'beside' | 'together' | 'leftOver' | 'twoClues';

/** Why one animal does, or does not, stand in one place. */
interface Finding extends Placement {
  idea: Idea;
  clues: number[];
  /** The places to look at before the move is made. */
  slots: number[];
  values?: Message['values'];
}

/** The mistake that is plainest to see. */
function findMistake(rules: Rule[], places: Places, wrong: Placement[]): Finding {
  const sound = wrong.reduce((rest, { tile }) => withPlaced(rest, tile, WAITING), places);

  function blame(idea: Mistake, lineFor: (placement: Placement) => Places): Finding | undefined {
    for (const placement of wrong) {
      const line = lineFor(placement);
      const clue = rules.findIndex(
        (rule) => rule.tiles.includes(placement.tile) && waysToFit(rule, line).length === 0,
      );
      if (clue >= 0) return { ...placement, idea, clues: [clue], slots: [placement.slot] };
    }
    return undefined;
  }

  const plain =
    blame('breaksClue', ({ tile, slot }) => withPlaced(sound, tile, slot)) ??
    blame('brokenLine', () => places);
  if (plain) return plain;

  const { tile, slot } = at(wrong, 0);
  const ahead = solveFrom(rules, sound);
  const clash = ahead.findIndex((step) => step.tile === tile || step.place === slot);
  const clues = [...new Set(ahead.slice(0, clash + 1).flatMap((step) => step.clues))];
  return { idea: 'leadsNowhere', tile, slot, clues, slots: [slot] };
}

function explain(
  rules: Rule[],
  places: Places,
  { tile, place, clues, options }: Deduction,
  empty: number[],
): Finding {
  const found = { tile, slot: place, clues, slots: options ?? empty };
  if (options) {
    const values = {
      firstClue: at(clues, 0) + 1,
      secondClue: at(clues, 1) + 1,
      near: Math.min(...options) + 1,
      far: Math.max(...options) + 1,
    };
    return { ...found, idea: 'twoClues', values };
  }
  if (clues.length === 0) return { ...found, idea: 'lastOne' };

  const { tiles } = at(rules, at(clues, 0));
  if (!tiles.includes(tile)) return { ...found, idea: 'leftOver' };
  if (tiles.length === 1) return { ...found, idea: 'alone' };
  const othersPlaced = tiles.every((other) => other === tile || places[other] !== WAITING);
  return { ...found, idea: othersPlaced ? 'beside' : 'together' };
}

function stepFor(round: OrderingRound, finding: Finding, move: Move): Step {
  const { idea, tile, slot, clues, slots } = finding;
  // A hint that rests on one clue quotes it, and lights every animal in it.
  const quoted = clues.length === 1 ? at(round.clues, at(clues, 0)) : undefined;
  const values = {
    ...(quoted && { ...clueMessage(quoted).values, kind: quoted.kind }),
    ...finding.values,
    animal: animalName(at(round.animals, tile)),
    place: slot + 1,
    count: clues.length,
  };
  const tiles = new Set([tile, ...(quoted ? ruleOf(round.animals, quoted).tiles : [])]);
  const lit = [...clues.map(cluePart), ...[...tiles].map(tilePart)];
  return {
    id: `${tilePart(tile)}/${slotPart(slot)}`,
    nudge: {
      message: { key: `ordering.nudge.${idea}`, values },
      focus: [...lit, ...slots.map(slotPart)],
    },
    worked: {
      message: { key: `ordering.worked.${idea}`, values },
      focus: [...lit, slotPart(slot)],
    },
    move,
  };
}

export function nextStep(round: OrderingRound, answer: Answer): Step {
  const size = round.animals.length;
  const rules = round.clues.map((clue) => ruleOf(round.animals, clue));
  const places = round.animals.map((_, tile) => slotOf(answer, tile) ?? WAITING);

  const wrong = misplacedTiles(answer, size, belongsIn(round));
  if (wrong.length > 0) {
    const mistake = findMistake(rules, places, wrong);
    return stepFor(round, mistake, takeBack(mistake.slot));
  }

  const next = explain(rules, places, nextDeduction(rules, places), emptySlots(answer, size));
  return stepFor(round, next, placeTile(answer, next.tile, next.slot));
}
