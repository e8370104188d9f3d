import type { DeviceServices } from '@/services/device/types';

import { useRuntime } from './useRuntime';

export function useServices(): DeviceServices {
  return useRuntime().services;
}
