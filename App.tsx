import { useEffect, useState, type ReactElement } from 'react';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components';
import { AppThemeProvider } from './src/context/AppThemeContext';
import { ProfileProvider } from './src/context/ProfileContext';
import { ServicesContext } from './src/context/ServicesContext';
import { useAppSession } from './src/hooks/useAppSession';
import { AppShell } from './src/navigation/AppShell';
import type { PlatformAdapters } from './src/platform/PlatformAdapters';
import { DatabaseErrorScreen } from './src/screens/onboarding/DatabaseErrorScreen';
import type { Services } from './src/services/Services';

const FONT_SOURCES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

type AppProps = {
  adapters: PlatformAdapters;
  /** Gives the entry point access to the app's single database connection. */
  onServicesOpened?(services: Services): void;
};

export function App({ adapters, onServicesOpened }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const session = useAppSession(adapters, attemptNumber);
  const services = session.status === 'open' ? session.services : null;
  const isReady = (areFontsLoaded || fontError !== null) && session.status !== 'opening';

  useEffect(() => void (isReady && hideSplashScreen()), [isReady]);
  useEffect(() => void (services && onServicesOpened?.(services)), [services, onServicesOpened]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppThemeProvider
            preference={session.status === 'open' ? session.profile.settings.themePreference : 'system'}
          >
            <ErrorBoundary>
              {session.status === 'open' ? (
                <ServicesContext value={session.services}>
                  <ProfileProvider profile={session.profile}>
                    <AppShell generation={session.generation} />
                  </ProfileProvider>
                </ServicesContext>
              ) : (
                <DatabaseErrorScreen error={session.error} onRetry={() => setAttemptNumber(attemptNumber + 1)} />
              )}
            </ErrorBoundary>
          </AppThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
