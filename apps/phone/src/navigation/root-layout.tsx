import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PendingLinkProvider } from '../features/links/pending-link.tsx';
import { useSession, useSessionState } from '../session/session-context.tsx';
import { ErrorState } from '../ui/error-state.tsx';
import { useAppFonts } from '../ui/fonts.ts';
import { Screen } from '../ui/screen.tsx';
import { ToastProvider } from '../ui/toast.tsx';
import { color } from '../ui/tokens.ts';

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.background } };

export function RootLayout(): ReactNode {
  const areFontsReady = useAppFonts();
  const { status } = useSessionState();
  const isReady = areFontsReady && status !== 'restoring';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider value={navigationTheme}>
            <ToastProvider>
              <StatusBar style="light" />
              <PendingLinkProvider>
                <RootStack />
              </PendingLinkProvider>
            </ToastProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactNode {
  const session = useSession();
  const sessionState = useSessionState();

  if (sessionState.status === 'unreadable') {
    return (
      <Screen>
        <ErrorState
          message="Can't open your saved data"
          description="Unlock your phone, then try again."
          onRetry={() => session.start()}
        />
      </Screen>
    );
  }

  const isSignedIn = sessionState.status === 'signedIn';
  const hasProfile = isSignedIn && sessionState.user.profile !== null;
  const signedInRouteName = hasProfile ? '(main)' : 'profile-setup';
  const allowedRouteName = isSignedIn ? signedInRouteName : 'sign-in';

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      {['(main)', 'profile-setup', 'sign-in'].map((routeName) => (
        <Stack.Protected key={routeName} guard={routeName === allowedRouteName} redirectTo={allowedRouteName}>
          <Stack.Screen name={routeName} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}
