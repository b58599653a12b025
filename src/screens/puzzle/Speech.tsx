import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Ponder } from '@/components/art/Ponder';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { arrange, Row } from '@/components/Row';
import { AnnouncedText } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, tones } from '@/config/colors';
import { textVariants } from '@/config/fonts';
import { radius, space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';

const MAX_WIDTH = 820;
const PADDING = 4;

interface Props {
  words: string;
  background: string;
  /** Set once there is an earlier hint to read again. */
  onReread?: () => void;
}

/** Ponder and the bubble that holds instructions, hints and cheers. */
export const Speech = memo(function Speech({ words, background, onReread }: Props): ReactElement {
  const { t } = useTranslation();
  const { scale, textScale } = useLayout();
  // Room for three lines is always kept, so the board stays put when the words change.
  const minHeight = 3 * textVariants.body.line * textScale + 2 * PADDING;
  const ponder = <Ponder size={52 * scale} />;

  return (
    <Row style={styles.speech}>
      {onReread ? (
        <Touchable testID="puzzle-reread" label={t('puzzle.reread')} onPress={onReread}>
          {ponder}
          <View style={[arrange.centre, styles.badge]}>
            <Icon name="refresh" size={15 * scale} color={colors.onInk} />
          </View>
        </Touchable>
      ) : (
        ponder
      )}
      <Card
        style={[
          styles.bubble,
          { minHeight, paddingHorizontal: 10 * scale ** 2, backgroundColor: background },
        ]}
      >
        <View style={[styles.tail, { backgroundColor: background }]} />
        <AnnouncedText testID="puzzle-speech">{words}</AnnouncedText>
      </Card>
    </Row>
  );
});

const styles = StyleSheet.create({
  speech: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  bubble: { flex: 1, justifyContent: 'center', paddingVertical: PADDING, borderRadius: radius.md },
  tail: { position: 'absolute', left: -5, width: 12, height: 12, transform: [{ rotate: '45deg' }] },
  badge: {
    position: 'absolute',
    top: -space.xs,
    left: 0,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: tones.hint.ink,
  },
});
