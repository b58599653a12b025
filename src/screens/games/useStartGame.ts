import { CommonActions } from '@react-navigation/native';

import { towardsSubscription, useFarmNavigation } from '@/components/navigation/routes';
import type { GameKind } from '@/games/registry';
import { useFarmDispatch } from '@/hooks/useStore';
import { startGame } from '@/store/game';
import type { Seats } from '@/types/records';

/** Starts a game with the hub behind it, or opens the gate if the game is padlocked. */
export function useStartGame(): (kind: GameKind, seats: Seats) => void {
  const navigation = useFarmNavigation();
  const dispatch = useFarmDispatch();

  return (kind, seats) => {
    if (!dispatch(startGame(kind, seats))) {
      return navigation.navigate('Gate', towardsSubscription({ game: kind }));
    }
    const [map, hub] = navigation.getState().routes;
    const routes = [
      { key: map?.key, name: 'Map' },
      { key: hub?.key, name: 'GamesHub' },
      { name: 'Game' },
    ];
    navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  };
}
