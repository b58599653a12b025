import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/Button';
import { Footer, Settling } from '@/components/Footer';
import { gameViewFor } from '@/components/games/registry';
import { Header } from '@/components/Header';
import { Measured } from '@/components/Measured';
import { useFarmNavigation } from '@/components/navigation/routes';
import { Petals } from '@/components/Petals';
import { Screen } from '@/components/Screen';
import { space } from '@/config/spacing';
import { gameFor } from '@/games/registry';
import { useRest } from '@/hooks/useRest';
import { useFarmDispatch, useFarmSelector } from '@/hooks/useStore';
import { swapSeats } from '@/rules/seats';
import { playGameMove, selectSeatNames, type GameOnTable } from '@/store/game';

import { TurnBanner } from './TurnBanner';
import { useStartGame } from './useStartGame';

/** A tap this soon after the turn changed is the last player's finger, not the next player's. */
const HANDOVER_TIME = 400;

function ResultButtons({ seats, play }: GameOnTable): ReactElement {
  const { t } = useTranslation();
  const navigation = useFarmNavigation();
  const startGame = useStartGame();
  return (
    <Footer>
      <Button
        testID="result-hub"
        icon="grid"
        variant="outline"
        label={t('game.hub')}
        onPress={navigation.goBack}
      />
      <Button
        testID="result-rematch"
        icon="refresh"
        label={t('game.rematch')}
        onPress={() => startGame(play.kind, swapSeats(seats))}
      />
    </Footer>
  );
}

function Table({ seats, play }: GameOnTable): ReactElement {
  const { t } = useTranslation();
  const navigation = useFarmNavigation();
  const dispatch = useFarmDispatch();
  const names = useFarmSelector(selectSeatNames, shallowEqual);
  const { resting, unlessResting } = useRest(HANDOVER_TIME);
  const { kind, position, moves } = play;
  const { Board } = gameViewFor(kind);
  const outcome = gameFor(kind).outcome(position);
  const legalMoves = useMemo(() => gameFor(kind).legalMoves(position), [kind, position]);
  const onMove = useCallback(
    (move: number) => unlessResting(() => dispatch(playGameMove(move))),
    [dispatch, unlessResting],
  );

  return (
    <Screen testID={outcome ? 'result-screen' : 'game-screen'}>
      <Header
        title={t(`games.${kind}.name`)}
        onHowToPlay={() => navigation.navigate('GameGuide', { kind })}
      />
      <TurnBanner
        turn={position.turn}
        goAgain={position.goAgain}
        outcome={outcome}
        started={moves.length > 0}
        names={names}
      />
      <Settling style={styles.table}>
        <Measured testID="game-board">
          {(frame) => (
            <Board
              state={position}
              legalMoves={legalMoves}
              names={names}
              frame={frame}
              onMove={onMove}
            />
          )}
        </Measured>
        {resting && <View style={StyleSheet.absoluteFill} />}
      </Settling>
      {outcome && <ResultButtons seats={seats} play={play} />}
      {outcome && <Petals />}
    </Screen>
  );
}

export function GameScreen(): ReactElement | null {
  const game = useFarmSelector((state) => state.game);
  return game && <Table {...game} />;
}

const styles = StyleSheet.create({ table: { flex: 1, margin: space.md } });
