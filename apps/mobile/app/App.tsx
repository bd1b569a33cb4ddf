import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CannotOpen } from '@/components/shell/CannotOpen';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { GestureRoot, KeyboardProvider, QuestionDialog, TapShield } from '@/components/ui';
import { launch, useSessionStore } from '@/stores/session-store';
import { SchemeContext, usePalette } from '@/theme';

import { DamagedScreen } from './DamagedScreen';
import { onDemand } from './on-demand';
import { OnboardingScreen } from './OnboardingScreen';
import { SignedIn } from './SignedIn';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

void SplashScreen.preventAutoHideAsync();

function Session() {
  const session = useSessionStore();
  switch (session.status) {
    case 'opening':
      return null;
    case 'failed':
      return <CannotOpen error={session.error} onRetry={launch} />;
    case 'damaged':
      return <DamagedScreen email={session.email} />;
    case 'signedOut':
      return <OnboardingScreen />;
    case 'signedIn': {
      const { locker, salvaged } = session;
      if (!salvaged) return <SignedIn locker={locker} />;
      const { RepairedScreen } = onDemand.plainScreens();
      return (
        <SignedIn locker={locker}>
          <RepairedScreen salvaged={salvaged} />
        </SignedIn>
      );
    }
  }
}

function Root() {
  const colors = usePalette();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const opening = useSessionStore((session) => session.status === 'opening');
  const canDraw = fontsLoaded || fontError !== null;

  useEffect(() => void launch(), []);
  useEffect(() => {
    if (canDraw && !opening) SplashScreen.hide();
  }, [canDraw, opening]);

  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        {canDraw && (
          <KeyboardProvider preload={false}>
            <ErrorBoundary>
              <Session />
              <QuestionDialog />
              <TapShield />
            </ErrorBoundary>
          </KeyboardProvider>
        )}
      </SafeAreaProvider>
    </GestureRoot>
  );
}

export function App() {
  return (
    <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <Root />
    </SchemeContext>
  );
}
