import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import { useSigningDraft } from '@/hooks/useSigningDraft';

/** A stack of its own, so that the pickup confirmation replaces both steps at once. */
export default function SigningLayout(): ReactElement {
  const { colors } = useTheme();
  const draft = useSigningDraft();

  if (!draft) return <Redirect href="/" />;
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'slide_from_right',
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
