import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Routes } from '@/components/navigation/routes';
import { SaveGuard } from '@/components/SaveGuard';
import { colors } from '@/config/colors';
import { usePlaySession } from '@/hooks/usePlaySession';
import { useFarmSelector } from '@/hooks/useStore';

import { DropGameScreen } from './games/DropGameScreen';
import { GameGuideScreen } from './games/GameGuideScreen';
import { GameScreen } from './games/GameScreen';
import { GameSetupScreen } from './games/GameSetupScreen';
import { GamesHubScreen } from './games/GamesHubScreen';
import { GateScreen } from './grownUps/GateScreen';
import { RemovePlayerScreen } from './grownUps/RemovePlayerScreen';
import { SettingsScreen } from './grownUps/SettingsScreen';
import { SubscriptionScreen } from './grownUps/SubscriptionScreen';
import { MapScreen } from './map/MapScreen';
import { SleepingWorldScreen } from './map/SleepingWorldScreen';
import { AddPlayerScreen } from './players/AddPlayerScreen';
import { PlayersScreen } from './players/PlayersScreen';
import { RenamePlayerScreen } from './players/RenamePlayerScreen';
import { WelcomeScreen } from './players/WelcomeScreen';
import { CelebrationScreen } from './puzzle/CelebrationScreen';
import { PuzzleGuideScreen } from './puzzle/PuzzleGuideScreen';
import { PuzzleScreen } from './puzzle/PuzzleScreen';
import { StretchScreen } from './StretchScreen';
import { WorkbookScreen } from './workbook/WorkbookScreen';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

export function FarmStack(): ReactElement {
  const navigation = useNavigationContainerRef<Routes>();
  const hasPlayer = useFarmSelector((state) => state.family.standing !== null);
  const calm = useReducedMotion();
  usePlaySession(navigation);

  return (
    <NavigationContainer ref={navigation} theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: calm ? 'fade' : 'default' }}
        screenLayout={({ children }) => <SaveGuard>{children}</SaveGuard>}
      >
        {hasPlayer ? (
          <>
            <Stack.Screen name="Map" component={MapScreen} />
            <Stack.Screen name="Workbook" component={WorkbookScreen} />
            <Stack.Screen
              name="Celebration"
              component={CelebrationScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="Players" component={PlayersScreen} />
            <Stack.Screen name="AddPlayer" component={AddPlayerScreen} />
            <Stack.Screen name="RenamePlayer" component={RenamePlayerScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Subscription" component={SubscriptionScreen} />
            <Stack.Screen name="GamesHub" component={GamesHubScreen} />
            <Stack.Screen name="GameSetup" component={GameSetupScreen} />
            {/* A drag across a board must not be taken for a swipe back. */}
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
              <Stack.Screen name="Puzzle" component={PuzzleScreen} />
              <Stack.Screen name="Game" component={GameScreen} />
            </Stack.Group>
            <Stack.Group screenOptions={{ presentation: 'transparentModal', animation: 'fade' }}>
              <Stack.Screen name="SleepingWorld" component={SleepingWorldScreen} />
              <Stack.Screen name="PuzzleGuide" component={PuzzleGuideScreen} />
              <Stack.Screen name="Stretch" component={StretchScreen} />
              <Stack.Screen name="Gate" component={GateScreen} />
              <Stack.Screen name="RemovePlayer" component={RemovePlayerScreen} />
              <Stack.Screen name="DropGame" component={DropGameScreen} />
              <Stack.Screen name="GameGuide" component={GameGuideScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
