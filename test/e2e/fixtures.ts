import { test as base, expect } from '@playwright/test';

import { APP_URL, SERVER_URL, SIMULATOR_URL } from './addresses';

interface RegisterSlip {
  emitter: { company: { name: string } };
  wasteDetails: { quantity: number };
  takenOverAt: string;
}

interface Fixtures {
  demoDay: void;
  getRegisterSlips(producerName: string): Promise<RegisterSlip[]>;
}

/** Starts each test on the demo day, with the real server, MySQL and the simulator. */
export const test = base.extend<Fixtures>({
  demoDay: [
    async ({ request }, provide) => {
      for (const url of [`${APP_URL}/status`, `${SIMULATOR_URL}/control/health`]) {
        await expect(async () => expect(await request.get(url)).toBeOK()).toPass();
      }
      await expect(await request.post(`${SIMULATOR_URL}/control/reset`)).toBeOK();
      await expect(await request.post(`${SERVER_URL}/dev/reset`)).toBeOK();
      await provide();
    },
    { auto: true },
  ],

  getRegisterSlips: ({ request }, provide) =>
    provide(async (producerName) => {
      const reply = await request.get(`${SIMULATOR_URL}/control/prod/slips`);
      const slips: RegisterSlip[] = await reply.json();
      return slips.filter((slip) => slip.emitter.company.name === producerName);
    }),
});

export { expect };
