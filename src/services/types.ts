import type { ApiClient, LiveClient } from './api/types';
import type { DeviceServices } from './device/types';

/** All the input and output of the app. */
export interface Services extends DeviceServices {
  api: ApiClient;
  live: LiveClient;
}
