import { buildSlip, DEPOT_POSITION } from '../../test/fakes/builders';
import { advanceTime } from '../../test/support/appProcess';
import { startApp } from '../../test/support/startApp';

async function signWithPosition(position, beforeSubmit = async () => {}) {
  const slip = buildSlip();
  const app = await startApp({ slips: [slip] });
  app.device.location.position = position;
  await app.runtime.location.request();
  app.fillDraft([slip]);
  await advanceTime();
  await beforeSubmit();
  await app.submitDraft();
  await advanceTime();
  return app.api.receivedBatches;
}

describe('the position of a pickup', () => {
  const accuratePosition = { ...DEPOT_POSITION, accuracyMeters: 100 };

  it('is sent when it is fresh and accurate', async () => {
    expect(await signWithPosition(accuratePosition)).toMatchObject([
      { position: accuratePosition },
    ]);
  });

  it('is left out when it is inaccurate', async () => {
    const batches = await signWithPosition({ ...DEPOT_POSITION, accuracyMeters: 101 });
    expect(batches).toMatchObject([{ position: null }]);
  });

  it('is left out when it is old', async () => {
    const batches = await signWithPosition(accuratePosition, () => advanceTime(10 * 60_000));
    expect(batches).toMatchObject([{ position: null }]);
  });

  it('is not waited for when the request never returns', async () => {
    expect(await signWithPosition(null)).toMatchObject([{ position: null }]);
  });
});

describe('measurePosition', () => {
  it.each([
    ['denied', { isGranted: false }],
    ['noSignal', { position: null }],
    ['inaccurate', { position: { ...DEPOT_POSITION, accuracyMeters: 800 } }],
  ])('reports %s', async (problem, locationState) => {
    const app = await startApp();
    Object.assign(app.device.location, locationState);
    const measurement = app.actions.measurePosition();
    await advanceTime(20_000);
    expect(await measurement).toEqual({ problem });
  });
});
