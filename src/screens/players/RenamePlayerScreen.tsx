import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvatarPicture } from '@/components/art/AvatarPicture';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { NameField } from '@/components/NameField';
import { useFarmNavigation, type ScreenProps } from '@/components/navigation/routes';
import { arrange } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScrollingColumn } from '@/components/ScrollingColumn';
import { useLayout } from '@/hooks/useLayout';
import { useFarmSelector } from '@/hooks/useStore';
import { renamePlayer, selectPlayer } from '@/store/family';

import { useNameForm } from './useNameForm';

export function RenamePlayerScreen({ route }: ScreenProps<'RenamePlayer'>): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const navigation = useFarmNavigation();
  const { playerId } = route.params;
  const player = useFarmSelector((state) => selectPlayer(state, playerId));
  const { field, submit } = useNameForm(
    player?.name ?? '',
    (typed) => renamePlayer(playerId, typed),
    navigation.goBack,
  );

  return (
    <Screen testID="rename-player-screen">
      <Header title={t('players.renameTitle')} />
      <ScrollingColumn>
        <Card>
          <View style={arrange.centre}>
            {player && <AvatarPicture avatar={player.avatar} size={64 * scale} />}
          </View>
          <NameField
            testID="player-name"
            label={t('players.newName')}
            autoFocus
            onSubmitEditing={submit}
            {...field}
          />
        </Card>
        <Button testID="player-save" icon="checkmark" label={t('players.save')} onPress={submit} />
      </ScrollingColumn>
    </Screen>
  );
}
