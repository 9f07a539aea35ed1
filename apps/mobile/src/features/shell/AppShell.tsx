import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SessionContext } from '@/state/hooks';
import { useColors, useScheme } from '@/theme';
import { AppStack } from './AppStack';
import { DatabaseTrouble } from './Trouble';
import { useStartUp } from './use-start-up';

export function AppShell() {
  const { background } = useColors();
  const theme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { session, failure, retry } = useStartUp();
  const [fontsLoaded, fontError] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_500Medium,
    IBMPlexSans_600SemiBold,
    ...Feather.font,
  });

  const ready = (fontsLoaded || !!fontError) && (!!session || !!failure);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style="auto" />
      {ready && !!failure && <DatabaseTrouble cause={failure} onRetry={retry} />}
      {ready && session && (
        <SessionContext value={session}>
          <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background } }}>
            <AppStack />
          </ThemeProvider>
        </SessionContext>
      )}
    </GestureHandlerRootView>
  );
}
