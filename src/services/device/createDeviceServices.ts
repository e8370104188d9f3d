import AsyncStorage from '@react-native-async-storage/async-storage';

import { NativeTimePicker } from '@/components/device/NativeTimePicker';

import { createAuthBrowser } from './authBrowser';
import { createConnectivity } from './connectivity';
import { crypto } from './crypto';
import { createDisplay } from './display';
import { documents } from './documents';
import { externalApps } from './externalApps';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { secureStorage } from './secureStorage';
import type { DeviceServices } from './types';

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    storage: AsyncStorage,
    secureStorage,
    files: fileStorage,
    documents,
    location,
    authBrowser: createAuthBrowser(),
    crypto,
    connectivity: createConnectivity(apiUrl),
    lifecycle,
    display: createDisplay(lifecycle),
    haptics,
    externalApps,
    TimePicker: NativeTimePicker,
  };
}
