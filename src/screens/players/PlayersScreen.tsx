import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollingColumn } from '@/components/ScrollingColumn';
import { Section } from '@/components/Section';

import { PlayerList } from './PlayerList';

export function PlayersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="players-screen">
      <Header title={t('players.title')} />
      <ScrollingColumn>
        <Section title={t('players.whoIsPlaying')}>
          <PlayerList />
        </Section>
      </ScrollingColumn>
    </Screen>
  );
}
