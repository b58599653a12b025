import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { viewFor } from '@/components/boards/registry';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Stars } from '@/components/Stars';
import { Glyph } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, tones } from '@/config/colors';
import { softShadow } from '@/config/layout';
import { radius, space } from '@/config/spacing';
import { worldOf } from '@/rules/worlds';
import type { PageSummary } from '@/types/records';

export const TILE_ASPECT = 0.9;

interface Props extends PageSummary {
  padlocked: boolean;
  width: number;
  onOpen: (index: number) => void;
}

export const PageTile = memo(function PageTile(props: Props): ReactElement {
  const { index, puzzleType, state, stars, padlocked, width, onOpen } = props;
  const { t } = useTranslation();
  const { Emblem } = viewFor(puzzleType);
  const tone = tones[worldOf(puzzleType)];
  const textSize = Math.max(16, width * 0.115);
  const started = state === 'in_progress';
  const status = padlocked ? t('common.padlock') : t(`workbook.${state}`, { count: stars });

  function badge(): ReactElement {
    if (padlocked)
      return <Icon name="lock-closed" size={textSize * 1.25} color={colors.softText} />;
    if (state === 'done') return <Stars size={textSize * 1.5} earned={stars} />;
    return (
      <Row style={[styles.pill, { backgroundColor: started ? tone.ink : tone.tint }]}>
        <Glyph size={textSize} color={started ? colors.onInk : tone.ink}>
          {status}
        </Glyph>
      </Row>
    );
  }

  return (
    <Touchable
      testID={`workbook-page-${index + 1}`}
      label={t('workbook.tile', { number: index + 1, name: t(`${puzzleType}.name`), status })}
      onPress={() => onOpen(index)}
      style={[
        styles.tile,
        { width, height: width / TILE_ASPECT },
        started && { borderColor: tone.ink },
        padlocked && styles.padlocked,
      ]}
    >
      <Glyph size={textSize} color={tone.ink}>
        {index + 1}
      </Glyph>
      <Emblem size={width * 0.5} tone={tone} />
      <Row style={{ height: textSize * 1.5 }}>{badge()}</Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingBottom: 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    ...softShadow,
  },
  padlocked: { backgroundColor: colors.page },
  pill: { paddingVertical: 1, paddingHorizontal: space.md, borderRadius: radius.round },
});
