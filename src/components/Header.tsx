import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/config/colors';
import { target } from '@/config/layout';
import { space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';

import { IconButton } from './Button';
import { useFarmNavigation } from './navigation/routes';
import { Text } from './Text';

interface Props {
  title: string;
  tone?: Tone;
  onHowToPlay?: () => void;
}

export function Header({ title, tone = tones.main, onHowToPlay }: Props): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const navigation = useFarmNavigation();
  return (
    <View style={[styles.header, { paddingVertical: space.xs * scale ** 3 }]}>
      <IconButton
        testID="header-back"
        icon="chevron-back"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Text role="heading" variant="title" color={tone.ink} centred style={styles.title}>
        {title}
      </Text>
      {onHowToPlay ? (
        <IconButton
          testID="header-help"
          icon="help"
          label={t('common.howToPlay')}
          onPress={onHowToPlay}
        />
      ) : (
        <View style={{ width: target.button * scale }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md },
  title: { flex: 1 },
});
