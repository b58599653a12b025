import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';

import { Ponder } from './art/Ponder';
import { Button } from './Button';
import { Card } from './Card';
import { Screen } from './Screen';
import { ScrollingColumn } from './ScrollingColumn';
import { Text } from './Text';

interface Props {
  kind: 'unreadable' | 'newerRelease' | 'otherTab' | 'crash';
  onTryAgain: () => void;
}

/** A calm screen for when the app cannot go on. */
export function Problem({ kind, onTryAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  return (
    <Screen testID="problem-screen">
      <ScrollingColumn align="center">
        <Card style={styles.card}>
          <Ponder size={120 * scale} />
          <Text role="heading" variant="title" centred>
            {t(`problems.${kind}.title`)}
          </Text>
          <Text centred>{t(`problems.${kind}.message`)}</Text>
          <Button
            testID="problem-retry"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={onTryAgain}
          />
        </Card>
      </ScrollingColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.lg, padding: space.xl },
});
