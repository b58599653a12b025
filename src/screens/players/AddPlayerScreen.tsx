import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { useFarmNavigation } from '@/components/navigation/routes';
import { Screen } from '@/components/Screen';
import { useFarmSelector } from '@/hooks/useStore';
import { AVATARS } from '@/rules/players';
import { selectPlayers } from '@/store/family';

import { NewPlayerForm } from './NewPlayerForm';

export function AddPlayerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useFarmNavigation();
  const players = useFarmSelector(selectPlayers);
  const unused = AVATARS.find((avatar) => players.every((player) => player.avatar !== avatar));
  return (
    <Screen testID="add-player-screen">
      <Header title={t('players.add')} />
      <NewPlayerForm suggestedAvatar={unused} onAdded={navigation.popToTop} />
    </Screen>
  );
}
