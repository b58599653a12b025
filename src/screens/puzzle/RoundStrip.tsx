import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { emphasisStyles, spokenLabel } from '@/components/boards/Cell';
import { Icon } from '@/components/Icon';
import { arrange, Row } from '@/components/Row';
import { Glyph } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, tones, type Tone } from '@/config/colors';
import { target } from '@/config/layout';
import { radius, space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { at } from '@/lib/lists';
import { boardToMoveOnTo, verdictsOf, type Progress } from '@/puzzles/progress';

interface Props {
  progress: Progress;
  tone: Tone;
  onShow: (index: number) => void;
}

/** A dot for each round, and an arrow that lights up once the round in view is filled. */
export function RoundStrip({ progress, tone, onShow }: Props): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const size = target.button * scale;
  const { boards, shown } = progress;
  const verdicts = verdictsOf(progress);
  const next = boardToMoveOnTo(progress);
  const beckons = next !== undefined;

  return (
    <Row style={styles.strip}>
      {boards.map(({ marks }, index) => {
        const { filled } = at(verdicts, index);
        const marked = marks.length > 0;
        const label = t(filled ? 'puzzle.roundFilled' : 'puzzle.round', { number: index + 1 });
        const ink = filled ? colors.onInk : tone.ink;
        return (
          <Touchable
            key={index}
            testID={`puzzle-round-${index + 1}`}
            label={spokenLabel(
              index === shown ? t('puzzle.roundShown', { label }) : label,
              marked ? 'mistake' : undefined,
            )}
            onPress={() => onShow(index)}
            style={[
              styles.ring,
              { width: size, height: size },
              index === shown && { borderColor: tone.ink },
            ]}
          >
            <View
              style={[
                arrange.centre,
                styles.dot,
                filled && { backgroundColor: tone.ink, borderColor: tone.ink },
                marked && emphasisStyles.mistake,
              ]}
            >
              <Glyph size={18 * scale} color={marked ? tones.lookAgain.ink : ink}>
                {index + 1}
              </Glyph>
            </View>
          </Touchable>
        );
      })}
      <Touchable
        testID="puzzle-next-round"
        label={t('puzzle.nextRound')}
        onPress={() => onShow(next ?? (shown + 1) % boards.length)}
        style={[
          arrange.centre,
          styles.arrow,
          { width: size * 1.5, height: size },
          beckons && styles.beckoning,
        ]}
      >
        <Icon
          name="arrow-forward"
          size={size * 0.6}
          color={beckons ? colors.onInk : colors.strongBorder}
        />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', gap: 2, marginTop: 6 },
  ring: { padding: 2, borderWidth: 2.5, borderColor: 'transparent', borderRadius: radius.round },
  dot: {
    flex: 1,
    borderWidth: 1.5,
    borderStyle: 'solid',
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  arrow: {
    marginLeft: space.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  beckoning: { borderColor: tones.main.ink, backgroundColor: tones.main.ink },
});
