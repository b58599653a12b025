import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { Icon } from '@/components/Icon';
import type { Frame } from '@/components/Measured';
import { Glyph } from '@/components/Text';
import { colors, tones } from '@/config/colors';
import { radius } from '@/config/spacing';
import type { PictureId } from '@/content/pictures';
import type { Entry, Part } from '@/puzzles/contract';

import { Cell, emphasisOf, type Emphasis } from '../Cell';
import type { BoardProps } from '../contract';
import type { Blanks } from './useBlanks';

/** What the child writes is blue. The Cornfield's own ochre is too like the ring of a mistake. */
export const PEN = tones.schoolhouse;

/** Lexend's widest digits, as a share of the font size. */
export const DIGIT_WIDTH = 0.66;

const RING = 3;

interface State {
  part: Part;
  entry?: Entry;
  selected?: boolean;
  emphasis?: Emphasis;
  onSelect?: (part: Part) => void;
}

export function stateOf(part: Part, board: BoardProps<unknown>, blanks: Blanks): State {
  const shown = { part, entry: board.answer[part], emphasis: emphasisOf(part, board) };
  return board.readOnly
    ? shown
    : { ...shown, selected: blanks.selected === part, onSelect: blanks.select };
}

interface Props extends State, Frame {
  label: string;
  fontSize: number;
  /** A round blank takes a sign. */
  circle?: boolean;
  /** Fills the blank while it is empty, then moves to its corner. */
  picture?: PictureId;
}

/** A box to write in. Its size never depends on what belongs in it. */
export const Blank = memo(function Blank({
  part,
  entry,
  selected,
  emphasis,
  onSelect,
  label,
  width,
  height,
  fontSize,
  circle,
  picture,
}: Props): ReactElement {
  const filled = entry !== undefined;
  const fitted = (width - 2 * RING) / (String(entry).length * DIGIT_WIDTH);
  return (
    <View>
      <Cell
        testID={`board-${part}`}
        label={label}
        emphasis={emphasis}
        selectedTone={selected ? PEN : undefined}
        onPress={onSelect && (() => onSelect(part))}
        style={[styles.blank, { width, height, borderRadius: height * (circle ? 0.5 : 0.24) }]}
      >
        {filled ? (
          <Glyph size={Math.min(fontSize, fitted)} color={PEN.ink}>
            {entry}
          </Glyph>
        ) : (
          picture && <Picture id={picture} size={height * 0.66} />
        )}
        {/* The writing line shows which blank is selected even under a hint's or a mark's ring. */}
        {selected && !circle && (
          <View style={[styles.writingLine, { bottom: height * 0.05, height: height * 0.06 }]} />
        )}
      </Cell>
      {/* In a sign's blank the line would read as a minus, so an arrow points at it instead. */}
      {selected && circle && (
        <View style={[styles.overlay, styles.pointer, { bottom: -height * 0.2 }]}>
          <Icon name="caret-up" size={height * 0.46} color={PEN.ink} />
        </View>
      )}
      {filled && picture && (
        <View style={[styles.overlay, { top: -height * 0.08, left: -height * 0.2 }]}>
          <Picture id={picture} size={height * 0.5} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  blank: { borderWidth: 2, borderColor: colors.strongBorder },
  writingLine: {
    position: 'absolute',
    left: '26%',
    right: '26%',
    borderRadius: radius.round,
    backgroundColor: PEN.ink,
  },
  overlay: { position: 'absolute', pointerEvents: 'none' },
  pointer: { alignSelf: 'center' },
});
