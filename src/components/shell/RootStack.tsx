import { Stack } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { useStackOptions } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useSession } from '@/hooks/useSession';

/** When a guard removes the last open screen, the first allowed screen below takes its place. */
export function RootStack(): ReactElement {
  const { colors } = useTheme();
  const screenOptions = useStackOptions();
  const { status, company } = useSession();
  // An expired session keeps its company, so that it does not interrupt an inspection or a pickup.
  const hasCompany = company !== null;

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={hasCompany}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="point/[id]" />
        <Stack.Screen name="site/[id]" />
        <Stack.Screen name="sign" />
        <Stack.Screen name="code/[batchId]" />
        <Stack.Screen name="pickup/[batchId]" />
        <Stack.Screen name="slip/[id]" />
        <Stack.Screen name="roadside/[id]" />
        <Stack.Screen name="load-sheet" />
        <Stack.Screen name="drop-off/[facilityId]" />
        <Stack.Screen name="pending" />
        <Stack.Screen name="vehicle" />
        <Stack.Screen name="change-company" />
        <Stack.Screen name="pickup-log" />
        <Stack.Protected guard={company?.isManager === true}>
          <Stack.Screen name="sites" />
          <Stack.Screen name="alert-address" />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={status === 'choosingCompany'}>
        <Stack.Screen name="companies" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut' || status === 'expired'}>
        <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}
