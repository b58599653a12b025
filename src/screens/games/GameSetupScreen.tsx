import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Header } from '@/components/Header';
import { useFarmNavigation, type ScreenProps } from '@/components/navigation/routes';
import { Screen } from '@/components/Screen';
import { ScrollingColumn } from '@/components/ScrollingColumn';
import { useFarmSelector } from '@/hooks/useStore';
import { parseSeats, seatFor, takeSeat, type SeatProblem } from '@/rules/seats';
import { selectPlayers, selectStanding } from '@/store/family';
import { selectUnfinishedKind } from '@/store/game';
import type { Seats } from '@/types/records';

import { SeatPicker } from './SeatPicker';
import { useStartGame } from './useStartGame';

export function GameSetupScreen({ route }: ScreenProps<'GameSetup'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useFarmNavigation();
  const startGame = useStartGame();
  const { kind } = route.params;
  const players = useFarmSelector(selectPlayers);
  const { playerId } = useFarmSelector(selectStanding);
  const unfinished = useFarmSelector(selectUnfinishedKind);
  const [refusal, setRefusal] = useState<SeatProblem>();
  const [typed, setTyped] = useState<Seats>({
    a: seatFor(players.find(({ id }) => id === playerId)),
    b: seatFor(players.find(({ id }) => id !== playerId)),
  });

  function start(): void {
    const seats = parseSeats(typed, players);
    if ('problem' in seats) setRefusal(seats);
    else if (unfinished) navigation.navigate('DropGame', { kind, seats });
    else startGame(kind, seats);
  }

  return (
    <Screen testID="setup-screen">
      <Header
        title={t(`games.${kind}.name`)}
        onHowToPlay={() => navigation.navigate('GameGuide', { kind })}
      />
      <ScrollingColumn>
        {(['a', 'b'] as const).map((side) => (
          <SeatPicker
            key={side}
            side={side}
            seat={typed[side]}
            players={players}
            problem={refusal?.side === side ? refusal.problem : undefined}
            onChange={(seat) => {
              setTyped(takeSeat(typed, side, seat));
              setRefusal(undefined);
            }}
          />
        ))}
      </ScrollingColumn>
      <Footer>
        <Button testID="setup-start" icon="play" label={t('setup.start')} onPress={start} />
      </Footer>
    </Screen>
  );
}
