import { predatesSignature } from '@/domain/pdfs';
import { AppError } from '@/services/errors';

import { buildOnBoardSlip, buildPoint, buildSlip, buildSlips } from '../../../test/fakes/builders';
import { advanceTime } from '../../../test/support/appProcess';
import { startApp } from '../../../test/support/startApp';

function listPdfPaths(app) {
  return [...app.device.files.entries.keys()].filter((path) => path.endsWith('.pdf'));
}

async function refreshWithNewSlips(slips, prepare = () => {}) {
  const app = await startApp();
  app.api.setSlips(slips);
  await prepare(app);
  await app.refresh();
  return app;
}

describe('PDF synchronization', () => {
  it('downloads the load on board first, then the nearest points', async () => {
    const points = [15, 2].map((distanceKm) => buildPoint({ name: `P${distanceKm}`, distanceKm }));
    const [far, near] = points.map((point) => buildSlip({ point }));
    const onBoard = buildOnBoardSlip();
    const app = await refreshWithNewSlips([far, near, onBoard], async ({ api, runtime }) => {
      api.points = points;
      await runtime.location.request();
    });
    expect(app.api.downloadedSlipIds).toEqual([onBoard.id, near.id, far.id]);
  });

  it('shows the route before any PDF, and downloads four at a time', async () => {
    const app = await refreshWithNewSlips(buildSlips(10), ({ api }) =>
      api.failNext('getSlipPdf', 'stall', 10),
    );
    expect(app.getView().slipsById.size).toBe(10);
    expect(app.api.getCallCount('getSlipPdf')).toBe(4);
  });

  it('downloads again only the slip that changed', async () => {
    const slips = buildSlips(3);
    const app = await startApp({ slips });
    app.api.downloadedSlipIds = [];
    app.api.updateSlip(slips[1].id, { customId: 'edited' });
    await app.restart();
    expect(app.api.downloadedSlipIds).toEqual([slips[1].id]);
  });

  it('deletes the PDF of a slip that left the route', async () => {
    const slips = buildSlips(2);
    const app = await startApp({ slips });
    app.api.removeSlip(slips[0].id);
    await app.refresh();
    expect(listPdfPaths(app)).toEqual([app.getWorkspace().pdfs.getPath(slips[1].id)]);
  });

  it('downloads again a file that disappeared', async () => {
    const app = await startApp({ slips: buildSlips(1) });
    app.device.files.entries.delete(listPdfPaths(app)[0]);
    await app.refresh();
    expect(listPdfPaths(app)).toHaveLength(1);
  });

  it('continues after one failure, and retries it at the next refresh', async () => {
    const app = await refreshWithNewSlips(buildSlips(6), ({ api }) =>
      api.failNext('getSlipPdf', 'INTERNAL_ERROR'),
    );
    const { pdfs, route } = app.getWorkspace();
    expect(listPdfPaths(app)).toHaveLength(5);
    expect(pdfs.activity.getState()).toEqual({ isDownloading: false, failedCount: 1 });
    expect(route.store.getState().error).toBeNull();
    await app.refresh();
    expect(listPdfPaths(app)).toHaveLength(6);
  });

  it('pauses for Retry-After, even through a refresh', async () => {
    const error = new AppError('PLATFORM_RATE_LIMITED', 'Later', {
      status: 503,
      retryAfterMs: 9000,
    });
    const app = await refreshWithNewSlips(buildSlips(6), ({ api }) =>
      api.failNext('getSlipPdf', error),
    );
    await advanceTime(8_999);
    await app.refresh();
    expect(app.api.getCallCount('getSlipPdf')).toBe(4);
    await advanceTime(1);
    expect(listPdfPaths(app)).toHaveLength(6);
  });

  it('knows that a PDF predates the signature until it is downloaded again', async () => {
    const slip = buildSlip();
    const app = await startApp({ slips: [slip] });
    const isOutdated = () =>
      predatesSignature(
        app.getWorkspace().pdfs.index.getState().records[slip.id],
        app.getSlip(slip),
      );
    await app.setOnline(false);
    await app.sign([slip]);
    expect(isOutdated()).toBe(true);
    await app.setOnline(true);
    expect(isOutdated()).toBe(false);
  });

  it('opens a stored PDF by a relative path, which an app update cannot break', async () => {
    const slip = buildOnBoardSlip();
    const app = await startApp({ slips: [slip] });
    await app.setOnline(false);
    await app.restart();
    await app.actions.openSlipPdf(slip.id);
    expect(app.device.documents.openedPaths).toEqual([
      `prod/user-camille/81234567800012/pdfs/${slip.readableId}.pdf`,
    ]);
  });
});
