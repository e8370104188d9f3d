import { fireEvent, screen } from 'expo-router/testing-library';

import { buildDestination, buildOnBoardSlip, buildSlip, TRUCK_PLATE } from '../fakes/builders';
import { chooseOption, pressAndSettle, renderUnsentPickup } from '../support/cargoSteps';
import { renderApp, advanceAppTime } from '../support/renderApp';

const facilityA = buildDestination({ name: 'Facility A' });
const facilityB = buildDestination({ name: 'Facility B' });
const firstSlip = buildOnBoardSlip({ destination: facilityA, quantityGrams: 100_000 });
const secondSlip = buildOnBoardSlip({ destination: facilityA, quantityGrams: 200_000 });
const otherFacilitySlip = buildOnBoardSlip({ destination: facilityB });
const AWAITING_RECEPTION = 'Waiting for the facility’s reception';

function renderOnBoard(slips = [firstSlip, secondSlip, otherFacilitySlip]) {
  return renderApp({ slips, plates: [TRUCK_PLATE], initialUrl: '/on-board' });
}

function openDropOff() {
  return pressAndSettle('Drop off at facility, Facility A');
}

async function dropOffAtFacilityA() {
  await openDropOff();
  await pressAndSettle('Confirm the drop-off (2)');
}

function queryFacilityA() {
  return screen.queryByRole('button', { name: 'Drop off at facility, Facility A' });
}

describe('On board', () => {
  it('totals each facility and the whole load', async () => {
    await renderOnBoard();

    expect(screen.getByText('2 slips · 0.3 t')).toBeOnTheScreen();
    expect(screen.getByText('1 slip · 1 t')).toBeOnTheScreen();
    expect(screen.getByText('1.3 t')).toBeOnTheScreen();
  });

  it('shows another vehicle’s load only for the whole company', async () => {
    const otherVehicleSlip = buildOnBoardSlip({ plates: ['ZZ-999-ZZ'] });
    await renderOnBoard([firstSlip, otherVehicleSlip]);
    expect(screen.queryByText(otherVehicleSlip.readableId)).toBeNull();

    await chooseOption('Whole company');

    expect(screen.getByText(otherVehicleSlip.readableId)).toBeOnTheScreen();
  });

  it('leads back to the route when nothing is on board', async () => {
    await renderOnBoard([]);

    await pressAndSettle('See what to collect');

    expect(screen).toHavePathname('/');
  });

  it('marks a slip as pending until its signature is sent', async () => {
    const app = await renderUnsentPickup([buildSlip()], { initialUrl: '/on-board' });
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('mounts only part of a long list', async () => {
    await renderOnBoard(Array.from({ length: 200 }, () => buildOnBoardSlip()));

    expect(screen.getAllByText(/^BSD-/).length).toBeLessThan(30);
  });
});

describe('drop-off', () => {
  it('takes both slips of the facility off the truck, with no request', async () => {
    const app = await renderOnBoard();
    await app.setOnline(false);

    await dropOffAtFacilityA();

    expect(screen).toHavePathname('/on-board');
    expect(queryFacilityA()).toBeNull();
    expect(screen.getByText(AWAITING_RECEPTION)).toBeOnTheScreen();
    expect(screen.getByText('1 slip · 1 t')).toBeOnTheScreen();
  });

  it('keeps an unchecked slip on board', async () => {
    await renderOnBoard();
    await openDropOff();

    fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(secondSlip.readableId) }));
    await pressAndSettle('Confirm the drop-off (1)');

    expect(screen.getByText('1 slip · 0.2 t')).toBeOnTheScreen();
  });

  it('cannot be confirmed with no slip', async () => {
    await renderOnBoard();
    await openDropOff();
    await advanceAppTime(1000);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Select all' }));

    expect(screen.getByRole('button', { name: 'Confirm the drop-off (0)' })).toBeDisabled();
  });

  it('survives a refresh and a restart while the platform still says SENT', async () => {
    const app = await renderOnBoard();
    await dropOffAtFacilityA();

    await pressAndSettle('Refresh the route');
    await app.restart('/on-board');

    expect(app.api.getSlip(firstSlip.id)?.status).toBe('SENT');
    expect(queryFacilityA()).toBeNull();
    expect(screen.getByText(AWAITING_RECEPTION)).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await renderOnBoard();
    await dropOffAtFacilityA();

    await pressAndSettle('Undo the drop-off');

    expect(screen.getByText('2 slips · 0.3 t')).toBeOnTheScreen();
    expect(screen.queryByText(AWAITING_RECEPTION)).toBeNull();
  });

  it('ends when the facility signs the reception', async () => {
    const app = await renderOnBoard();
    await dropOffAtFacilityA();
    app.api.setSlips([otherFacilitySlip]);

    await pressAndSettle('Refresh the route');

    expect(screen.queryByText(AWAITING_RECEPTION)).toBeNull();
  });

  it('stays open with an error when the phone cannot save', async () => {
    const app = await renderOnBoard();
    app.device.storage.writeError = new Error('Disk full');
    app.device.files.writeError = new Error('Disk full');

    await dropOffAtFacilityA();

    expect(await screen.findByText(/This phone could not save/)).toBeOnTheScreen();
    expect(screen.getByText('Confirm the drop-off (2)')).toBeOnTheScreen();
  });
});

describe('handover time', () => {
  async function pickHandoverTime(time: string) {
    const takenOverAt = new Date(2026, 2, 9, 8, 0).toISOString();
    await renderApp({
      slips: [buildOnBoardSlip({ destination: facilityA, takenOverAt })],
      initialUrl: '/on-board',
      prepare: () => jest.setSystemTime(new Date(2026, 2, 9, 14, 0)),
    });
    await openDropOff();
    await pressAndSettle(/^Change the time/);
    fireEvent.changeText(screen.getByTestId('time-picker'), time);
    await advanceAppTime(1000);
  }

  it('is the one that the driver picked', async () => {
    await pickHandoverTime('13:25');

    await pressAndSettle('Confirm the drop-off (1)');

    expect(screen.getByText(/^Handed over 9 Mar 2026.*13:25$/)).toBeOnTheScreen();
  });

  it.each([
    ['15:00', 'This time has not come yet.'],
    ['07:30', 'This time is before the pickup.'],
  ])('cannot be %s', async (time, message) => {
    await pickHandoverTime(time);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm the drop-off (1)' })).toBeDisabled();
  });
});
