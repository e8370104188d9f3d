import { openURL } from 'expo-linking';

import { externalApps } from './externalApps';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

describe('callPhoneNumber', () => {
  it.each([
    ['01.99.00.12.34', 'tel:0199001234'],
    ['+33 (0)1 99 00 12 34', 'tel:+33199001234'],
  ])('dials %s as %s', async (phoneNumber, expectedUrl) => {
    await externalApps.callPhoneNumber(phoneNumber);

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });
});

describe('openNavigation', () => {
  it('prefers the recorded position to the address', async () => {
    const position = { latitude: 48.5, longitude: 2.6 };

    await externalApps.openNavigation({ address: 'Melun', position });

    expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/=48\.5,2\.6$/));
  });

  it('escapes the address', async () => {
    await externalApps.openNavigation({ address: 'Quai A&B #2', position: null });

    expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/=Quai%20A%26B%20%232$/));
  });
});
