import type { Slip } from '@/api/types';
import { createRuntime } from '@/services/runtime';

import { DRIVER, PRODUCER_CODE, TRUCK_PLATE } from './builders';
import type { FakePhone } from './phone';

/** Leaves a signed, unsent pickup in the phone's storage. Call it before the app starts. */
export async function seedPickup({ services }: FakePhone, slips: Slip[], code = PRODUCER_CODE) {
  const api = Object.assign(Object.create(services.api), {
    sendBatch: () => new Promise(() => {}),
  });
  const { actions, load } = createRuntime({ ...services, api });
  await load();
  actions.startDraft(
    slips[0]!.pointId,
    slips.map(({ id }) => id),
  );
  actions.setProducerSignature({ signerName: 'Alex Roux', code, isSignedByEcoOrganisme: false });
  await actions.submitDraft({ driverName: DRIVER.name, plates: [TRUCK_PLATE] });
}
