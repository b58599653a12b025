import { choiceLayout } from '@/components/boards/choice/layout';
import { acceptsChoice, checkChoice, tapCard } from '@/puzzles/choice';

import { choiceOf } from './choiceMoves';

describe('choosing one card', () => {
  it('chooses, swaps and takes back', () => {
    expect(tapCard(0, {})).toEqual({ 'card-0': 'chosen' });
    expect(tapCard(2, choiceOf(0))).toEqual({ 'card-0': null, 'card-2': 'chosen' });
    expect(tapCard(0, choiceOf(0))).toEqual({ 'card-0': null });
  });

  it('holds at most one card, and only one that is there', () => {
    const answers = [
      {},
      choiceOf(3),
      choiceOf(4),
      { ...choiceOf(0), ...choiceOf(1) },
      { 'card-0': 1 },
    ];
    expect(answers.map((answer) => acceptsChoice(4, answer))).toEqual([
      true,
      true,
      false,
      false,
      false,
    ]);
  });

  it('marks only a wrong card', () => {
    expect(checkChoice(1, {})).toEqual({ wrong: [], filled: false });
    expect(checkChoice(1, choiceOf(0))).toEqual({ wrong: ['card-0'], filled: true });
    expect(checkChoice(1, choiceOf(1))).toEqual({ wrong: [], filled: true });
  });
});

describe('laying cards out', () => {
  const gap = 8;
  const boards = [
    ...[4, 5, 6, 8, 9].map((count) => ({ count, prompt: undefined })),
    { count: 3, prompt: { aspect: 1.28, cardsTall: 2.6 } },
    { count: 4, prompt: { aspect: 1, cardsTall: 3 } },
  ];

  it.each([
    [336, 264],
    [336, 376],
    [388, 620],
    [788, 830],
    [1148, 470],
  ])('fits %i by %i with cards that a finger can hit', (width, height) => {
    for (const board of boards) {
      const { columns, card, prompt, beside } = choiceLayout({
        ...board,
        gap,
        frame: { width, height },
      });
      const across = columns * (card.width + gap) - gap;
      const down = Math.ceil(board.count / columns) * (card.height + gap) - gap;
      const between = board.prompt ? gap : 0;
      expect(
        beside ? across + between + prompt.width : Math.max(across, prompt.width),
      ).toBeLessThanOrEqual(width);
      expect(
        beside ? Math.max(down, prompt.height) : down + between + prompt.height,
      ).toBeLessThanOrEqual(height);
      expect(Math.min(card.width, card.height)).toBeGreaterThanOrEqual(48);
    }
  });
});
