import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildCompany, buildSlip, buildSlips, DEPOT_POSITION } from '../fakes/builders';
import { pressButton } from '../support/interactions';
import { getSlipCheckbox, renderStop } from '../support/pickupSteps';
import { advanceAppTime } from '../support/renderApp';
import { expectTargetSizes } from '../support/targetSizes';

function pressSelectAll() {
  fireEvent.press(screen.getByRole('checkbox', { name: 'Select all' }));
}

async function getSignButton(count: number) {
  await advanceAppTime(500);
  return screen.getByRole('button', { name: `Sign selected (${count})` });
}

describe('selection', () => {
  it('cannot sign an empty selection', async () => {
    await renderStop(buildSlips(2));

    expect(await getSignButton(0)).toBeDisabled();
  });

  it('selects a lone slip from the start', async () => {
    await renderStop([buildSlip()]);

    expect(await getSignButton(1)).toBeEnabled();
  });

  it('stops at 20 slips', async () => {
    await renderStop(buildSlips(23));

    pressSelectAll();

    expect(await getSignButton(20)).toBeEnabled();
  });

  it('clears the selection at a second press on Select all', async () => {
    await renderStop(buildSlips(2));

    pressSelectAll();
    pressSelectAll();

    expect(await getSignButton(0)).toBeDisabled();
  });

  it('keeps the slips of another signing company out of the group', async () => {
    const storedSlip = buildSlip({ codeHolder: { orgId: '1', name: 'Stockage du Val' } });
    const producerSlip = buildSlip();
    await renderStop([producerSlip, storedSlip]);

    fireEvent.press(getSlipCheckbox(storedSlip));

    expect(screen.getByText('Code of Stockage du Val')).toBeOnTheScreen();
    expect(getSlipCheckbox(producerSlip)).toBeDisabled();
  });

  it('blocks a slip without a receipt before the producer signs', async () => {
    const slip = buildSlip({ blockers: ['RECEIPT_MISSING'] });
    await renderStop([slip]);

    expect(getSlipCheckbox(slip)).toBeDisabled();
    expect(await getSignButton(0)).toBeDisabled();
  });

  it('disables signing for a read-only member, with the reason', async () => {
    const slip = buildSlip();
    await renderStop([slip], { companies: [buildCompany({ role: 'READER', canSign: false })] });

    expect(screen.getByText(/Your account is read-only/)).toBeOnTheScreen();
    expect(getSlipCheckbox(slip)).toBeDisabled();
    expect(await getSignButton(0)).toBeDisabled();
  });

  it('drops a selected slip that a colleague picks up', async () => {
    const slips = buildSlips(2);
    const app = await renderStop(slips);
    pressSelectAll();

    app.api.removeSlip(slips[0]!.id);
    await act(() => app.runtime.actions.refreshRoute());

    expect(await getSignButton(1)).toBeEnabled();
  });

  it('renders only the toggled row again', async () => {
    const slips = buildSlips(5);
    await renderStop(slips);
    const propsBefore = slips.map((slip) => getSlipCheckbox(slip).props);

    fireEvent.press(getSlipCheckbox(slips[2]!));

    const renderedSlips = slips.filter(
      (slip, index) => getSlipCheckbox(slip).props !== propsBefore[index],
    );
    expect(renderedSlips).toEqual([slips[2]]);
  });
});

describe('slip rows', () => {
  it('gives screen readers the ADR mention with the checkbox', async () => {
    await renderStop([buildSlip({ adrMention: 'UN 1263 PEINTURES' })]);

    expect(screen.getByRole('checkbox', { name: /UN 1263 PEINTURES/ })).toHaveProp(
      'accessibilityLabel',
      expect.stringContaining('UN 1263 PEINTURES'),
    );
  });

  it('shows the ADR mention in full under its UN number', async () => {
    const adrMention = 'UN1263 DÉCHET PEINTURES, 3, III, (D/E)';
    await renderStop([buildSlip({ adrMention })]);

    expect(screen.getByText('UN 1263')).toBeOnTheScreen();
    expect(screen.getByText(adrMention)).toBeOnTheScreen();
  });

  it('opens the slip detail', async () => {
    const slip = buildSlip();
    await renderStop([slip]);

    await pressButton(`Details of ${slip.readableId}`);

    expect(screen).toHavePathname(`/slip/${slip.id}`);
  });

  it('has targets large enough for gloves', async () => {
    await renderStop(buildSlips(2));
    await pressButton('Skip today');

    expectTargetSizes();
  });
});

describe('actions on the stop', () => {
  it('calls the contact', async () => {
    const slip = buildSlip();
    const app = await renderStop([slip]);

    await pressButton('Call');
    await advanceAppTime();

    expect(app.device.externalApps.calledNumbers).toEqual([slip.origin.contactPhone]);
  });

  it('shows the number when the phone cannot call', async () => {
    const app = await renderStop([buildSlip()]);
    jest.spyOn(app.device.externalApps, 'callPhoneNumber').mockRejectedValue(new Error('No app'));

    await pressButton('Call');

    expect(await screen.findByRole('alert')).toHaveTextContent(/01 99 00 20 20/);
  });

  it('hands the address to the navigation app', async () => {
    const slip = buildSlip();
    const app = await renderStop([slip]);

    await pressButton('Directions');
    await advanceAppTime();

    expect(app.device.externalApps.destinations).toMatchObject([{ address: slip.origin.address }]);
  });

  async function skipStop() {
    const app = await renderStop([buildSlip()]);
    await app.setOnline(false);
    await pressButton('Skip today');
    await pressButton('Site closed');
    await advanceAppTime();
  }

  it('lists a stop skipped offline with its reason', async () => {
    await skipStop();

    await pressButton('Back');

    expect(await screen.findByText('Skipped today')).toBeOnTheScreen();
    expect(screen.getByText('Site closed')).toBeOnTheScreen();
  });

  it('puts a skipped stop back on the route', async () => {
    await skipStop();

    await pressButton('Put back on the route');
    await pressButton('Back');

    expect(await screen.findByText('Next stop')).toBeOnTheScreen();
  });
});

describe('site editor', () => {
  const NOTE = 'Gate B, ring twice';

  async function renderSiteEditor() {
    const app = await renderStop([buildSlip()]);
    await pressButton('Access');
    await advanceAppTime();
    return app;
  }

  it('shows a note saved offline on the stop', async () => {
    const app = await renderSiteEditor();
    await app.setOnline(false);

    fireEvent.changeText(screen.getByLabelText('Access note'), NOTE);
    await pressButton('Save');

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Access note')).toBeNull();
  });

  it('sends a measured position without overwriting the note', async () => {
    const app = await renderSiteEditor();

    await pressButton('Use my current position');
    await pressButton('Save');
    await advanceAppTime();

    expect(app.api.siteEdits).toMatchObject([{ position: DEPOT_POSITION, accessNote: null }]);
  });

  it('refuses an imprecise position', async () => {
    const app = await renderSiteEditor();
    app.device.location.position = { ...DEPOT_POSITION, accuracyMeters: 900 };

    await pressButton('Use my current position');

    expect(await screen.findByText(/not precise enough/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before a typed note is lost', async () => {
    await renderSiteEditor();
    fireEvent.changeText(screen.getByLabelText('Access note'), NOTE);

    await pressButton('Back');
    await pressButton('Stay');

    expect(screen.getByLabelText('Access note')).toHaveDisplayValue(NOTE);
  });

  it('has targets large enough for gloves', async () => {
    await renderSiteEditor();

    expectTargetSizes();
  });
});
