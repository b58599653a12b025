import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PLACE_ASPECT, PlaceArt } from '@/components/art/farm/PlaceArt';
import { Picture } from '@/components/art/Picture';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { Measured } from '@/components/Measured';
import type { ScreenProps } from '@/components/navigation/routes';
import { arrange } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { StarCount } from '@/components/Stars';
import { Text } from '@/components/Text';
import { tones } from '@/config/colors';
import { space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { useOpenPage } from '@/hooks/useOpenPage';
import { useFarmSelector, useStandingInView } from '@/hooks/useStore';
import { newPageFor } from '@/rules/access';
import type { WorkbookKey } from '@/rules/workbooks';
import { selectSubscribed } from '@/store/subscription';
import type { Standing } from '@/types/records';

import { PageGrid } from './PageGrid';

interface Props {
  workbookKey: WorkbookKey;
  standing: Standing;
}

function Cover({ workbookKey, standing }: Props): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useLayout();
  const height = isTablet && !isLandscape ? 190 : 84;
  return (
    <Card style={[arrange.row, styles.cover]}>
      {workbookKey === 'starter' ? (
        <Picture id="book" size={height * 0.85} />
      ) : (
        <PlaceArt place={workbookKey} width={height * PLACE_ASPECT} />
      )}
      <View style={styles.about}>
        <Text variant={isTablet ? 'title' : 'heading'}>{t(`worlds.${workbookKey}.about`)}</Text>
        <StarCount testID="workbook-stars">
          {t('common.stars', { count: standing.workbooks[workbookKey].stars })}
        </StarCount>
      </View>
    </Card>
  );
}

const OpenWorkbook = memo(function OpenWorkbook({ workbookKey, standing }: Props): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useLayout();
  const openPage = useOpenPage();
  const newPage = newPageFor(standing, workbookKey, useFarmSelector(selectSubscribed));
  const workbook = standing.workbooks[workbookKey];
  const tone = tones[workbookKey === 'starter' ? 'main' : workbookKey];
  const uprightColumns = isTablet && workbook.pageCount > 6 ? 4 : 3;
  const columns = isLandscape ? 5 : uprightColumns;
  const openIndex = useCallback(
    (index: number) => void openPage({ workbook: workbookKey, index }),
    [openPage, workbookKey],
  );

  return (
    <Screen testID="workbook-screen" tone={tone}>
      <Header title={t(`worlds.${workbookKey}.name`)} tone={tone} />
      <Cover workbookKey={workbookKey} standing={standing} />
      <Measured>
        {(frame) => (
          <PageGrid
            key={`${workbook.id}/${columns}/${workbook.pageCount}`}
            workbookKey={workbookKey}
            workbook={workbook}
            columns={columns}
            frame={frame}
            onOpen={openIndex}
          />
        )}
      </Measured>
      <Footer>
        <Button
          testID="workbook-new-page"
          icon="add-circle"
          label={t('workbook.newPage')}
          onPress={() => newPage && openPage(newPage)}
        />
      </Footer>
    </Screen>
  );
});

export function WorkbookScreen({ route }: ScreenProps<'Workbook'>): ReactElement {
  return <OpenWorkbook workbookKey={route.params.workbook} standing={useStandingInView()} />;
}

const styles = StyleSheet.create({
  cover: {
    justifyContent: 'center',
    gap: space.lg,
    marginHorizontal: space.md,
    marginVertical: 6,
    paddingVertical: space.sm,
  },
  about: { flexShrink: 1, gap: space.xs },
});
