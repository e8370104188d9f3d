import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

import { buildPoint, buildSlip, buildSlips, PRODUCER_CODE, TRUCK_PLATE } from '../fakes/builders';
import { pressButton } from '../support/interactions';
import {
  enterQuantity,
  getSlipCheckbox,
  pressKeys,
  renderReview,
  renderStop,
  returnToRoute,
  signAsProducer,
  signCorrectedPickup,
  SIGNER_NAME,
  signPickup,
  startSigningAll,
} from '../support/pickupSteps';
import { advanceAppTime } from '../support/renderApp';
import { expectTargetSizes } from '../support/targetSizes';

const WRONG_CODE = '9999';

async function openOnBoard() {
  fireEvent.press(screen.getByText('On board'));
  await advanceAppTime();
}

describe('online', () => {
  it('signs 6 slips at once, with one corrected quantity', async () => {
    const slips = buildSlips(6);
    const app = await renderReview(slips);

    await enterQuantity('1.25', 1);
    await signCorrectedPickup();
    await returnToRoute();
    await openOnBoard();

    for (const slip of slips) {
      expect(screen.getByText(slip.readableId)).toBeOnTheScreen();
      expect(app.api.getSlip(slip.id)).toMatchObject({
        status: 'SENT',
        emittedBy: SIGNER_NAME,
        plates: [TRUCK_PLATE],
      });
    }
    expect(screen.getByText('1.25 t')).toBeOnTheScreen();
    expect(app.api.getSlip(slips[1]!.id)?.quantityGrams).toBe(1_250_000);
  });

  it('confirms that the pickup is sent, with its own haptic', async () => {
    const app = await renderReview([buildSlip()]);

    await signPickup();

    expect(screen.getByRole('heading', { name: 'Pickup sent' })).toBeOnTheScreen();
    expect(app.device.haptics.playedPatterns.at(-1)).toBe('sent');
  });

  it('shows the stop as done', async () => {
    await renderReview([buildSlip()]);

    await signPickup();
    await returnToRoute();

    expect(screen.getByText('Done today')).toBeOnTheScreen();
  });

  it('leaves no signing screen in the history', async () => {
    await renderReview([buildSlip()]);

    await signPickup();
    await returnToRoute();

    expect(router.canGoBack()).toBe(false);
  });

  it('returns to the stop for the slips that remain', async () => {
    const slips = buildSlips(2);
    await renderStop(slips);
    fireEvent.press(getSlipCheckbox(slips[0]!));
    await pressButton('Sign selected (1)');
    await signAsProducer();
    await signPickup();

    await pressButton('Sign other slips here');

    expect(getSlipCheckbox(slips[1]!)).not.toBeChecked();
    expect(screen.getByText('Collected today')).toBeOnTheScreen();
  });

  it('does not say "sent" while the server has not answered', async () => {
    const app = await renderReview([buildSlip()]);
    app.api.failNext('sendBatch', 'stall');

    await signPickup();

    expect(screen.getByRole('heading', { name: 'Sending the pickup…' })).toBeOnTheScreen();
  });

  it('signs while the location request never returns', async () => {
    await renderReview([buildSlip()], {
      prepare: ({ device }) => void (device.location.position = null),
    });

    await signPickup();

    expect(screen.getByText('Pickup sent')).toBeOnTheScreen();
  });

  it('names the slip that changed elsewhere', async () => {
    const slips = buildSlips(3);
    const app = await renderReview(slips);
    app.api.updateSlip(slips[1]!.id, { contentHash: 'other' });

    await signPickup();

    expect(screen.getByRole('alert')).toHaveTextContent(/Slip changed elsewhere/);
    expect(screen.getByText(new RegExp(slips[1]!.readableId))).toBeOnTheScreen();
    expect(screen.queryByText(new RegExp(slips[0]!.readableId))).toBeNull();
  });
});

describe('kinds of slips', () => {
  const signedByProducer = { codeHolder: null, isLoadEditable: false, emittedBy: 'Alex Roux' };

  it('signs a mixed selection, with only the unsigned slip editable', async () => {
    const slips = [buildSlip({ ...signedByProducer, status: 'SIGNED_BY_PRODUCER' }), buildSlip()];
    const app = await renderReview(slips);

    expect(screen.getAllByRole('button', { name: /^Quantity of/ })).toHaveLength(1);
    await signPickup();

    expect(slips.map(({ id }) => app.api.getSlip(id)?.emittedBy)).toEqual([
      'Alex Roux',
      SIGNER_NAME,
    ]);
  });

  it('takes a slip over at a temporary storage site with no code', async () => {
    const point = buildPoint({ name: 'Stockage du Val', origin: { kind: 'TEMPORARY_STORAGE' } });
    const slip = buildSlip({ point, ...signedByProducer, status: 'SIGNED_BY_TEMP_STORER' });
    const app = await renderStop([slip]);

    expect(screen.getByRole('heading', { name: 'Stockage du Val' })).toBeOnTheScreen();
    await startSigningAll();
    await signPickup();

    expect(app.api.receivedBatches).toMatchObject([{ producerCode: null }]);
    expect(screen.getByText('Pickup sent')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function signOffline() {
    const app = await renderStop(buildSlips(2));
    await app.setOnline(false);
    await startSigningAll();
    await signAsProducer(PRODUCER_CODE.repeat(2));
    await signPickup();
    return app;
  }

  it('confirms that the pickup is saved, with its own haptic', async () => {
    const app = await signOffline();

    expect(screen.getByRole('heading', { name: 'Saved on this phone' })).toBeOnTheScreen();
    expect(app.device.haptics.playedPatterns.at(-1)).toBe('saved');
  });

  it('shows the slips as pending, then sends them when the network returns', async () => {
    const app = await signOffline();
    await returnToRoute();
    await openOnBoard();
    expect(screen.getAllByText('Pending')).toHaveLength(2);
    expect(screen.getByText(/1 pending/)).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.queryByText(/pending/i)).toBeNull();
    expect(app.api.receivedBatches).toMatchObject([{ producerCode: PRODUCER_CODE }]);
  });
});

describe('with a wrong code', () => {
  async function signWithWrongCode() {
    const slips = buildSlips(2);
    const app = await renderStop(slips);
    await startSigningAll();
    await signAsProducer(WRONG_CODE);
    await enterQuantity('1.2');
    await signCorrectedPickup();
    return { app, slips };
  }

  it('says that the code was refused', async () => {
    const { app } = await signWithWrongCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/Producer code refused/);
    expect(app.device.haptics.playedPatterns.at(-1)).toBe('error');
  });

  it('announces the refusal on iOS, which has no live region', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await signWithWrongCode();

    expect(announce.mock.calls.flat().includes('Producer code refused')).toBe(
      Platform.OS === 'ios',
    );
  });

  it('puts the slips back in To collect', async () => {
    await signWithWrongCode();

    await returnToRoute();

    expect(screen.getByText('Next stop')).toBeOnTheScreen();
    expect(screen.getByText('2 slips · 2 t')).toBeOnTheScreen();
  });

  it('takes the code again with nothing else to retype', async () => {
    const { app, slips } = await signWithWrongCode();

    await pressButton('Enter the code again');
    await advanceAppTime();
    pressKeys(PRODUCER_CODE);
    await pressButton('Confirm');

    expect(await screen.findByText('Pickup sent')).toBeOnTheScreen();
    expect(app.api.getSlip(slips[0]!.id)).toMatchObject({
      quantityGrams: 1_200_000,
      emittedBy: SIGNER_NAME,
      takenOverAt: app.api.receivedBatches[0]!.signedAt,
    });
  });

  it('has targets large enough for gloves on the refusal and on the code screen', async () => {
    await signWithWrongCode();
    expectTargetSizes();

    await pressButton('Enter the code again');
    await advanceAppTime();

    expectTargetSizes();
  });
});
