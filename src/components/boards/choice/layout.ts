import type { Frame } from '@/components/Measured';
import { range } from '@/lib/lists';

export interface PromptShape {
  /** Its width over its height. */
  aspect: number;
  /** How many cards tall it should be when room is short. */
  cardsTall: number;
}

interface ChoiceLayout {
  columns: number;
  card: Frame;
  prompt: Frame;
  /** The prompt is left of the cards, not above them. */
  beside: boolean;
}

interface Needs {
  frame: Frame;
  count: number;
  gap: number;
  prompt?: PromptShape;
}

/** How far from square a card may be pulled to fill its room. */
const MAX_STRETCH = 1.25;
const NO_PROMPT: Frame = { width: 0, height: 0 };

export function sideOf({ width, height }: Frame): number {
  return Math.min(width, height);
}

function layOut(
  { frame, count, gap, prompt }: Needs,
  columns: number,
  beside: boolean,
): ChoiceLayout {
  const rows = Math.ceil(count / columns);
  const share = (length: number, parts: number): number => (length + gap) / parts - gap;
  const span = (length: number, parts: number): number => (length + gap) * parts - gap;

  function cardIn(room: Frame): Frame {
    const width = share(room.width, columns);
    const height = share(room.height, rows);
    return {
      width: Math.floor(Math.min(width, height * MAX_STRETCH)),
      height: Math.floor(Math.min(height, width * MAX_STRETCH)),
    };
  }

  if (!prompt) return { columns, beside, card: cardIn(frame), prompt: NO_PROMPT };

  const { aspect, cardsTall } = prompt;
  if (beside) {
    const cardsWide = cardsTall * aspect;
    const fair = span(share(frame.width, cardsWide + columns), cardsWide);
    const width = Math.floor(Math.min(fair, frame.height * aspect));
    const card = cardIn({ width: frame.width - width - gap, height: frame.height });
    const height = Math.max(width / aspect, span(card.height, rows));
    return { columns, beside, card, prompt: { width, height } };
  }

  const least = Math.min(share(frame.width, columns), share(frame.height, cardsTall + rows));
  const height = Math.floor(Math.min(frame.height - span(least, rows) - gap, frame.width / aspect));
  const card = cardIn({ width: frame.width, height: frame.height - height - gap });
  const width = Math.max(height * aspect, span(card.width, columns));
  return { columns, beside, card, prompt: { width, height } };
}

/** Of all the tidy ways to fit the cards and their prompt, the one that draws them largest. */
export function choiceLayout(needs: Needs): ChoiceLayout {
  const { frame, count, prompt } = needs;
  const isWide = frame.width > frame.height * 1.5;
  const placings = prompt && isWide ? [false, true] : [false];
  const size = (layout: ChoiceLayout): number =>
    sideOf(layout.card) *
    (prompt ? Math.min(layout.prompt.height, layout.prompt.width / prompt.aspect) : 1);

  return range(count)
    .map((index) => count - index)
    .filter((columns) => Math.ceil(count / columns) * columns - count <= 1)
    .flatMap((columns) => placings.map((beside) => layOut(needs, columns, beside)))
    .reduce((best, layout) => (size(layout) > size(best) ? layout : best));
}
