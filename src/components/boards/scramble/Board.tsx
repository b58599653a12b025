import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Picture } from '@/components/art/Picture';
import { Icon } from '@/components/Icon';
import { Glyph } from '@/components/Text';
import { pictureName } from '@/content/pictures';
import { at } from '@/lib/lists';
import { CLUE_PART, type ScrambleRound } from '@/puzzles/scramble/round';

import { Cell, emphasisOf } from '../Cell';
import type { BoardProps } from '../contract';
import { placedAt } from '../tiles/rects';
import { spotStyles } from '../tiles/Tile';
import { TileSurface } from '../tiles/TileSurface';
import { layOut } from './layout';
import { Letter } from './Letter';

export function Board({ round, frame, ...board }: BoardProps<ScrambleRound>): ReactElement {
  const { t } = useTranslation();
  const { clue, letters } = round;
  const { clue: card, ...layout } = layOut(frame, letters.length, !board.readOnly);
  const clueText = Math.min(card.width / 12.5, card.height / 5.5);

  function slotLabel(slot: number, tile: number | undefined): string {
    const box = { position: slot + 1, total: letters.length };
    return tile === undefined
      ? t('scramble.label.emptyBox', box)
      : t('scramble.label.filledBox', { ...box, letter: at(letters, tile) });
  }

  return (
    <TileSurface
      {...board}
      {...layout}
      fillsInOrder
      slotLabel={slotLabel}
      homeLabel={(tile, isEmpty) =>
        t(`scramble.label.${isEmpty ? 'usedLetter' : 'letter'}`, { letter: at(letters, tile) })
      }
      drawTile={(tile, size) => <Letter letter={at(letters, tile)} tile={size} />}
    >
      <Cell
        testID="board-clue-0"
        label={
          'picture' in clue
            ? t('scramble.label.picture', { name: pictureName(clue.picture) })
            : t('scramble.label.meaning', clue)
        }
        emphasis={emphasisOf(CLUE_PART, board)}
        style={[
          placedAt(card),
          spotStyles.clue,
          { paddingHorizontal: clueText / 2, gap: clueText / 3 },
        ]}
      >
        {'picture' in clue ? (
          <Picture id={clue.picture} size={card.height * 0.76} />
        ) : (
          <>
            <Icon name="book" size={clueText * 1.5} color={board.tone.ink} />
            <Glyph size={clueText} weight="regular">
              {clue.meaning}
            </Glyph>
          </>
        )}
      </Cell>
    </TileSurface>
  );
}
