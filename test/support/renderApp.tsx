import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { RuntimeProvider } from '@/contexts/RuntimeContext';

import { createFakePhone, type PhoneOptions } from '../fakes/phone';

import { createAppProcess, advanceTime } from './appProcess';

/** Lets the app finish its pending work and render the result, `elapsedMs` later. */
export async function advanceAppTime(elapsedMs = 0) {
  await act(() => advanceTime(elapsedMs));
}

/** Renders the real routes on a fake phone and server, under jest's fake timers. */
export async function renderApp(options: PhoneOptions & { initialUrl?: string } = {}) {
  jest.useFakeTimers();
  const phone = await createFakePhone(options);

  async function launch(initialUrl?: string) {
    const appProcess = createAppProcess(phone.services);
    function Wrapper({ children }: { children: ReactNode }) {
      return <RuntimeProvider runtime={appProcess.runtime}>{children}</RuntimeProvider>;
    }
    renderRouter('./app', { initialUrl, wrapper: Wrapper });
    await advanceAppTime();
    return appProcess;
  }

  let appProcess = await launch(options.initialUrl);
  return {
    api: phone.api,
    live: phone.live,
    device: phone.device,
    get runtime() {
      return appProcess.runtime;
    },
    async setOnline(isOnline: boolean) {
      phone.api.isOffline = !isOnline;
      act(() => phone.device.connectivity.emit(isOnline));
      await advanceAppTime();
    },
    /** Kills the app and starts it again on the same storage. */
    async restart(initialUrl?: string) {
      appProcess.kill();
      screen.unmount();
      appProcess = await launch(initialUrl);
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
