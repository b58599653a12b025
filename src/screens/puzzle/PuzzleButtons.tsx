import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { useFarmNavigation } from '@/components/navigation/routes';
import { Row } from '@/components/Row';
import { colors, tones } from '@/config/colors';
import { radius } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { useRest } from '@/hooks/useRest';
import { useFarmDispatch } from '@/hooks/useStore';
import { range } from '@/lib/lists';
import { MAX_HINTS } from '@/rules/stars';
import type { WorkbookKey } from '@/rules/workbooks';
import { checkPage, takeHint } from '@/store/play';

/** A small child's double tap is a slow one. */
const HINT_REST = 800;

interface Props {
  workbook: WorkbookKey;
  hintsUsed: number;
  pointAtCheck: boolean;
}

export const PuzzleButtons = memo(function PuzzleButtons({
  workbook,
  hintsUsed,
  pointAtCheck,
}: Props): ReactElement {
  const { t } = useTranslation();
  const pipSize = 9 * useLayout().scale;
  const navigation = useFarmNavigation();
  const dispatch = useFarmDispatch();
  const { resting, unlessResting } = useRest(HINT_REST);
  const hintsLeft = MAX_HINTS - hintsUsed;

  async function check(): Promise<void> {
    const reward = await dispatch(checkPage());
    if (reward && navigation.isFocused()) navigation.replace('Celebration', { reward, workbook });
  }

  return (
    <Footer>
      <Button
        testID="puzzle-hint"
        icon="bulb"
        variant="outline"
        tone={tones.hint}
        label={t('puzzle.hint')}
        aria-label={t('puzzle.hintsLeft', { count: hintsLeft })}
        disabled={resting}
        style={styles.undimmed}
        onPress={() => unlessResting(() => dispatch(takeHint()))}
      >
        <Row style={styles.pips}>
          {range(MAX_HINTS).map((pip) => (
            <View
              key={pip}
              style={[
                styles.pip,
                { width: pipSize, height: pipSize },
                pip < hintsLeft && styles.unspent,
              ]}
            />
          ))}
        </Row>
      </Button>
      <Button
        testID="puzzle-check"
        icon="checkmark-circle"
        label={t('puzzle.check')}
        onPress={check}
        style={pointAtCheck && styles.glowing}
      />
    </Footer>
  );
});

const styles = StyleSheet.create({
  undimmed: { opacity: 1 },
  pips: { gap: 3 },
  pip: { borderWidth: 1.5, borderColor: tones.hint.ink, borderRadius: radius.round },
  unspent: { backgroundColor: tones.hint.ink },
  glowing: { boxShadow: `0 0 0 5px ${colors.star}` },
});
