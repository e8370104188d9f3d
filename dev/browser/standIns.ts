import AsyncStorage from '@react-native-async-storage/async-storage';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { lifecycle } from '@/services/device/lifecycle';
import type { ConnectivityService, DeviceServices, KeyValueStorage } from '@/services/device/types';

import { BrowserTimePicker } from './BrowserTimePicker';
import { browserDocuments, browserFiles } from './files';

export const isBrowser = Platform.OS === 'web';

const unencryptedStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(`secure:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure:${key}`),
};

const browserConnectivity: ConnectivityService = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};

/** In the sign-in popup, passes the redirect to the window that opened it and returns true. */
export function completeSignInPopup(): boolean {
  return window.opener !== null && maybeCompleteAuthSession().type === 'success';
}

/** Replacements for the device services that a browser lacks. */
export function createBrowserStandIns(): Partial<DeviceServices> {
  return {
    secureStorage: unencryptedStorage,
    files: browserFiles,
    documents: browserDocuments,
    connectivity: browserConnectivity,
    lifecycle: { ...lifecycle, registerBackgroundTask: () => {} },
    display: { activateFullBrightness: () => () => {} },
    haptics: { play: () => {} },
    TimePicker: BrowserTimePicker,
  };
}
