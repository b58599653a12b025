import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AvatarPicture } from '@/components/art/AvatarPicture';
import { Button, IconButton } from '@/components/Button';
import { useFarmNavigation } from '@/components/navigation/routes';
import { Option } from '@/components/Option';
import { arrange, Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { useFarmDispatch, useFarmSelector } from '@/hooks/useStore';
import { selectPlayers, selectStanding, switchPlayer } from '@/store/family';
import type { Player } from '@/types/records';

interface Props {
  /** One more button for each player's row. */
  extraFor?: (player: Player) => ReactNode;
}

/** Names and avatars only: stars and grit side by side would invite comparison. */
export function PlayerList({ extraFor }: Props): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const navigation = useFarmNavigation();
  const dispatch = useFarmDispatch();
  const players = useFarmSelector(selectPlayers);
  const activeId = useFarmSelector((state) => selectStanding(state).playerId);

  async function playAs(player: Player): Promise<void> {
    await dispatch(switchPlayer(player.id));
    if (navigation.isFocused()) navigation.popToTop();
  }

  return (
    <>
      {players.map((player) => (
        <Row key={player.id} style={styles.row}>
          <Option
            testID="players-switch"
            label={player.name}
            chosen={player.id === activeId}
            onPress={() => playAs(player)}
            style={styles.player}
          >
            <AvatarPicture avatar={player.avatar} size={40 * scale} />
            <Text variant="heading" style={arrange.fill}>
              {player.name}
            </Text>
          </Option>
          <IconButton
            testID="players-rename"
            icon="pencil"
            label={t('players.rename', { name: player.name })}
            onPress={() => navigation.navigate('RenamePlayer', { playerId: player.id })}
          />
          {extraFor?.(player)}
        </Row>
      ))}
      <Button
        testID="players-add"
        icon="person-add"
        variant="outline"
        label={t('players.add')}
        onPress={() => navigation.navigate('AddPlayer')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  player: { flex: 1, padding: space.sm, paddingHorizontal: space.sm },
});
