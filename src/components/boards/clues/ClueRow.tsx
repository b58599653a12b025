import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { arrange, Row } from '@/components/Row';
import { Glyph } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, tones, type Tone } from '@/config/colors';
import { radius, space } from '@/config/spacing';
import type { PictureId } from '@/content/pictures';
import { useLayout } from '@/hooks/useLayout';
import { cluePart, toggleClue } from '@/puzzles/clues';
import type { MoveMaker } from '@/puzzles/contract';

import { emphasisStyles, spokenLabel } from '../Cell';
import { ClueWords, type Sentence } from './ClueWords';

export interface ShownClue extends Sentence {
  /** Tells the whole clue without words, and takes the place of the little pictures. */
  draw?: (rowHeight: number) => ReactNode;
}

interface Props {
  clue: ShownClue;
  index: number;
  minHeight: number;
  lit: boolean;
  tickedOff: boolean;
  readOnly: boolean;
  tone: Tone;
  onMove: (makeMove: MoveMaker) => void;
}

const BADGE = 24;
const NO_PICTURES: PictureId[] = [];

export const ClueRow = memo(function ClueRow(props: Props): ReactElement {
  const { clue, index, minHeight, lit, tickedOff, readOnly, tone, onMove } = props;
  const { t } = useTranslation();
  const { scale } = useLayout();
  const label = t(`grid_deduction.clueList.${tickedOff ? 'tickedOff' : 'clue'}`, {
    number: index + 1,
    words: clue.words.replace(/\.$/, ''),
  });
  const badge = { width: BADGE * scale, height: BADGE * scale };
  return (
    <Touchable
      testID={`board-${cluePart(index)}`}
      label={spokenLabel(label, lit ? 'hint' : undefined)}
      disabled={readOnly}
      onPress={() => onMove((answer) => toggleClue(answer, index))}
      style={[index > 0 && styles.ruled, tickedOff && styles.tickedOff]}
    >
      {lit && <View style={[styles.light, emphasisStyles.hint]} />}
      <Row style={{ minHeight, gap: 6 * scale, paddingHorizontal: space.sm * scale }}>
        <View
          style={[
            arrange.centre,
            styles.badge,
            badge,
            { backgroundColor: tickedOff ? tones.quiet.ink : tone.tint },
          ]}
        >
          {tickedOff ? (
            <Icon name="checkmark" size={18 * scale} color={colors.onInk} />
          ) : (
            <Glyph size={16 * scale} color={tone.ink}>
              {index + 1}
            </Glyph>
          )}
        </View>
        {clue.draw?.(minHeight)}
        <ClueWords
          words={clue.words}
          stressed={clue.stressed}
          pictureSize={minHeight * 0.47}
          pictures={clue.draw ? NO_PICTURES : clue.pictures}
        />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  tickedOff: { backgroundColor: tones.quiet.tint },
  light: { position: 'absolute', inset: 0, borderRadius: radius.md },
  badge: { borderRadius: radius.round },
});
