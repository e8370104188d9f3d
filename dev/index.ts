import { registerApp } from '@/registerApp';
import { createServices } from '@/services/createServices';

import { completeSignInPopup, createBrowserStandIns, isBrowser } from './browser/standIns';

if (!isBrowser) {
  registerApp(createServices());
} else if (!completeSignInPopup()) {
  registerApp({ ...createServices(), ...createBrowserStandIns() });
}
