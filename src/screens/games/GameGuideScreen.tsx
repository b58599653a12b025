import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { gameViewFor } from '@/components/games/registry';
import { HowToPlay } from '@/components/HowToPlay';
import type { ScreenProps } from '@/components/navigation/routes';
import { useLayout } from '@/hooks/useLayout';

export function GameGuideScreen({ route }: ScreenProps<'GameGuide'>): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const { Emblem } = gameViewFor(route.params.kind);
  return (
    <HowToPlay words={t(`games.${route.params.kind}.howTo`)}>
      <Emblem size={160 * scale} />
    </HowToPlay>
  );
}
