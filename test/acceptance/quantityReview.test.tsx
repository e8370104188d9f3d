import { fireEvent, screen } from 'expo-router/testing-library';

import { buildPoint, buildSlip, buildSlips, DRIVER } from '../fakes/builders';
import { pressButton } from '../support/interactions';
import {
  enterQuantity,
  openQuantityKeypad,
  pressKeys,
  renderReview,
  signCorrectedPickup,
  SIGNER_NAME,
  signPickup,
} from '../support/pickupSteps';
import { advanceAppTime } from '../support/renderApp';
import { expectTargetSizes } from '../support/targetSizes';

const LARGE_CHANGE_WARNING = 'Differs from the estimate by 50% or more';

describe('quantity', () => {
  it.each([
    ['0', /must be more than 0/],
    ['45', /must be 40 t or less/],
  ])('rejects %s t', async (keys, expectedMessage) => {
    await renderReview([buildSlip()]);

    await enterQuantity(keys);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    await pressButton('Close');
    expect(screen.getByRole('button', { name: /^Quantity of .*: 1\st$/ })).toBeOnTheScreen();
  });

  it('asks for confirmation of 1.5 t against a 1 t estimate', async () => {
    const app = await renderReview([buildSlip()]);
    await enterQuantity('1.5');

    await signPickup();

    expect(screen.getByText(LARGE_CHANGE_WARNING)).toBeOnTheScreen();
    expect(app.api.receivedBatches).toEqual([]);
  });

  it('shows a smaller change to the producer without the warning', async () => {
    await renderReview([buildSlip()]);
    await enterQuantity('1.499');

    await signPickup();

    expect(screen.getByText(new RegExp(`Show this to ${SIGNER_NAME}`))).toBeOnTheScreen();
    expect(screen.queryByText(LARGE_CHANGE_WARNING)).toBeNull();
  });

  it('shows the zero of 2.01 while it is typed', async () => {
    await renderReview([buildSlip()]);
    await openQuantityKeypad();

    pressKeys('2.0');
    expect(screen.getByTestId('quantity-entry')).toHaveTextContent('2.0 t');
    pressKeys('1');

    expect(screen.getByTestId('quantity-entry')).toHaveTextContent('2.01 t');
  });

  it('shows and registers 25 kg as 0.025 t', async () => {
    const slip = buildSlip();
    const app = await renderReview([slip]);
    await openQuantityKeypad();

    fireEvent.press(screen.getByRole('radio', { name: 'kg' }));
    pressKeys('25');
    expect(screen.getByText('= 0.025 t')).toBeOnTheScreen();
    await pressButton('Save');
    expect(screen.getByText('0.025 t')).toBeOnTheScreen();
    await signCorrectedPickup();

    expect(screen.getByText('0.025 t')).toBeOnTheScreen();
    expect(app.api.getSlip(slip.id)?.quantityGrams).toBe(25_000);
  });

  it('registers that the quantity is actual', async () => {
    const slip = buildSlip();
    const app = await renderReview([slip]);

    fireEvent.press(screen.getByRole('radio', { name: 'Actual' }));
    await signPickup();

    expect(app.api.getSlip(slip.id)?.quantityType).toBe('REAL');
  });

  it('has no estimated or actual choice after temporary storage', async () => {
    await renderReview([
      buildSlip({ point: buildPoint({ origin: { kind: 'TEMPORARY_STORAGE' } }) }),
    ]);

    expect(screen.getByRole('button', { name: /^Quantity of/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Actual' })).toBeNull();
  });
});

describe('rendering', () => {
  const listRowProps = () =>
    screen.getAllByLabelText(/^Quantity of/).map((field) => field.props as object);
  const countChanges = (before: object[]) =>
    listRowProps().filter((props, index) => props !== before[index]).length;

  it('renders no row again for a key press', async () => {
    await renderReview(buildSlips(5));
    await openQuantityKeypad(2);
    const propsBefore = listRowProps();

    pressKeys('12');

    expect(propsBefore).toHaveLength(5);
    expect(countChanges(propsBefore)).toBe(0);
  });

  it('renders only the corrected row again', async () => {
    await renderReview(buildSlips(5));
    const propsBefore = listRowProps();

    fireEvent.press(screen.getAllByRole('radio', { name: 'Actual' })[2]!);

    expect(countChanges(propsBefore)).toBe(1);
  });
});

describe('packaging', () => {
  it('registers a corrected count after the confirmation', async () => {
    const slip = buildSlip();
    const app = await renderReview([slip]);

    await pressButton(/^Packaging of/);
    await pressButton(/^One less/);
    await pressButton('Save');
    await signCorrectedPickup();

    expect(app.api.getSlip(slip.id)?.packaging).toMatchObject([{ type: 'FUT', count: 3 }]);
  });

  it('refuses a skip combined with drums', async () => {
    await renderReview([buildSlip()]);

    await pressButton(/^Packaging of/);
    await pressButton('Skip');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be combined/);
  });

  it('asks for the missing quantity and packaging of an appendix 1 slip', async () => {
    const slip = buildSlip({ isAppendix1: true, quantityGrams: null, packaging: [] });
    const app = await renderReview([slip]);

    await signPickup();
    pressKeys('.08');
    await pressButton('Save');
    await signPickup();
    await pressButton('Drum');
    await pressButton('Save');
    await signCorrectedPickup();

    expect(app.api.getSlip(slip.id)).toMatchObject({
      status: 'SENT',
      quantityGrams: 80_000,
      packaging: [{ type: 'FUT', count: 1 }],
    });
  });
});

describe('driver and vehicle', () => {
  it('queues nothing without a plate, offline', async () => {
    const app = await renderReview([buildSlip()], { plates: [] });
    await app.setOnline(false);

    await signPickup();
    await app.setOnline(true);

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter the truck’s plate/);
    expect(app.api.receivedBatches).toEqual([]);
  });

  it('signs with the typed plates and the name from the profile', async () => {
    const app = await renderReview([buildSlip()], { plates: [] });

    fireEvent.changeText(screen.getByLabelText('Truck plate'), 'ef-456-gh ');
    fireEvent.changeText(screen.getByLabelText(/^Trailer plate/), 'IJ-789-KL');
    await signPickup();

    expect(app.api.receivedBatches).toMatchObject([
      { driverName: DRIVER.name, plates: ['EF-456-GH', 'IJ-789-KL'] },
    ]);
  });

  it('lets another driver put their name', async () => {
    const app = await renderReview([buildSlip()]);

    await pressButton(new RegExp(DRIVER.name));
    fireEvent.changeText(screen.getByLabelText('Driver’s name'), 'Sacha Bernard');
    await signPickup();

    expect(app.api.receivedBatches).toMatchObject([{ driverName: 'Sacha Bernard' }]);
  });
});

describe('when the disk is full', () => {
  async function signOnFullDisk() {
    const slip = buildSlip();
    const app = await renderReview([slip]);
    await enterQuantity('1.2');
    app.device.storage.writeError = new Error('ENOSPC');
    await signCorrectedPickup();
    return { app, slip };
  }

  it('shows an error and no confirmation', async () => {
    await signOnFullDisk();

    expect(await screen.findByRole('alert')).toHaveTextContent(/The pickup is not saved/);
    expect(screen).toHavePathname('/sign/review');
  });

  it('keeps the code and the corrections for the next attempt', async () => {
    const { app, slip } = await signOnFullDisk();

    app.device.storage.writeError = null;
    await advanceAppTime(500);
    await signCorrectedPickup();

    expect(app.api.getSlip(slip.id)).toMatchObject({ status: 'SENT', quantityGrams: 1_200_000 });
  });
});

describe('target sizes', () => {
  it.each([/^Quantity of/, /^Packaging of/])('suit gloves in the dialog %s', async (name) => {
    await renderReview([buildSlip()], { plates: [] });

    await pressButton(name);

    expectTargetSizes();
  });
});
