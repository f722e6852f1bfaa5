import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';
import { OverlayHost } from '../../components/Overlay.js';
import { ToastHost } from '../../components/ToastHost.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { selectStartupStatus, startApp } from '../../store/startup.js';
import { AppEffects } from './AppEffects.js';
import { CrashScreen } from './CrashScreen.js';

function useStartup() {
  const dispatch = useDispatch();
  const status = useSelector(selectStartupStatus);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const startup = dispatch(startApp());
    return () => {
      startup.then((stopApp) => stopApp());
    };
  }, [dispatch, attemptCount]);

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  return { status, retry: () => setAttemptCount(attemptCount + 1) };
}

export function RootLayout() {
  const { colors, isDark } = useTheme();
  const { status, retry } = useStartup();
  const background = { flex: 1, backgroundColor: colors.background };

  return (
    <GestureHandlerRootView style={background}>
      <KeyboardProvider>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {status === 'error' && <CrashScreen retry={retry} />}
        {status === 'ready' && (
          <OverlayHost>
            {/* The native stack shows this theme's background between screens during a transition. */}
            <NavigationThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
              <Stack screenOptions={{ headerShown: false, contentStyle: background }} />
            </NavigationThemeProvider>
            <AppEffects />
          </OverlayHost>
        )}
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
