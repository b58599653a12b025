import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { arrange, Row } from '@/components/Row';
import { Glyph } from '@/components/Text';
import { target } from '@/config/layout';
import { palette } from '@/config/palette';
import { radius } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { at } from '@/lib/lists';
import { animalName } from '@/puzzles/clues';
import type { OrderingRound } from '@/puzzles/ordering/round';

import { PHONE_FRAME } from '../clues/layout';
import type { BoardProps } from '../contract';
import { placedAt, rowOfRects, type Rect } from '../tiles/rects';
import { TileSurface } from '../tiles/TileSurface';

/** The strip above the places, for the flag and the numbers. */
const SIGNS = 28;
const PADDING = 8;
const GAP = 4;
const TALLEST_TILE = 90;
/** Everything but the two rows of tiles: signs, the verge, the space below it and tiles' edges. */
const TRIMMINGS = SIGNS + PADDING * 2 + GAP;

/** The least and the most height that a line of this many animals can use on a phone. */
export function lineHeights(count: number): [number, number] {
  return [
    TRIMMINGS + target.button * 2,
    TRIMMINGS + Math.min(TALLEST_TILE, PHONE_FRAME / count) * 2,
  ];
}

/** Numbered places on a strip of grass, and the animals waiting below it. */
export function Line({ round, frame, ...board }: BoardProps<OrderingRound>): ReactElement {
  const { t } = useTranslation();
  const zoom = useLayout().scale ** 2;
  const count = round.animals.length;
  const [signs, padding, gap] = [SIGNS * zoom, PADDING * zoom, GAP * zoom];

  const across = Math.floor((frame.width - padding * 2 + gap) / count - gap);
  const down = Math.floor((frame.height - TRIMMINGS * zoom) / 2);
  const tile = { width: Math.min(across, down * 1.8), height: Math.min(down, across * 1.3) };
  const grass = { x: 0, y: 0, width: frame.width, height: signs + tile.height + padding };
  const rowAt = (top: number): Rect[] =>
    rowOfRects(count, tile, gap, { x: frame.width / 2, y: top + tile.height / 2 });
  const slots = rowAt(signs);
  const height = grass.height + (board.readOnly ? 0 : padding + tile.height + gap);
  const nameOf = (index: number): string => animalName(at(round.animals, index));

  return (
    <TileSurface
      {...board}
      size={{ width: frame.width, height }}
      slots={slots}
      homes={rowAt(grass.height + padding)}
      slotLabel={(slot, held) =>
        held === undefined
          ? t('ordering.emptyPlace', { place: slot + 1 })
          : t('ordering.filledPlace', { place: slot + 1, animal: nameOf(held) })
      }
      homeLabel={(index, isEmpty) =>
        t(isEmpty ? 'ordering.takeBack' : 'ordering.waiting', { animal: nameOf(index) })
      }
      drawTile={(index) => (
        <Picture id={at(round.animals, index)} size={Math.min(tile.width, tile.height) * 0.84} />
      )}
    >
      <View
        aria-hidden
        style={[placedAt(grass), { borderRadius: radius.md, backgroundColor: palette.grassLight }]}
      >
        {slots.map((slot, index) => (
          <Row
            key={index}
            style={[placedAt({ ...slot, y: 0, height: signs }), arrange.centre, { gap: 0 }]}
          >
            {index === 0 && <Picture id="flag" size={signs * 0.9} />}
            <Glyph size={signs * 0.6}>{index + 1}</Glyph>
          </Row>
        ))}
      </View>
    </TileSurface>
  );
}
