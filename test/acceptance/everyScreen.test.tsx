import { render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { CrashScreen } from '@/components/shell/CrashScreen';
import { RuntimeContext } from '@/contexts/RuntimeContext';

import { buildCompany, buildOnBoardSlip, buildPickup, buildSlip } from '../fakes/builders';
import { seedPickup } from '../fakes/seedPickup';
import { pressAndSettle } from '../support/cargoSteps';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { startApp } from '../support/startApp';
import { expectTargetSizes } from '../support/targetSizes';

const slip = buildOnBoardSlip();
const refusedSlip = buildSlip();

function renderBusySandbox(initialUrl: string) {
  return renderApp({
    env: 'sandbox',
    initialUrl,
    companies: [buildCompany({ role: 'ADMIN', isManager: true })],
    sandboxSlips: [
      slip,
      buildOnBoardSlip(),
      buildOnBoardSlip({ plates: ['ZZ-999-ZZ'] }),
      refusedSlip,
    ],
    async prepare(phone) {
      phone.api.pickups = [buildPickup()];
      await seedPickup(phone, [refusedSlip], '9999');
    },
  });
}

function expectBannerAndTargetSizes() {
  expect(screen.getByText('TRAINING')).toBeOnTheScreen();
  expectTargetSizes();
}

describe('the TRAINING banner and 56 dp targets', () => {
  it.each([
    ['/on-board', 'Show the load sheet'],
    ['/settings', 'Sign out'],
    ['/load-sheet', 'Show the QR codes'],
    [`/slip/${slip.id}`, 'Roadside check'],
    [`/roadside/${slip.id}`, 'Open PDF'],
    [`/drop-off/${slip.destination.orgId}`, 'Handover time'],
    ['/pending', 'Enter the code again'],
    ['/vehicle', 'Save'],
    ['/change-company', 'Current'],
    ['/pickup-log', 'Export as CSV'],
    ['/sites', 'Choose a CSV file'],
    ['/alert-address', 'Save'],
    ['/unknown', 'Page not found'],
  ])('are on %s', async (url, expectedText) => {
    await renderBusySandbox(url);
    await screen.findByText(expectedText);

    expectBannerAndTargetSizes();
  });

  it('are on Welcome', async () => {
    await renderApp({ env: 'sandbox', session: 'fresh' });

    expectBannerAndTargetSizes();
  });

  it('are on the company picker', async () => {
    await renderApp({ env: 'sandbox', session: 'fresh' });
    await pressAndSettle('Sign in with Trackdéchets');
    await screen.findByText('Transports Valmont');

    expectBannerAndTargetSizes();
  });

  it.each([
    ['/settings', 'Sign out'],
    ['/pending', 'Discard'],
  ])('are in the dialog of %s', async (url, buttonName) => {
    await renderBusySandbox(url);

    await pressAndSettle(buttonName);

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('TRAINING')).toBeOnTheScreen();
    expectTargetSizes();
  });
});

describe('an unknown link', () => {
  it.each([
    ['ready', 'Nothing to collect today'],
    ['fresh', 'Sign in with Trackdéchets'],
  ] as const)('leads back to the start of a %s session', async (session, expectedText) => {
    await renderApp({ session, initialUrl: '/unknown' });

    await pressAndSettle('Back to the start');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the crash screen', () => {
  it.each([
    ['sandbox', 1],
    ['prod', 0],
  ])('in %s, shows %i training banner', async (env, expectedCount) => {
    const { runtime } = await startApp({ env });

    render(
      <RuntimeContext value={runtime}>
        <CrashScreen error={new Error('Render failed')} retry={jest.fn()} />
      </RuntimeContext>,
    );

    expect(screen.queryAllByText(/^training$/i)).toHaveLength(expectedCount);
  });

  it('offers to try again, with no provider mounted', async () => {
    const retry = jest.fn();
    render(<CrashScreen error={new Error('Render failed')} retry={retry} />);

    await pressButton('Try again');

    expect(retry).toHaveBeenCalledTimes(1);
    expectTargetSizes();
  });
});
