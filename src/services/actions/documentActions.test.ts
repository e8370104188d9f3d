import { buildOnBoardSlip } from '../../../test/fakes/builders';
import { startApp } from '../../../test/support/startApp';

describe('document actions', () => {
  it("shares a PDF offline under the slip's readable id", async () => {
    const slip = buildOnBoardSlip();
    const app = await startApp({ slips: [slip] });
    await app.setOnline(false);
    await app.actions.shareSlipPdf(slip.id);
    expect(app.device.documents.sharedPaths[0].split('/').at(-1)).toBe(`${slip.readableId}.pdf`);
  });

  it("shares an export with the server's bytes", async () => {
    const app = await startApp();
    await app.actions.exportSites();
    const [path] = app.device.documents.sharedPaths;
    expect(await app.device.files.readText(path)).toBe('SIRET;Adresse\r\n');
  });

  it('refuses a site file over 5 MB without uploading it', async () => {
    const app = await startApp();
    app.device.documents.fileToPick = { name: 'sites.csv', sizeBytes: 6_000_000, content: null };
    await expect(app.actions.previewSiteImport()).rejects.toMatchObject({
      code: 'REQUEST_TOO_LARGE',
    });
    expect(app.api.getCallCount('previewSiteImport')).toBe(0);
  });
});
