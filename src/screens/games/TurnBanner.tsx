import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { SIDE_TONES, SideMark } from '@/components/games/SideMark';
import { arrange } from '@/components/Row';
import { Column } from '@/components/Screen';
import { AnnouncedText } from '@/components/Text';
import { tones } from '@/config/colors';
import { space } from '@/config/spacing';
import type { Outcome, Position } from '@/games/contract';
import { useLayout } from '@/hooks/useLayout';
import type { SeatNames } from '@/store/game';

interface Props extends Position {
  outcome: Outcome | null;
  started: boolean;
  names: SeatNames;
}

/** Says whose turn it is, and at the end who won. */
export const TurnBanner = memo(function TurnBanner(props: Props): ReactElement {
  const { turn, goAgain, outcome, started, names } = props;
  const { t } = useTranslation();
  const { scale, textScale } = useLayout();
  const subject = outcome ?? turn;
  const tone = subject === 'draw' ? tones.main : SIDE_TONES[subject];

  function sentence(): string {
    if (subject === 'draw') return t('game.draw');
    const name = names[subject];
    if (outcome) return t('game.wins', { name });
    if (goAgain) return t('game.goAgain', { name });
    return t(started ? 'game.passTo' : 'game.starts', { name });
  }

  return (
    <Column>
      <Card
        style={[
          arrange.row,
          styles.banner,
          // Two lines are kept, so a long name does not move the board.
          { minHeight: 68 * textScale, borderColor: tone.ink, backgroundColor: tone.tint },
        ]}
      >
        {subject !== 'draw' && <SideMark side={subject} size={32 * scale} />}
        <AnnouncedText testID="game-banner" variant="title" color={tone.ink} style={arrange.shrink}>
          {sentence()}
        </AnnouncedText>
      </Card>
    </Column>
  );
});

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    marginTop: space.xs,
    paddingVertical: space.xs,
    borderWidth: 2,
  },
});
