import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { Problem } from '@/components/Problem';
import { useFarmDispatch, useFarmSelector } from '@/hooks/useStore';
import { startOver } from '@/services/startOver';
import type { FarmStore } from '@/store';
import { openStorage } from '@/store/storage';

import { FarmStack } from './FarmStack';

const FONT_FILES = { Lexend_400Regular, Lexend_600SemiBold, Lexend_700Bold, ...Ionicons.font };

/** Keeps the splash up until the fonts and the database have both answered. */
function Launch(): ReactElement | null {
  const dispatch = useFarmDispatch();
  const status = useFarmSelector((state) => state.storage.status);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const waiting = status === 'opening' || !(fontsLoaded || fontError);

  useEffect(() => void dispatch(openStorage()), [dispatch]);
  useEffect(() => {
    if (!waiting) hideSplash();
  }, [waiting]);

  if (waiting) return null;
  if (status === 'open') return <FarmStack />;
  return <Problem kind={status} onTryAgain={() => startOver(() => dispatch(openStorage()))} />;
}

export function Farm({ store }: { store: FarmStore }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <StatusBar style="dark" />
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <Problem kind="crash" onTryAgain={resetErrorBoundary} />
            )}
          >
            <Launch />
          </ErrorBoundary>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
