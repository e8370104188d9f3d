import { io } from 'socket.io-client';

import { createTimer } from '@/services/concurrency';

import type { LiveClient } from './types';

const RECONNECTION_DELAY_MS = 2_000;
const MAX_RECONNECTION_DELAY_MS = 60_000;

export function createLiveClient(apiUrl: string): LiveClient {
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  return {
    subscribe({ getCredentials, onRouteChanged }) {
      const socket = io(origin, {
        path: pathname,
        // HTTP long-polling fails when the server has several workers.
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelay: RECONNECTION_DELAY_MS,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        auth: (sendAuth) => void getCredentials().then(sendAuth, () => sendAuth({})),
      });
      const reconnectionTimer = createTimer(() => socket.connect());
      let interruptionCount = 0;

      // Socket.IO reconnects after a network failure, but not when the server ends the connection.
      function handleInterruption(): void {
        const delayMs = RECONNECTION_DELAY_MS * 2 ** interruptionCount;
        interruptionCount += 1;
        if (!socket.active)
          reconnectionTimer.schedule(Math.min(delayMs, MAX_RECONNECTION_DELAY_MS));
      }

      socket.on('route_changed', onRouteChanged);
      socket.on('connect', () => {
        if (interruptionCount > 0) onRouteChanged();
        interruptionCount = 0;
      });
      socket.on('disconnect', handleInterruption);
      socket.on('connect_error', (error) => {
        // The route request renews an expired access token for the next attempt.
        if (error.message === 'UNAUTHENTICATED') onRouteChanged();
        handleInterruption();
      });

      return () => {
        socket.disconnect();
        reconnectionTimer.cancel();
      };
    },
  };
}
