import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarPicture } from '@/components/art/AvatarPicture';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footer } from '@/components/Footer';
import { NameField } from '@/components/NameField';
import { Option } from '@/components/Option';
import { ScrollingColumn } from '@/components/ScrollingColumn';
import { Text } from '@/components/Text';
import { radius, space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';
import { AVATARS, type Avatar } from '@/rules/players';
import { addPlayer } from '@/store/family';

import { useNameForm } from './useNameForm';

interface Props {
  suggestedAvatar?: Avatar;
  /** Fills whatever room is left above the form. */
  picture?: ReactNode;
  onAdded?: () => void;
}

export function NewPlayerForm({ suggestedAvatar = 'pig', picture, onAdded }: Props): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const [chosen, setChosen] = useState(suggestedAvatar);
  const { field, submit } = useNameForm('', (typed) => addPlayer(typed, chosen), onAdded);

  return (
    <>
      <ScrollingColumn above={picture}>
        <Card style={{ gap: space.md * scale, padding: space.lg * scale, borderRadius: radius.xl }}>
          <Text role="heading" variant="title" centred>
            {t('players.whoIsPlaying')}
          </Text>
          <NameField testID="player-name" label={t('players.yourName')} {...field} />
          <View role="radiogroup" aria-label={t('players.pickAnimal')} style={styles.avatars}>
            {AVATARS.map((avatar) => (
              <Option
                key={avatar}
                testID={`player-avatar-${avatar}`}
                label={t(`avatars.${avatar}`)}
                chosen={avatar === chosen}
                onPress={() => setChosen(avatar)}
                style={[styles.avatar, { height: 62 * scale }]}
              >
                <AvatarPicture avatar={avatar} size={44 * scale} />
              </Option>
            ))}
          </View>
        </Card>
      </ScrollingColumn>
      <Footer>
        <Button testID="player-save" icon="play" label={t('players.letsPlay')} onPress={submit} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  avatar: { flexBasis: '21%', flexGrow: 1, paddingHorizontal: 0 },
});
