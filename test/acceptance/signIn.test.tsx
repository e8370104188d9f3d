import { act, screen } from 'expo-router/testing-library';

import { redirectSystemPath } from '../../app/+native-intent';
import { buildCompany, buildOnBoardSlip, buildSlip, DRIVER, OTHER_DRIVER } from '../fakes/builders';
import { disconnect, openTab, pressAndSettle, renderUnsentPickup } from '../support/cargoSteps';
import { renderApp, advanceAppTime } from '../support/renderApp';

const SIGN_IN = 'Sign in with Trackdéchets';

function listTextInputs() {
  return screen.UNSAFE_root.findAll(({ type }) => String(type) === 'TextInput');
}

async function signOut() {
  await openTab('Settings');
  await pressAndSettle('Sign out');
  await pressAndSettle('Sign out now');
}

async function signInAndChooseCompany() {
  await pressAndSettle(SIGN_IN);
  await pressAndSettle(/Transports Valmont/);
}

describe('sign-in', () => {
  it('lists the carrier company and never shows a password field', async () => {
    const app = await renderApp({ session: 'fresh' });
    expect(listTextInputs()).toEqual([]);

    await pressAndSettle(SIGN_IN);

    expect(await screen.findByText('Transports Valmont')).toBeOnTheScreen();
    expect(app.device.authBrowser.openedUrls).toEqual([expect.stringContaining('env=prod')]);
    expect(listTextInputs()).toEqual([]);
  });

  it('opens the route of the chosen company', async () => {
    await renderApp({ session: 'fresh', slips: [buildSlip()] });

    await signInAndChooseCompany();

    expect(await screen.findByText('Garage des Tilleuls')).toBeOnTheScreen();
  });

  it.each([
    ['deny', 'Sign-in refused'],
    ['cancel', 'Sign-in cancelled'],
  ] as const)('shows a banner when the browser ends with %s', async (decision, title) => {
    const app = await renderApp({ session: 'fresh' });
    app.device.authBrowser.decision = decision;

    await pressAndSettle(SIGN_IN);

    expect(await screen.findByRole('alert', { name: new RegExp(title) })).toBeOnTheScreen();
  });

  it('says why the code exchange failed', async () => {
    const app = await renderApp({ session: 'fresh' });
    app.api.failNext('exchangeCode', 'timeout');

    await pressAndSettle(SIGN_IN);

    expect(await screen.findByText(/The network is too slow/)).toBeOnTheScreen();
  });

  it('warns when the phone is offline', async () => {
    await renderApp({ session: 'fresh', prepare: disconnect });

    expect(screen.getByText('Signing in needs a connection.')).toBeOnTheScreen();
  });

  it('works although the phone wrongly reports no network', async () => {
    await renderApp({ session: 'fresh', prepare: ({ device }) => device.connectivity.emit(false) });

    await pressAndSettle(SIGN_IN);

    expect(await screen.findByText(buildCompany().name)).toBeOnTheScreen();
  });

  it('does not warn about a request that failed before the sign-out', async () => {
    const app = await renderApp({ prepare: ({ api }) => void (api.isOffline = true) });

    await act(() => app.runtime.actions.signOut());
    await advanceAppTime();

    expect(screen.getByText(SIGN_IN)).toBeOnTheScreen();
    expect(screen.queryByText('Signing in needs a connection.')).toBeNull();
  });

  it('sends a signed-out user from a protected link to Welcome', async () => {
    await renderApp({ session: 'fresh', initialUrl: '/load-sheet' });

    expect(screen.getByText(SIGN_IN)).toBeOnTheScreen();
  });
});

describe('the sign-in redirect', () => {
  it.each([
    'paraphe://auth?code=a&state=b',
    'paraphe:///auth?error=access_denied',
    'exp://192.0.2.1:8081/--/auth?code=a',
  ])('does not navigate on %s', (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });

  it('opens the start screen when it launches the app', () => {
    expect(redirectSystemPath({ path: 'paraphe://auth?code=a', initial: true })).toBe('/');
  });

  it('leaves other links as they are', () => {
    const path = 'paraphe://slip/auth';
    expect(redirectSystemPath({ path, initial: false })).toBe(path);
  });
});

describe('company picker', () => {
  it('says so when the account has no transport company, and offers to sign out', async () => {
    await renderApp({ session: 'fresh', companies: [] });
    await pressAndSettle(SIGN_IN);
    expect(await screen.findByText('No transport company on this account')).toBeOnTheScreen();

    await pressAndSettle('Sign out');
    await pressAndSettle('Sign out now');

    expect(screen.getByText(SIGN_IN)).toBeOnTheScreen();
  });

  it('lets the driver choose an exempt carrier that has no receipt', async () => {
    await renderApp({
      session: 'fresh',
      companies: [buildCompany({ receipt: null })],
      slips: [buildSlip({ isReceiptExempt: true })],
    });

    await signInAndChooseCompany();

    expect(await screen.findByText('Garage des Tilleuls')).toBeOnTheScreen();
  });

  it.each([
    ['Read-only', { role: 'READER', canSign: false }],
    ['Dormant', { isDormant: true }],
  ] as const)('marks a company as %s', async (label, overrides) => {
    await renderApp({ session: 'fresh', companies: [buildCompany(overrides)] });

    await pressAndSettle(SIGN_IN);

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    const app = await renderApp({ session: 'fresh' });
    app.api.failNext('getCompanies', 'PLATFORM_UNAVAILABLE', 10);
    await pressAndSettle(SIGN_IN);
    await screen.findByText('Your companies could not be loaded');
    app.api.clearFaults();

    await pressAndSettle('Try again');

    expect(await screen.findByText('Transports Valmont')).toBeOnTheScreen();
  });

  it('changes company from Settings', async () => {
    const companies = [
      buildCompany(),
      buildCompany({ orgId: '79876543200018', name: 'Bennes du Loing' }),
    ];
    await renderApp({ companies, initialUrl: '/settings' });

    await pressAndSettle(/Transports Valmont/);
    await pressAndSettle(/Bennes du Loing/);

    expect(screen).toHavePathname('/');
    await openTab('Settings');
    expect(screen.getByText('Bennes du Loing')).toBeOnTheScreen();
  });
});

describe('a phone that two drivers share', () => {
  async function renderSecondDriver() {
    const app = await renderUnsentPickup([buildSlip()]);
    await signOut();
    await app.setOnline(true);
    app.api.user = OTHER_DRIVER;
    await signInAndChooseCompany();
    return app;
  }

  it('warns about unsent pickups before signing out', async () => {
    await renderUnsentPickup([buildSlip()], { initialUrl: '/settings' });

    await pressAndSettle('Sign out');

    expect(screen.getByText('1 pickup has not been sent')).toBeOnTheScreen();
  });

  it('counts the unsent pickups on Welcome', async () => {
    await renderUnsentPickup([buildSlip()]);

    await signOut();

    expect(await screen.findByText('1 unsent pickup on this phone')).toBeOnTheScreen();
  });

  it('sends nothing as the second driver, who sees only a count and an age', async () => {
    const app = await renderSecondDriver();
    await advanceAppTime(3 * 60_000);

    await openTab('Settings');

    expect(app.api.receivedBatches).toEqual([]);
    expect(screen.getByText('1 unsent pickup on this phone')).toBeOnTheScreen();
    expect(screen.getByText(/First signed \d min ago/)).toBeOnTheScreen();
    await pressAndSettle(/Pending actions/);
    expect(screen.getByRole('heading', { name: 'Nothing waiting to be sent' })).toBeOnTheScreen();
  });

  it('sends the pickup when the first driver returns', async () => {
    const app = await renderSecondDriver();
    await signOut();
    app.api.user = DRIVER;

    await signInAndChooseCompany();

    expect(app.api.receivedBatches.map(({ userId }) => userId)).toEqual([DRIVER.id]);
  });
});

describe('an expired session', () => {
  const slip = buildOnBoardSlip();

  function renderExpiredSession() {
    return renderApp({ slips: [slip], prepare: ({ api }) => api.revokeSessions() });
  }

  it('keeps the stored papers reachable from Welcome', async () => {
    const app = await renderExpiredSession();
    expect(screen.getByText('Session expired')).toBeOnTheScreen();

    await pressAndSettle('Show my papers');
    await pressAndSettle('Show the QR code');
    await pressAndSettle('Open PDF');

    expect(app.device.documents.openedPaths).toHaveLength(1);
  });

  it('returns to the tabs after a new sign-in', async () => {
    await renderExpiredSession();

    await pressAndSettle(SIGN_IN);

    expect(screen.getByRole('tab', { name: 'To collect', selected: true })).toBeOnTheScreen();
  });

  it('does not interrupt a roadside check, and asks to sign in afterwards', async () => {
    const app = await renderApp({ slips: [slip], initialUrl: '/on-board' });
    await pressAndSettle('Show the load sheet');
    app.api.revokeSessions();

    app.live.emitRouteChanged();
    await advanceAppTime(2000);

    expect(screen).toHavePathname('/load-sheet');
    await pressAndSettle('Back');
    expect(screen.getByText('Session expired')).toBeOnTheScreen();
  });
});
