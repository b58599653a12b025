import { edition } from '@edition';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { useFarmNavigation, type Routes } from '@/components/navigation/routes';
import { Screen } from '@/components/Screen';
import { ScrollingColumn } from '@/components/ScrollingColumn';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { colors } from '@/config/colors';
import { useFarmSelector } from '@/hooks/useStore';
import { canRemovePlayer } from '@/rules/players';
import { PlayerList } from '@/screens/players/PlayerList';
import { selectPlayers } from '@/store/family';
import { selectSubscribed } from '@/store/subscription';

import { SoundSwitch } from './SoundSwitch';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useFarmNavigation();
  const removable = useFarmSelector((state) => canRemovePlayer(selectPlayers(state).length));
  const subscribed = useFarmSelector(selectSubscribed);
  const throughGate = (next: Routes['Gate']['next']): void => navigation.navigate('Gate', { next });
  const { SettingsExtra } = edition;

  return (
    <Screen testID="settings-screen">
      <Header title={t('settings.title')} />
      <ScrollingColumn>
        <Section title={t('players.title')}>
          <PlayerList
            extraFor={({ id, name }) => (
              <IconButton
                testID="settings-remove"
                icon="trash-outline"
                label={t('remove.player', { name })}
                disabled={!removable}
                onPress={() => throughGate({ name: 'RemovePlayer', params: { playerId: id } })}
              />
            )}
          />
          {!removable && <Text color={colors.softText}>{t('remove.lastPlayer')}</Text>}
        </Section>

        <Section title={t('settings.sounds')}>
          <SoundSwitch setting="musicOn" icon="musical-notes" />
          <SoundSwitch setting="soundOn" icon="volume-high" />
        </Section>

        <Section title={t('subscription.title')}>
          <Text testID="settings-status">
            {t(subscribed ? 'subscription.outcomes.subscribed' : 'settings.freeTier')}
          </Text>
          <Button
            testID="settings-subscription"
            icon="key"
            variant="outline"
            label={t('settings.seePlan')}
            onPress={() => throughGate({ name: 'Subscription', params: {} })}
          />
          <Button
            testID="settings-restore"
            icon="refresh"
            variant="outline"
            label={t('settings.restore')}
            onPress={() => throughGate({ name: 'Subscription', params: { restoreNow: true } })}
          />
        </Section>

        <Section title={t('privacy.title')}>
          <Text>{t('privacy.collected')}</Text>
          <Text>{t('privacy.stored')}</Text>
          <Text>{t('privacy.network')}</Text>
        </Section>

        <Section title={t('settings.credits')}>
          <Text>{t('settings.creditList')}</Text>
          <Text color={colors.softText}>
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Section>

        {SettingsExtra && <SettingsExtra />}
      </ScrollingColumn>
    </Screen>
  );
}
