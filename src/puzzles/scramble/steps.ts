import { at } from '@/lib/lists';

import type { Advice, Answer, Step } from '../contract';
import { nextTileStep, placeTile, slotPart, tilePart, type TileStep } from '../tiles';
import { CLUE_PART, fitsIn, type ScrambleRound } from './round';

function placeOf(slot: number, word: string): 'start' | 'middle' | 'end' {
  if (slot === 0) return 'start';
  return slot === word.length - 1 ? 'end' : 'middle';
}

function nudgeFor({ clue, word, letters }: ScrambleRound, step: TileStep): Advice {
  const { slot, intruder, shortlist } = step;
  if (intruder !== undefined) {
    const values = { wrong: at(letters, intruder), position: slot + 1 };
    return {
      message: { key: `scramble.doubt.${placeOf(slot, word)}`, values },
      focus: [CLUE_PART, slotPart(slot)],
    };
  }

  const [one, other] = shortlist.map((tile) => at(letters, tile));
  if (!one || !other) return { message: { key: 'scramble.nudge.finish' }, focus: [slotPart(slot)] };

  const opening = 'picture' in clue ? 'picture' : 'meaning';
  return {
    message: { key: `scramble.nudge.${slot === 0 ? opening : 'next'}`, values: { one, other } },
    focus: [slotPart(slot), ...shortlist.map(tilePart)],
  };
}

export function nextStep(round: ScrambleRound, answer: Answer): Step {
  const { word, letters } = round;
  const step = nextTileStep(answer, word.length, word.length, fitsIn(round));
  const { slot, tile, intruder } = step;
  const place = placeOf(slot, word);
  const values = { word, letter: at(word, slot), position: slot + 1 };
  return {
    id: `${intruder === undefined ? 'fill' : `mend-${intruder}`}/${slot}`,
    nudge: nudgeFor(round, step),
    worked: {
      message:
        intruder === undefined
          ? { key: `scramble.worked.${place}`, values }
          : {
              key: `scramble.mended.${place}`,
              values: { ...values, wrong: at(letters, intruder) },
            },
      focus: [slotPart(slot)],
    },
    move: placeTile(answer, tile, slot),
  };
}
