import { at } from '@/lib/lists';

import type { Answer, Step } from '../contract';
import { nextTileStep, placeTile, slotPart, tilePart } from '../tiles';
import { CARDS, cluePart, fitsIn, PAIRS, type VocabRound } from './round';

export function nextStep(round: VocabRound, answer: Answer): Step {
  const { slot, tile, intruder, shortlist } = nextTileStep(answer, PAIRS, CARDS, fitsIn(round));
  const { clue, word } = at(round.pairs, slot);
  const facts = { ...clue, word, spelling: [...word].join('-') };
  const focus = [cluePart(slot), slotPart(slot)];
  const move = placeTile(answer, tile, slot);

  if (intruder !== undefined) {
    const values = { ...facts, wrong: at(round.cards, intruder) };
    return {
      id: `mend-${intruder}/${slot}`,
      nudge: { message: { key: `vocab_match.${clue.kind}.doubt`, values }, focus },
      worked: { message: { key: `vocab_match.${clue.kind}.mended`, values }, focus },
      move,
    };
  }

  const cards = shortlist.map((card) => at(round.cards, card));
  const values = { ...facts, one: at(cards, 0), other: at(cards, 1) };
  return {
    id: `fill/${slot}`,
    nudge: {
      message: { key: `vocab_match.${clue.kind}.nudge`, values },
      focus: [cluePart(slot), ...shortlist.map(tilePart)],
    },
    worked: { message: { key: `vocab_match.${clue.kind}.worked`, values }, focus },
    move,
  };
}
