import * as Location from 'expo-location';

import { createLocationTracker } from '@/stores/location';

import { location } from './location';

jest.mock('expo-location');

function measurePosition(accuracy) {
  const coords = { latitude: 48.5, longitude: 2.6, accuracy };
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords, timestamp: Date.now() });
  return createLocationTracker(location).measurePosition();
}

describe('a fix from the device', () => {
  it('is a site position when it is accurate', async () => {
    expect(await measurePosition(12)).toEqual({
      position: { latitude: 48.5, longitude: 2.6, accuracyMeters: 12 },
    });
  });

  it.each([-1, 0, null])('is not a site position when its accuracy is %s', async (accuracy) => {
    expect(await measurePosition(accuracy)).toEqual({ problem: 'inaccurate' });
  });
});
