import type { Slip } from '@/api/types';
import type { SlipLoad } from '@/domain/types';

import { DRIVER, PRODUCER_CODE, TRUCK_PLATE } from '../fakes/builders';
import { createFakePhone, type PhoneOptions } from '../fakes/phone';

import { createAppProcess, advanceTime } from './appProcess';

interface SigningOptions {
  code?: string;
  signerName?: string;
  plates?: string[];
  corrections?: Record<string, Partial<SlipLoad>>;
}

/** Runs the app with no screen on a fake phone and server, under jest's fake timers. */
export async function startApp(options: PhoneOptions = {}) {
  jest.useFakeTimers();
  const phone = await createFakePhone(options);
  let appProcess = createAppProcess(phone.services);
  let stopRuntime = appProcess.runtime.start();
  await advanceTime();

  const app = {
    api: phone.api,
    live: phone.live,
    device: phone.device,
    services: phone.services,
    get process() {
      return appProcess;
    },
    get runtime() {
      return appProcess.runtime;
    },
    get actions() {
      return appProcess.runtime.actions;
    },
    getSession: () => appProcess.runtime.session.store.getState(),
    getWorkspace: () => appProcess.runtime.session.requireWorkspace(),
    getView: () => app.getWorkspace().view.store.getState(),
    getSlip: (slip: Slip) => app.getView().slipsById.get(slip.id),
    getQueue: () => appProcess.runtime.session.requireAccount().queue.store.getState(),
    getBatches: () => app.getQueue().summaries,
    getStatuses: () => app.getBatches().map(({ status }) => status),
    getProblems: () => appProcess.runtime.storageProblems.store.getState().problems,
    getStoredCodes: () =>
      [...phone.device.secureStorage.entries]
        .filter(([key]) => key.startsWith('producer-code.'))
        .map(([, code]) => code),

    fillDraft(slips: Slip[], signing: SigningOptions = {}) {
      const { code = PRODUCER_CODE, signerName = 'Alex Roux', corrections = {} } = signing;
      const slipIds = slips.map(({ id }) => id);
      const draft = app.actions.startDraft(slips[0]!.pointId, slipIds);
      app.actions.setProducerSignature({ signerName, code, isSignedByEcoOrganisme: false });
      Object.entries(corrections).forEach(([id, load]) => app.actions.correctSlip(id, load));
      return draft;
    },
    submitDraft: (plates = [TRUCK_PLATE]) =>
      app.actions.submitDraft({ driverName: DRIVER.name, plates }),
    async sign(slips: Slip[], signing: SigningOptions = {}) {
      app.fillDraft(slips, signing);
      const batchId = await app.submitDraft(signing.plates);
      await advanceTime();
      return batchId;
    },
    async refresh() {
      await app.actions.refreshRoute();
      await advanceTime();
    },
    async setOnline(isOnline: boolean) {
      phone.api.isOffline = !isOnline;
      phone.device.connectivity.emit(isOnline);
      await advanceTime();
    },
    kill() {
      appProcess.kill();
      stopRuntime();
    },
    async restart() {
      app.kill();
      appProcess = createAppProcess(phone.services);
      stopRuntime = appProcess.runtime.start();
      await advanceTime();
    },
  };
  return app;
}

export type StartedApp = Awaited<ReturnType<typeof startApp>>;
