import { fireEvent, screen } from '@testing-library/react-native';

import type { Slip } from '@/api/types';

import type { FakePhone } from '../fakes/phone';
import { seedPickup } from '../fakes/seedPickup';

import { renderApp, advanceAppTime } from './renderApp';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

export function disconnect({ api, device }: FakePhone) {
  api.isOffline = true;
  device.connectivity.emit(false);
}

/** Starts offline, with one pickup of all `slips` in the queue. */
export function renderUnsentPickup(
  slips: Slip[],
  { code, ...options }: RenderOptions & { code?: string } = {},
) {
  return renderApp({
    slips,
    ...options,
    async prepare(phone) {
      await seedPickup(phone, slips, code);
      disconnect(phone);
    },
  });
}

export async function pressAndSettle(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }, { interval: 500 }));
  await advanceAppTime();
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceAppTime();
}

export async function chooseOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceAppTime();
}
