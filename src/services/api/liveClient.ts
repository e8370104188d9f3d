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
      let hasMissedEvents = false;

      // Socket.IO reconnects after a network failure, but not when the server ends the connection.
      function handleInterruption(reconnectionDelayMs: number): void {
        hasMissedEvents = true;
        if (!socket.active) reconnectionTimer.schedule(reconnectionDelayMs);
      }

      socket.on('route_changed', onRouteChanged);
      socket.on('connect', () => {
        if (hasMissedEvents) onRouteChanged();
      });
      socket.on('disconnect', () => handleInterruption(RECONNECTION_DELAY_MS));
      socket.on('connect_error', (error) => {
        // The route request renews an expired access token for the next attempt.
        if (error.message === 'UNAUTHENTICATED') onRouteChanged();
        handleInterruption(MAX_RECONNECTION_DELAY_MS);
      });

      return () => {
        socket.disconnect();
        reconnectionTimer.cancel();
      };
    },
  };
}
