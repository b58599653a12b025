import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { tones } from '@/config/colors';
import { space } from '@/config/spacing';
import { useFarmDispatch, useFarmSelector } from '@/hooks/useStore';
import { triedAgain } from '@/store/storage';

import { Button } from './Button';
import { Card } from './Card';
import { Column, SafeArea } from './Screen';
import { Text } from './Text';

/**
 * Holds a screen still, with the child's work in view, until a failed save has gone through.
 * It wraps each screen because on iOS nothing at the root can show above a dialog.
 */
export function SaveGuard({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useFarmDispatch();
  const stuck = useFarmSelector((state) => state.storage.stuck);
  const focused = useIsFocused();
  return (
    <View style={styles.fill}>
      <View aria-hidden={stuck !== null} style={styles.fill}>
        {children}
      </View>
      {stuck && focused && (
        <SafeArea testID="save-problem" style={StyleSheet.absoluteFill}>
          <Column>
            <Card role="alert" style={styles.card}>
              <Text variant="heading" centred>
                {t(`problems.${stuck}`)}
              </Text>
              <Button
                testID="save-retry"
                icon="refresh"
                tone={tones.lookAgain}
                label={t('common.tryAgain')}
                onPress={() => dispatch(triedAgain())}
              />
            </Card>
          </Column>
        </SafeArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: {
    gap: space.sm,
    marginTop: space.xs,
    borderWidth: 2,
    borderColor: tones.lookAgain.ink,
    backgroundColor: tones.lookAgain.tint,
  },
});
