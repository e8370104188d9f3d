import { fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { darkPalette } from '@/theme';

import { buildSlip, TRUCK_PLATE } from '../fakes/builders';
import { chooseOption, openTab, pressAndSettle, renderUnsentPickup } from '../support/cargoSteps';
import { renderReview, returnToRoute, signPickup } from '../support/pickupSteps';
import { renderApp } from '../support/renderApp';

describe('training', () => {
  it('signs in the sandbox and leaves the production route unchanged', async () => {
    const slip = buildSlip();
    const app = await renderReview([slip], { env: 'sandbox', sandboxSlips: [slip] });
    await signPickup();
    await returnToRoute();
    expect(screen.getByText('TRAINING')).toBeOnTheScreen();
    expect(app.api.getSlip(slip.id, 'sandbox')?.status).toBe('SENT');

    await openTab('Settings');
    await chooseOption('Production');
    await pressAndSettle('Sign in with Trackdéchets');
    await pressAndSettle(/Transports Valmont/);
    await openTab('On board');

    expect(screen.queryByText('TRAINING')).toBeNull();
    expect(screen.getByText('Nothing on board')).toBeOnTheScreen();
    expect(app.api.getSlip(slip.id, 'prod')).toEqual(slip);
  });

  it('signs in to the sandbox from Welcome', async () => {
    const app = await renderApp({ session: 'fresh' });

    await chooseOption('Training');
    await pressAndSettle('Sign in with Trackdéchets');

    expect(app.device.authBrowser.openedUrls).toEqual([expect.stringContaining('env=sandbox')]);
  });

  it('cannot be chosen while a pickup is unsent', async () => {
    const app = await renderUnsentPickup([buildSlip()], { initialUrl: '/settings' });
    expect(screen.getByRole('radio', { name: 'Training' })).toBeDisabled();
    expect(screen.getByText(/Send or discard your pending pickups/)).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.getByRole('radio', { name: 'Training' })).toBeEnabled();
  });
});

describe('display preferences', () => {
  it('keeps the language after a restart', async () => {
    const app = await renderApp({ initialUrl: '/settings' });

    await chooseOption('Français');
    await app.restart();

    expect(screen.getByRole('tab', { name: 'À collecter' })).toBeOnTheScreen();
  });

  it('applies the dark theme', async () => {
    await renderApp({ initialUrl: '/settings' });

    await chooseOption('Dark');

    expect(screen.getByText('Company')).toHaveStyle({ color: darkPalette.foreground });
  });

  it('enlarges the text', async () => {
    const getFontSize = () => StyleSheet.flatten(screen.getByText('Company').props.style).fontSize;
    await renderApp({ initialUrl: '/settings' });
    const mediumSize = getFontSize();

    await chooseOption('Large');

    expect(getFontSize()).toBeCloseTo(mediumSize * 1.1);
  });
});

describe('vehicle', () => {
  async function typeTruckPlate(text: string) {
    await renderApp({ initialUrl: '/settings', plates: [TRUCK_PLATE] });
    await pressAndSettle(/^Vehicle/);
    fireEvent.changeText(screen.getByLabelText('Truck plate'), text);
  }

  it('shows the saved plate in Settings', async () => {
    await typeTruckPlate(' gh-789-jk ');

    await pressAndSettle('Save');

    expect(screen).toHavePathname('/settings');
    expect(screen.getByText('GH-789-JK')).toBeOnTheScreen();
  });

  it('refuses a plate that is too short', async () => {
    await typeTruckPlate('AB');

    await pressAndSettle('Save');

    expect(screen.getByText('A plate has 4 to 12 characters.')).toBeOnTheScreen();
  });

  it('asks before dropping a typed plate', async () => {
    await typeTruckPlate('GH-789-JK');

    await pressAndSettle('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});
