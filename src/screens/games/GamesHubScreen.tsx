import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footer } from '@/components/Footer';
import { gameViewFor } from '@/components/games/registry';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { Measured } from '@/components/Measured';
import { towardsSubscription, useFarmNavigation } from '@/components/navigation/routes';
import { Note } from '@/components/Note';
import { arrange } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, tones } from '@/config/colors';
import { space } from '@/config/spacing';
import { GAME_KINDS, type GameKind } from '@/games/registry';
import { useLayout } from '@/hooks/useLayout';
import { useFarmDispatch, useFarmSelector } from '@/hooks/useStore';
import { isGamePadlocked } from '@/rules/access';
import { loadGame, selectUnfinishedKind } from '@/store/game';
import { selectSubscribed } from '@/store/subscription';

const SHELVES = [GAME_KINDS.slice(0, 2), GAME_KINDS.slice(2)];
/** As a share of the screen's width, so that a tall phone does not stretch the boxes. */
const TALLEST_SHELF = 0.64;

function GameBox({ kind }: { kind: GameKind }): ReactElement {
  const { t } = useTranslation();
  const { scale } = useLayout();
  const navigation = useFarmNavigation();
  const padlocked = isGamePadlocked(kind, useFarmSelector(selectSubscribed));
  const { Emblem } = gameViewFor(kind);
  const name = t(`games.${kind}.name`);

  function open(): void {
    if (padlocked) navigation.navigate('Gate', towardsSubscription({ game: kind }));
    else navigation.navigate('GameSetup', { kind });
  }

  return (
    <Touchable
      testID={`hub-${kind}`}
      label={padlocked ? t('hub.padlocked', { name }) : name}
      onPress={open}
      style={arrange.fill}
    >
      <Card style={styles.box}>
        <Measured>
          {({ width, height }) => <Emblem size={Math.min(width, height) * 0.85} />}
        </Measured>
        <Text variant="heading" centred>
          {name.replace(' ', ' \n')}
        </Text>
        {padlocked && (
          <View style={styles.padlock}>
            <Icon name="lock-closed" size={20 * scale} color={colors.softText} />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

export function GamesHubScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useFarmNavigation();
  const dispatch = useFarmDispatch();
  const unfinished = useFarmSelector(selectUnfinishedKind);
  const { width } = useWindowDimensions();
  const [dropped, setDropped] = useState(false);

  useEffect(() => void dispatch(loadGame()).then(setDropped), [dispatch]);
  useEffect(() => navigation.addListener('blur', () => setDropped(false)), [navigation]);

  return (
    <Screen testID="hub-screen">
      <Header title={t('hub.title')} />
      <View style={styles.cupboard}>
        {dropped && (
          <Note alert testID="hub-dropped" icon="information-circle" tone={tones.lookAgain}>
            {t('hub.dropped')}
          </Note>
        )}
        {SHELVES.map((kinds) => (
          <View key={kinds.join()} style={[styles.shelf, { maxHeight: width * TALLEST_SHELF }]}>
            {kinds.map((kind) => (
              <GameBox key={kind} kind={kind} />
            ))}
          </View>
        ))}
      </View>
      {unfinished && (
        <Footer>
          <Button
            testID="hub-resume"
            icon="play"
            label={t('hub.resume', { name: t(`games.${unfinished}.name`) })}
            onPress={() => navigation.navigate('Game')}
          />
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cupboard: { flex: 1, justifyContent: 'center', gap: space.md, padding: space.md },
  shelf: { flex: 1, flexDirection: 'row', gap: space.md },
  box: { flex: 1, padding: space.sm, paddingVertical: space.lg },
  padlock: { position: 'absolute', top: space.md, right: space.md },
});
