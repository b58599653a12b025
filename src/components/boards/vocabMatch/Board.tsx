import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Glyph } from '@/components/Text';
import { at, sum } from '@/lib/lists';
import { cluePart, kindOf, type VocabRound } from '@/puzzles/vocabMatch/round';

import type { BoardProps } from '../contract';
import { TileSurface } from '../tiles/TileSurface';
import { ClueFace, clueInWords } from './ClueFace';
import { layOut } from './layout';

/** Roughly, in letter heights: an m or a w is half as wide again as the rest. */
function widthOf(word: string): number {
  return sum([...word].map((letter) => ('mw'.includes(letter) ? 0.93 : 0.62)));
}

/** One size for all the cards of a round: as large as its widest word allows. */
function letteringFor(cards: readonly string[]): number {
  return Math.max(16, Math.min(26, 88 / Math.max(...cards.map(widthOf))));
}

export function Board({ round, frame, ...board }: BoardProps<VocabRound>): ReactElement {
  const { t } = useTranslation();
  const { pairs, cards } = round;
  const hasPictures = kindOf(round) === 'picture';
  const { size, clueArea, clues, slots, homes, zoom } = layOut(frame, hasPictures);
  const lettering = letteringFor(cards) * zoom;

  const holders = pairs.map(({ clue }, slot) => ({
    rect: at(clues, slot),
    part: cluePart(slot),
    label: clueInWords(clue),
    content: (
      <ClueFace
        clue={clue}
        card={at(clues, slot)}
        slot={at(slots, slot)}
        zoom={zoom}
        tone={board.tone}
      />
    ),
  }));

  // A screen reader names each picture, so it spells their cards out, to leave something to solve.
  const spoken = (tile: number): string =>
    hasPictures ? [...at(cards, tile)].join(', ') : at(cards, tile);

  function slotLabel(slot: number, tile: number | undefined): string {
    const clue = at(holders, slot).label;
    return tile === undefined
      ? t('vocab_match.label.emptyBox', { clue })
      : t('vocab_match.label.filledBox', { clue, card: spoken(tile) });
  }

  return (
    <TileSurface
      {...board}
      size={board.readOnly ? clueArea : size}
      slots={slots}
      holders={holders}
      homes={homes}
      slotLabel={slotLabel}
      homeLabel={(tile, isEmpty) =>
        t(`vocab_match.label.${isEmpty ? 'usedCard' : 'card'}`, { card: spoken(tile) })
      }
      drawTile={(tile, { width }) => (
        <Glyph size={lettering} style={{ width }}>
          {at(cards, tile)}
        </Glyph>
      )}
    />
  );
}
