import { createHttpApiClient } from './api/httpApiClient';
import { createLiveClient } from './api/liveClient';
import { createDeviceServices } from './device/createDeviceServices';
import type { Services } from './types';

function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the URL of the Paraphe server');
  return apiUrl.replace(/\/$/, '');
}

export function createServices(): Services {
  const apiUrl = readApiUrl();
  return {
    ...createDeviceServices(apiUrl),
    api: createHttpApiClient(apiUrl),
    live: createLiveClient(apiUrl),
  };
}
