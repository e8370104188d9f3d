import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDisplay } from './display';

const USER_BRIGHTNESS = 0.3;
let brightness: number;

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');

const lifecycle = { subscribe: jest.fn() };
const returnToForeground = () => lifecycle.subscribe.mock.lastCall[0](true);
const flushPromises = () => new Promise(setImmediate);

beforeEach(() => {
  jest.resetAllMocks();
  brightness = USER_BRIGHTNESS;
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => brightness);
  jest.mocked(Brightness.setBrightnessAsync).mockImplementation(async (value) => {
    brightness = value;
  });
  jest.mocked(Brightness.restoreSystemBrightnessAsync).mockImplementation(async () => {
    brightness = USER_BRIGHTNESS;
  });
});

describe('after the phone is unlocked', () => {
  it('raises the brightness again while it is active', async () => {
    createDisplay(lifecycle).activateFullBrightness();
    await flushPromises();
    brightness = USER_BRIGHTNESS;

    returnToForeground();
    await flushPromises();

    expect(brightness).toBe(1);
  });

  it('leaves the brightness alone otherwise', async () => {
    createDisplay(lifecycle);

    returnToForeground();
    await flushPromises();

    expect(brightness).toBe(USER_BRIGHTNESS);
  });
});

describe('activateFullBrightness', () => {
  it('keeps the screen on at full brightness', async () => {
    createDisplay(lifecycle).activateFullBrightness();
    await flushPromises();

    expect(brightness).toBe(1);
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  });

  it('stays active until every caller has released it', async () => {
    const display = createDisplay(lifecycle);
    const releaseFirst = display.activateFullBrightness();
    display.activateFullBrightness();

    releaseFirst();
    await flushPromises();

    expect(brightness).toBe(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  it('restores the user’s brightness after activations in quick succession', async () => {
    const display = createDisplay(lifecycle);

    display.activateFullBrightness()();
    display.activateFullBrightness()();
    await flushPromises();

    expect(brightness).toBe(USER_BRIGHTNESS);
  });
});
