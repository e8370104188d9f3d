import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from './types';

export function createConnectivity(apiUrl: string): ConnectivityService {
  // By default NetInfo probes a third party. Only our server's reachability matters.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // The value is null while a probe is in flight.
        if (isInternetReachable !== null) listener(isInternetReachable);
      }),
  };
}
