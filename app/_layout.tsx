import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { RootStack } from '@/components/shell/RootStack';
import { DisplayProviders } from '@/contexts/DisplayProviders';
import { useSession } from '@/hooks/useSession';
import { useAppFonts } from '@/theme/fonts';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const areFontsReady = useAppFonts();
  const { status } = useSession();
  const isReady = areFontsReady && status !== 'loading';

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <DisplayProviders>
      <RootStack />
    </DisplayProviders>
  );
}
