import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { Icon } from '@/components/Icon';
import { arrange } from '@/components/Row';
import { Glyph } from '@/components/Text';
import type { Tone } from '@/config/colors';
import { pictureName } from '@/content/pictures';
import { say } from '@/i18n';
import type { Clue } from '@/puzzles/vocabMatch/round';

import type { Rect } from '../tiles/rects';

export function clueInWords(clue: Clue): string {
  const values = clue.kind === 'picture' ? { name: pictureName(clue.picture) } : clue;
  return say({ key: `vocab_match.${clue.kind}.clue`, values });
}

const SIGNS = { opposite: 'swap-horizontal', alike: 'reorder-two' } as const;

interface Props {
  clue: Clue;
  card: Rect;
  slot: Rect;
  zoom: number;
  tone: Tone;
}

/**
 * Fills the part of a clue's card that the slot leaves free. It is centred on the card at a set
 * size, so a hint's thicker ring never shifts it or wraps it differently.
 */
export function ClueFace({ clue, card, slot, zoom, tone }: Props): ReactElement {
  if (clue.kind === 'picture') {
    const above = slot.y - card.y;
    return (
      <View style={[arrange.centre, { height: card.height, paddingBottom: card.height - above }]}>
        <Picture id={clue.picture} size={Math.min(above * 0.9, card.width * 0.7)} />
      </View>
    );
  }

  const paddingRight = card.x + card.width - slot.x + 6 * zoom;
  return (
    <View style={[styles.beside, { width: card.width, paddingLeft: 10 * zoom, paddingRight }]}>
      {clue.kind === 'opposite' || clue.kind === 'alike' ? (
        <>
          <Glyph size={22 * zoom} style={arrange.fill}>
            {clue.given}
          </Glyph>
          <View style={{ marginRight: 12 * zoom }}>
            <Icon name={SIGNS[clue.kind]} size={26 * zoom} color={tone.ink} />
          </View>
        </>
      ) : (
        <Glyph size={16 * zoom} weight="regular" style={styles.sentence}>
          {clueInWords(clue)}
        </Glyph>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center' },
  sentence: { flex: 1, textAlign: 'left' },
});
