import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceArt } from '@/components/art/farm/PlaceArt';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useFarmNavigation, type ScreenProps } from '@/components/navigation/routes';
import { StarCount } from '@/components/Stars';
import { useLayout } from '@/hooks/useLayout';
import { useStandingInView } from '@/hooks/useStore';
import { WORLDS } from '@/rules/worlds';

export function SleepingWorldScreen({ route }: ScreenProps<'SleepingWorld'>): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const navigation = useFarmNavigation();
  const { world } = route.params;
  const stars = useStandingInView().totalStars;
  const needed = WORLDS[world].starsToUnlock;
  return (
    <Dialog
      testID="sleeping-world"
      title={t('map.asleep', { name: t(`worlds.${world}.name`) })}
      message={t('map.wakeIt', { count: needed - stars })}
      picture={
        <>
          <PlaceArt place={world} width={200 * scale} asleep />
          <StarCount variant="title">{t('map.starsTowards', { stars, needed })}</StarCount>
        </>
      }
    >
      <Button
        testID="sleeping-ok"
        icon="checkmark"
        label={t('common.ok')}
        onPress={navigation.goBack}
      />
    </Dialog>
  );
}
