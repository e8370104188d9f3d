import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { DisplayService, LifecycleService } from './types';

const KEEP_AWAKE_TAG = 'roadside';

export function createDisplay(lifecycle: Pick<LifecycleService, 'subscribe'>): DisplayService {
  let previousBrightness = 1;
  let lastChange = Promise.resolve();
  let activationCount = 0;

  async function raiseBrightness(): Promise<void> {
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    previousBrightness = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  async function restoreBrightness(): Promise<void> {
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(previousBrightness);
  }

  /** Runs changes in order, so that full brightness is never read back as the previous value. */
  function enqueueChange(change: () => Promise<void>): void {
    lastChange = lastChange.then(change).catch(console.warn);
  }

  // iOS restores the user's brightness when the phone is locked.
  lifecycle.subscribe((isForeground) => {
    if (isForeground && activationCount > 0) enqueueChange(() => Brightness.setBrightnessAsync(1));
  });

  return {
    activateFullBrightness() {
      activationCount += 1;
      if (activationCount === 1) enqueueChange(raiseBrightness);
      return () => {
        activationCount -= 1;
        if (activationCount === 0) enqueueChange(restoreBrightness);
      };
    },
  };
}
