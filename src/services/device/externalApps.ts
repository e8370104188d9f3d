import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { ExternalApps } from './types';

export const externalApps: ExternalApps = {
  async callPhoneNumber(phoneNumber) {
    // "+33 (0)1…" is a common French spelling whose zero must not be dialed.
    const digits = phoneNumber.replace('(0)', '').replace(/[^\d+]/g, '');
    await Linking.openURL(`tel:${digits}`);
  },

  async openNavigation({ address, position }) {
    const query = position
      ? `${position.latitude},${position.longitude}`
      : encodeURIComponent(address);
    await Linking.openURL(Platform.OS === 'ios' ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`);
  },

  openSystemSettings: () => Linking.openSettings(),
};
