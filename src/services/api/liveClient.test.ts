import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createLiveClient } from './liveClient';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const CREDENTIALS = { accessToken: 'token', env: 'prod', company: '81234567800012' };

function subscribe() {
  jest.useFakeTimers();
  const socket = Object.assign(new EventEmitter(), {
    active: true,
    connect: jest.fn(),
    disconnect: () => closeSocket('disconnect', 'io client disconnect'),
  });
  function closeSocket(event, reason) {
    socket.active = false;
    socket.emit(event, reason);
  }
  io.mockReset().mockReturnValue(socket);
  const onRouteChanged = jest.fn();
  const unsubscribe = createLiveClient('https://api.example/paraphe').subscribe({
    getCredentials: async () => CREDENTIALS,
    onRouteChanged,
  });
  socket.emit('connect');
  return { socket, closeSocket, onRouteChanged, unsubscribe };
}

describe('the live client', () => {
  it("connects by WebSocket, under the API's path, with the current credentials", async () => {
    subscribe();
    const [origin, options] = io.mock.calls[0];
    expect(origin + options.path).toBe('https://api.example/paraphe/socket.io');
    expect(options.transports).toEqual(['websocket']);
    expect(await new Promise(options.auth)).toEqual(CREDENTIALS);
  });

  it('reports a change, and not the first connection', () => {
    const { socket, onRouteChanged } = subscribe();
    socket.emit('route_changed');
    expect(onRouteChanged).toHaveBeenCalledTimes(1);
  });

  it('reconnects when the server ends the connection, and catches up', () => {
    const { socket, closeSocket, onRouteChanged } = subscribe();
    closeSocket('disconnect', 'io server disconnect');
    jest.advanceTimersByTime(2_000);
    expect(socket.connect).toHaveBeenCalledTimes(1);
    socket.emit('connect');
    expect(onRouteChanged).toHaveBeenCalledTimes(1);
  });

  it('retries soon after a refused token, then less and less often', () => {
    const { socket, closeSocket, onRouteChanged } = subscribe();
    for (const [index, delayMs] of [2_000, 4_000, 8_000].entries()) {
      closeSocket('connect_error', new Error('UNAUTHENTICATED'));
      jest.advanceTimersByTime(delayMs - 1);
      expect(socket.connect).toHaveBeenCalledTimes(index);
      jest.advanceTimersByTime(1);
    }
    expect(onRouteChanged).toHaveBeenCalledTimes(3);
  });

  it('stays closed once unsubscribed', () => {
    const { socket, unsubscribe } = subscribe();
    unsubscribe();
    jest.runAllTimers();
    expect(socket.connect).not.toHaveBeenCalled();
  });
});
