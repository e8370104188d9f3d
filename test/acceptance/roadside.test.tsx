import { act, screen } from 'expo-router/testing-library';
import QRCode from 'react-native-qrcode-svg';

import { lightPalette } from '@/theme';

import { buildCompany, buildOnBoardSlip, buildSlip, TRUCK_PLATE } from '../fakes/builders';
import {
  chooseOption,
  disconnect,
  pressAndSettle,
  renderUnsentPickup,
} from '../support/cargoSteps';
import { renderApp } from '../support/renderApp';

const slip = buildOnBoardSlip({ adrMention: 'UN 1263 DÉCHET PEINTURES, 3, II, (D/E)' });
const REGISTERED = 'Pickup recorded on Trackdéchets';
const UNSENT = 'Signed on this phone, not yet on Trackdéchets';
const REFUSED = 'Signature refused, not on Trackdéchets';
const PDF_OUTDATED = 'This PDF predates the signature';
const ROADSIDE = { slips: [slip], initialUrl: `/roadside/${slip.id}` };

function getQrValue() {
  return screen.UNSAFE_getByType(QRCode).props.value;
}

describe('Roadside', () => {
  it('shows the QR code and opens the PDF after a cold start in airplane mode', async () => {
    const app = await renderApp({ slips: [slip], initialUrl: '/on-board', prepare: disconnect });

    await pressAndSettle(new RegExp(slip.readableId));
    await pressAndSettle('Roadside check');
    await pressAndSettle('Open PDF');

    const [path] = app.device.documents.openedPaths;
    expect(getQrValue()).toBe(slip.readableId);
    expect(await app.device.files.readText(path!)).toMatch(/^%PDF/);
  });

  it('shares the PDF', async () => {
    const app = await renderApp(ROADSIDE);

    await pressAndSettle('Share the PDF');

    expect(app.device.documents.sharedPaths).toEqual([expect.stringContaining(slip.readableId)]);
  });

  it('keeps the QR code when the PDF is missing', async () => {
    const app = await renderApp({
      initialUrl: ROADSIDE.initialUrl,
      prepare({ api }) {
        api.setSlips([slip]);
        api.failNext('getSlipPdf', 'PLATFORM_UNAVAILABLE', 10);
      },
    });

    await app.setOnline(false);

    expect(screen.getByText('PDF not yet downloaded – connect once')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open PDF' })).toBeDisabled();
    expect(getQrValue()).toBe(slip.readableId);
  });

  it('stays light in the dark theme', async () => {
    await renderApp({ ...ROADSIDE, theme: 'dark' });

    expect(screen.getByText(slip.readableId)).toHaveStyle({ color: lightPalette.foreground });
  });

  it('holds full brightness until the driver leaves', async () => {
    const app = await renderApp({ slips: [slip], initialUrl: `/slip/${slip.id}` });

    await pressAndSettle('Roadside check');
    expect(app.device.display.activationCount).toBe(1);

    await pressAndSettle('Back');
    expect(app.device.display.activationCount).toBe(0);
  });

  it('steps to the next slip on the truck', async () => {
    const nextSlip = buildOnBoardSlip();
    await renderApp({ ...ROADSIDE, slips: [slip, nextSlip] });

    await pressAndSettle('Next slip');

    expect(getQrValue()).toBe(nextSlip.readableId);
  });

  it('presents a signature as registered only once it is sent', async () => {
    const signedSlip = buildSlip();
    const app = await renderUnsentPickup([signedSlip], {
      initialUrl: `/roadside/${signedSlip.id}`,
    });
    expect(screen.getByText(UNSENT)).toBeOnTheScreen();
    expect(screen.getByText(PDF_OUTDATED)).toBeOnTheScreen();
    expect(screen.queryByText(REGISTERED)).toBeNull();

    await app.setOnline(true);

    expect(await screen.findByText(REGISTERED)).toBeOnTheScreen();
    expect(screen.queryByText(PDF_OUTDATED)).toBeNull();
  });

  it('does not present a slip to collect as picked up', async () => {
    const openSlip = buildSlip();
    await renderApp({ slips: [openSlip], initialUrl: `/roadside/${openSlip.id}` });

    expect(screen.getByText('Pickup not signed yet')).toBeOnTheScreen();
    expect(screen.queryByText('Inspection link')).toBeNull();
  });
});

describe('inspection link', () => {
  it('is requested only when chosen, and is labeled', async () => {
    const app = await renderApp(ROADSIDE);
    expect(app.api.getCallCount('createInspectionLink')).toBe(0);

    await chooseOption('Inspection link');

    expect(await screen.findByText(/^30-minute link to the official PDF/)).toBeOnTheScreen();
    expect(getQrValue()).toBe(`https://platform.example/road-control/${slip.id}`);
  });

  it('gives way to the slip number when the network drops', async () => {
    const app = await renderApp(ROADSIDE);
    await chooseOption('Inspection link');

    await app.setOnline(false);

    expect(getQrValue()).toBe(slip.readableId);
  });
});

describe('load sheet', () => {
  it('shows the vehicle, the carrier and each slip offline', async () => {
    await renderApp({
      slips: [slip],
      plates: [TRUCK_PLATE],
      initialUrl: '/load-sheet',
      prepare: disconnect,
    });

    for (const text of [
      TRUCK_PLATE,
      'Transports Valmont',
      '2024-T-0412 (77)',
      '31 Dec 2030',
      slip.adrMention!,
      '4 drums (200 L)',
      /^Garage des Tilleuls/,
      /^Centre de traitement de la Brie/,
      /^Alex Roux · /,
      /^Camille Martin · /,
      REGISTERED,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('leaves out other vehicles, even when On board shows the whole company', async () => {
    const otherVehicleSlip = buildOnBoardSlip({ plates: ['ZZ-999-ZZ'] });
    await renderApp({
      slips: [slip, otherVehicleSlip],
      plates: [TRUCK_PLATE],
      initialUrl: '/on-board',
    });
    await chooseOption('Whole company');

    await pressAndSettle('Show the load sheet');

    expect(screen.getByText('Slip 1 of 1')).toBeOnTheScreen();
    expect(screen.queryByText(otherVehicleSlip.readableId)).toBeNull();
  });

  it('lists a load whose signature was refused', async () => {
    const app = await renderUnsentPickup([buildSlip()], { code: '9999', initialUrl: '/on-board' });
    await app.setOnline(true);

    await pressAndSettle('Show the load sheet');

    expect(screen.getByText(REFUSED)).toBeOnTheScreen();
  });

  it('lists a load between two legs of the same carrier', async () => {
    const openSlip = buildSlip({ codeHolder: null, legIndex: 1 });
    const origin = {
      ...openSlip.origin,
      kind: 'PREVIOUS_CARRIER' as const,
      orgId: buildCompany().orgId,
    };
    await renderApp({ slips: [{ ...openSlip, origin }], initialUrl: '/load-sheet' });

    expect(screen.getByText('Previous leg recorded, next leg not signed yet')).toBeOnTheScreen();
  });

  it('keeps the load after the first leg, when another truck is planned for the second', async () => {
    const firstLeg = buildSlip();
    const app = await renderUnsentPickup([firstLeg], {
      plates: [TRUCK_PLATE],
      initialUrl: '/load-sheet',
    });
    await app.setOnline(true);
    const origin = { ...firstLeg.origin, kind: 'PREVIOUS_CARRIER', orgId: buildCompany().orgId };
    app.api.setSlips([
      { ...firstLeg, origin, codeHolder: null, legIndex: 1, plates: ['ZZ-999-ZZ'] },
    ]);
    await act(() => app.runtime.actions.refreshRoute());

    await pressAndSettle(new RegExp(firstLeg.readableId));

    expect(getQrValue()).toBe(firstLeg.readableId);
    expect(screen.getByText('Previous leg recorded, next leg not signed yet')).toBeOnTheScreen();
  });

  it('says that an exempt carrier needs no receipt', async () => {
    await renderApp({
      companies: [buildCompany({ receipt: null })],
      slips: [buildOnBoardSlip({ isReceiptExempt: true })],
      initialUrl: '/load-sheet',
    });

    expect(screen.getByText('Exempt')).toBeOnTheScreen();
  });
});

describe('slip detail', () => {
  it('shows the fields and the history of a slip', async () => {
    await renderApp({ slips: [slip], initialUrl: `/slip/${slip.id}` });

    for (const text of [
      'UN 1263',
      '1,000 kg',
      'CAP-2026-118',
      'In transit',
      'Sent',
      /^Camille Martin · /,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('marks both unsent signatures as local, and claims no status on the platform', async () => {
    const signedSlip = buildSlip();
    await renderUnsentPickup([signedSlip], { initialUrl: `/slip/${signedSlip.id}` });

    expect(screen.getAllByText('Recorded on this phone only')).toHaveLength(2);
    expect(screen.queryByText('In transit')).toBeNull();
  });

  it('says what blocks the pickup', async () => {
    const blockedSlip = buildSlip({ blockers: ['RECEIPT_MISSING'] });
    await renderApp({ slips: [blockedSlip], initialUrl: `/slip/${blockedSlip.id}` });

    expect(screen.getByText('Transport receipt missing')).toBeOnTheScreen();
  });

  it('says so when the slip has left the route', async () => {
    await renderApp({ initialUrl: '/slip/unknown' });

    expect(screen.getByText('This slip is no longer on your route')).toBeOnTheScreen();
  });
});
