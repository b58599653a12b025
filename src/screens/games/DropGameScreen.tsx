import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation } from '@/components/Confirmation';
import type { ScreenProps } from '@/components/navigation/routes';

import { useStartGame } from './useStartGame';

export function DropGameScreen({ route }: ScreenProps<'DropGame'>): ReactElement {
  const { t } = useTranslation();
  const startGame = useStartGame();
  return (
    <Confirmation
      testID="drop-game-card"
      title={t('setup.dropTitle')}
      message={t('setup.dropMessage')}
      keepLabel={t('setup.keepOld')}
      confirmLabel={t('setup.startNew')}
      confirmIcon="play"
      onConfirm={() => startGame(route.params.kind, route.params.seats)}
    />
  );
}
