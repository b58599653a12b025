import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { useFarmNavigation } from './navigation/routes';

export function HowToPlay({
  words,
  children,
}: {
  words: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useFarmNavigation();
  return (
    <Dialog testID="guide-card" title={t('common.howToPlay')} picture={children} message={words}>
      <Button testID="guide-ok" icon="play" label={t('common.gotIt')} onPress={navigation.goBack} />
    </Dialog>
  );
}
