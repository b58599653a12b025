import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarPicture } from '@/components/art/AvatarPicture';
import { Confirmation } from '@/components/Confirmation';
import { useFarmNavigation, type ScreenProps } from '@/components/navigation/routes';
import { useLayout } from '@/hooks/useLayout';
import { useFarmDispatch, useFarmSelector } from '@/hooks/useStore';
import { removePlayer, selectPlayer } from '@/store/family';

export function RemovePlayerScreen({ route }: ScreenProps<'RemovePlayer'>): ReactElement | null {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const navigation = useFarmNavigation();
  const dispatch = useFarmDispatch();
  const { playerId } = route.params;
  // Remembered, so that the card still has its words while it fades.
  const [player] = useState(useFarmSelector((state) => selectPlayer(state, playerId)));
  if (!player) return null;

  async function remove(): Promise<void> {
    await dispatch(removePlayer(playerId));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Confirmation
      testID="remove-card"
      title={t('remove.title', { name: player.name })}
      picture={<AvatarPicture avatar={player.avatar} size={72 * scale} />}
      message={t('remove.message')}
      keepLabel={t('remove.keep')}
      confirmLabel={t('remove.confirm')}
      confirmIcon="trash"
      onConfirm={remove}
    />
  );
}
