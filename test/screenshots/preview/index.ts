import { registerApp } from '@/registerApp';

import { createFakePhone } from '../../fakes/phone';
import { seedPickup } from '../../fakes/seedPickup';

// Each scenario describes a phone, arranges its fakes, then starts the app on it.
Object.assign(window, { createFakePhone, registerApp, seedPickup });
