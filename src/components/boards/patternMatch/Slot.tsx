import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Arrive } from '@/components/Arrive';
import { Picture } from '@/components/art/Picture';
import { rowAndColumn } from '@/components/grid';
import { Glyph } from '@/components/Text';
import { tones, type Tone } from '@/config/colors';
import { radius } from '@/config/spacing';
import { pictureName, type PictureId } from '@/content/pictures';
import type { Feature, Figure } from '@/puzzles/figures';
import { SIDE, slotPart } from '@/puzzles/patternMatch/round';

import { Cell, type Emphasis } from '../Cell';
import { FigurePicture } from '../figures/FigurePicture';
import { figureLabel } from '../figures/labels';

export type Piece = PictureId | Figure;

export function pieceLabel(piece: Piece): string {
  return typeof piece === 'string' ? pictureName(piece) : figureLabel(piece, 'label');
}

interface PieceProps {
  piece: Piece;
  size: number;
  pickOut?: Feature;
}

/** A figure is round, so it can be drawn larger than a picture that reaches into its corners. */
export function PiecePicture({ piece, size, pickOut }: PieceProps): ReactElement {
  return typeof piece === 'string' ? (
    <Picture id={piece} size={size * 0.85} />
  ) : (
    <FigurePicture figure={piece} size={size} pickOut={pickOut} />
  );
}

interface Props {
  index: number;
  /** In the gap, this is the chosen card's, if any. */
  piece: Piece | undefined;
  isGap: boolean;
  inGrid: boolean;
  side: number;
  tone: Tone;
  emphasis?: Emphasis;
  pickOut?: Feature;
}

/** One place in a pattern. */
export const Slot = memo(function Slot(props: Props): ReactElement {
  const { index, piece, isGap, inGrid, side, tone, emphasis, pickOut } = props;
  const { t } = useTranslation();
  const name = piece ? pieceLabel(piece) : t('pattern_match.gap');
  const label = piece && isGap ? t('pattern_match.filledGap', { label: name }) : name;
  const content = piece ? (
    <PiecePicture piece={piece} size={side * 0.92} pickOut={pickOut} />
  ) : (
    <Glyph size={side * 0.55} color={tone.ink}>
      ?
    </Glyph>
  );
  return (
    <Cell
      testID={`board-${slotPart(index)}`}
      label={
        inGrid
          ? t('pattern_match.inGrid', { label, ...rowAndColumn(index, SIDE) })
          : t('pattern_match.inLine', { label, place: index + 1 })
      }
      emphasis={emphasis}
      style={[
        { width: side, height: side, borderWidth: 0 },
        !inGrid && { borderRadius: radius.round },
        // A thin ring would be lost inside the caterpillar's green one.
        !inGrid && emphasis && { boxShadow: `0 0 0 ${Math.ceil(side * 0.07)}px ${tones.hint.ink}` },
        isGap && { borderWidth: 2.5, borderColor: tone.ink, backgroundColor: tone.tint },
      ]}
    >
      {piece && isGap ? <Arrive key={name}>{content}</Arrive> : content}
    </Cell>
  );
});
