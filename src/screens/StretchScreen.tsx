import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Picture } from '@/components/art/Picture';
import { Ponder } from '@/components/art/Ponder';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useFarmNavigation } from '@/components/navigation/routes';
import { Row } from '@/components/Row';
import { useLayout } from '@/hooks/useLayout';
import { useFarmDispatch } from '@/hooks/useStore';
import { restartPlayTime } from '@/store/session';

export function StretchScreen(): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const navigation = useFarmNavigation();
  const dispatch = useFarmDispatch();

  // On leaving, so that Android's back button counts as well.
  useEffect(() => () => dispatch(restartPlayTime()), [dispatch]);

  return (
    <Dialog
      testID="stretch-card"
      title={t('stretch.title')}
      message={t('stretch.message')}
      picture={
        <Row>
          <Ponder size={110 * scale} />
          <Picture id="butterfly" size={48 * scale} />
        </Row>
      }
    >
      <Button testID="stretch-ok" icon="happy" label={t('common.ok')} onPress={navigation.goBack} />
    </Dialog>
  );
}
