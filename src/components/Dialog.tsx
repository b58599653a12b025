import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/config/colors';
import { target } from '@/config/layout';
import { radius, space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';

import { IconButton } from './Button';
import { Card } from './Card';
import { Settling } from './Footer';
import { SafeArea } from './Screen';
import { ScrollingColumn } from './ScrollingColumn';
import { Text } from './Text';

interface Props {
  testID: string;
  title: string;
  picture?: ReactNode;
  message?: string;
  /** Adds a close button, for a dialog whose own buttons do not close it. */
  onClose?: () => void;
  children: ReactNode;
}

export function Dialog({
  testID,
  title,
  picture,
  message,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  return (
    <SafeArea testID={testID} role="dialog" aria-modal aria-label={title} style={styles.scrim}>
      <ScrollingColumn align="center">
        <Settling>
          <Card style={[styles.card, { gap: space.md * scale, padding: space.xl * scale }]}>
            <View style={[styles.heading, onClose && { paddingLeft: target.button * scale }]}>
              <Text role="heading" variant="title" centred style={styles.title}>
                {title}
              </Text>
              {onClose && (
                <IconButton
                  testID="dialog-close"
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              )}
            </View>
            {picture && <View style={styles.picture}>{picture}</View>}
            {message !== undefined && <Text centred>{message}</Text>}
            {children}
          </Card>
        </Settling>
      </ScrollingColumn>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  card: { borderRadius: radius.xl, marginHorizontal: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  picture: { alignItems: 'center' },
});
