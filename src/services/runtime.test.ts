import * as fc from 'fast-check';

import { buildPoint, buildSlip, PRODUCER_CODE } from '../../test/fakes/builders';
import { advanceTime } from '../../test/support/appProcess';
import { startApp } from '../../test/support/startApp';

const PROPERTY_OPTIONS = { seed: 20_260_105, numRuns: 20 };

const eventArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('sign'),
      slipCount: fc.integer({ min: 1, max: 3 }),
      code: fc.constantFrom(PRODUCER_CODE, PRODUCER_CODE, '9999'),
      kilograms: fc.integer({ min: 1, max: 40_000 }),
    }),
  },
  fc.record({
    type: fc.constant('fault'),
    method: fc.constantFrom('sendBatch', 'sendBatch', 'refreshSession', 'getRoute'),
    fault: fc.constantFrom('lostReply', 'timeout', 'INTERNAL_ERROR', 'RATE_LIMITED'),
    count: fc.integer({ min: 1, max: 6 }),
  }),
  fc.record({ type: fc.constant('crashSoon'), operationCount: fc.nat(40) }),
  fc.record({ type: fc.constant('network'), isOnline: fc.boolean() }),
  fc.record({ type: fc.constant('wait'), elapsedMs: fc.constantFrom(5_000, 40_000, 300_000) }),
  fc.record({ type: fc.constantFrom('restart', 'refresh', 'expireTokens', 'resubmitCodes') }),
);

function resubmitCodes(app) {
  for (const { id } of app.getBatches().filter(({ status }) => status === 'codeRefused')) {
    void app.actions.resubmitCode(id, { code: PRODUCER_CODE, isSignedByEcoOrganisme: false });
  }
}

/** Records in `accepted` the slips of a pickup that the app reported as saved. */
function signNextSlips(app, { slipCount, code, kilograms }, accepted) {
  const unsignedSlips = app.getView().stops.flatMap(({ slips }) => slips);
  const slips = unsignedSlips.filter(({ batchId }) => batchId === null).slice(0, slipCount);
  if (slips.length === 0) return;
  const quantityGrams = kilograms * 1000;
  const corrections = Object.fromEntries(slips.map(({ id }) => [id, { quantityGrams }]));
  const takenOverAt = new Date().toISOString();
  app.fillDraft(slips, { code, corrections });
  void app.submitDraft().then(() => {
    slips.forEach(({ id }) => accepted.set(id, { quantityGrams, takenOverAt }));
  });
}

async function playEvent(app, event, accepted) {
  const handlers = {
    sign: () => signNextSlips(app, event, accepted),
    fault: () => app.api.failNext(event.method, event.fault, event.count),
    crashSoon: () => app.process.killAfter(event.operationCount),
    network: () => app.setOnline(event.isOnline),
    wait: () => advanceTime(event.elapsedMs),
    restart: () => app.restart(),
    refresh: () => void app.actions.refreshRoute(),
    expireTokens: () => app.api.expireAccessTokens(),
    resubmitCodes: () => resubmitCodes(app),
  };
  await handlers[event.type]();
  await advanceTime();
  if (app.process.isKilled()) await app.restart();
}

/** Plays `events`, calling `check` after each, then lets the app recover with no fault. */
async function playDay(events, check = () => {}) {
  const point = buildPoint();
  const app = await startApp({ slips: Array.from({ length: 12 }, () => buildSlip({ point })) });
  const accepted = new Map();
  for (const event of events) {
    await playEvent(app, event, accepted);
    check(app, accepted);
  }
  app.api.clearFaults();
  await app.restart();
  await app.setOnline(true);
  resubmitCodes(app);
  await advanceTime();
  app.kill();
  return { app, accepted };
}

function assertProperty(predicate) {
  const eventsArbitrary = fc.array(eventArbitrary, { minLength: 5, maxLength: 25, size: 'max' });
  return fc.assert(fc.asyncProperty(eventsArbitrary, predicate), PROPERTY_OPTIONS);
}

describe('under any interleaving of pickups, faults, crashes and refreshes', () => {
  it('registers every accepted signature once, with its own quantity and time', () =>
    assertProperty(async (events) => {
      const { app, accepted } = await playDay(events);
      const { signedSlipIds } = app.api.registers.prod;
      accepted.forEach((values, slipId) => expect(app.api.getSlip(slipId)).toMatchObject(values));
      expect(new Set(signedSlipIds).size).toBe(signedSlipIds.length);
      // A second batch for a signed slip would end as a conflict.
      expect(app.getStatuses().filter((status) => status !== 'sent')).toEqual([]);
    }));

  it('holds a code only for a batch that has no final answer', () =>
    assertProperty(async (events) => {
      const { app } = await playDay(events, ({ getStatuses, getStoredCodes }) => {
        const openStatuses = getStatuses().filter((status) => !/sent|codeRefused/.test(status));
        expect(getStoredCodes()).toHaveLength(openStatuses.length);
      });
      expect(app.getStoredCodes()).toEqual([]);
    }));

  it('never undoes a pickup, nor shows an unregistered one as synced', () =>
    assertProperty(async (events) => {
      await playDay(events, (app, accepted) => {
        for (const id of accepted.keys()) {
          const { placement, syncState, failure } = app.getSlip({ id });
          expect(placement === 'onBoard' || failure === 'PRODUCER_CODE_REFUSED').toBe(true);
          expect(syncState !== 'synced' || app.api.getSlip(id).status === 'SENT').toBe(true);
        }
      });
    }));
});
