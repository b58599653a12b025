import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { GameKind } from '@/games/registry';
import type { Reward } from '@/rules/reward';
import type { PageAddress, WorkbookKey } from '@/rules/workbooks';
import type { PuzzleType, WorldKey } from '@/rules/worlds';
import type { Seats } from '@/types/records';

/** What was tapped behind a padlock. It opens once the family has subscribed. */
type Wanted = { page: PageAddress } | { game: GameKind };

/** Only the gate opens these. No route has a URL, so nothing else can reach them. */
type GuardedRoutes = {
  Subscription: { wanted?: Wanted; restoreNow?: boolean };
  RemovePlayer: { playerId: string };
};

type GuardedRoute = {
  [Name in keyof GuardedRoutes]: { name: Name; params: GuardedRoutes[Name] };
}[keyof GuardedRoutes];

type OpenRoutes = {
  Welcome: undefined;
  Map: undefined;
  SleepingWorld: { world: WorldKey };
  Workbook: { workbook: WorkbookKey };
  Puzzle: undefined;
  PuzzleGuide: { puzzleType: PuzzleType };
  Celebration: { reward: Reward; workbook: WorkbookKey };
  Stretch: undefined;
  Players: undefined;
  AddPlayer: undefined;
  RenamePlayer: { playerId: string };
  Settings: undefined;
  Gate: { next: GuardedRoute };
  GamesHub: undefined;
  GameSetup: { kind: GameKind };
  DropGame: { kind: GameKind; seats: Seats };
  Game: undefined;
  GameGuide: { kind: GameKind };
};

export type Routes = OpenRoutes & GuardedRoutes;

export type ScreenProps<Name extends keyof Routes> = Pick<
  NativeStackScreenProps<Routes, Name>,
  'route'
>;

/** The gate's parameters for a tap on a padlock. */
export function towardsSubscription(wanted: Wanted): Routes['Gate'] {
  return { next: { name: 'Subscription', params: { wanted } } };
}

/** Its type leaves out the guarded routes, so going round the gate does not compile. */
export function useFarmNavigation(): NativeStackNavigationProp<OpenRoutes> {
  return useNavigation();
}
