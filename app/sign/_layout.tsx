import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/components/ui';
import { useSigningDraft } from '@/hooks/useSigningDraft';

/** A stack of its own, so that the pickup confirmation replaces both steps at once. */
export default function SigningLayout(): ReactElement {
  const screenOptions = useStackOptions();
  const draft = useSigningDraft();

  if (!draft) return <Redirect href="/" />;
  return <Stack screenOptions={screenOptions} />;
}
