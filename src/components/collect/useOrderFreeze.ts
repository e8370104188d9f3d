import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

/** Whether the stops keep their order. It resets when the driver returns to the list or the app. */
export function useOrderFreeze(): [isFrozen: boolean, setIsFrozen: (isFrozen: boolean) => void] {
  const { lifecycle } = useServices();
  const [isFrozen, setIsFrozen] = useState(false);
  const unfreeze = useCallback(() => setIsFrozen(false), []);

  useFocusEffect(unfreeze);
  useEffect(() => lifecycle.subscribe(unfreeze), [lifecycle, unfreeze]);

  return [isFrozen, setIsFrozen];
}
