import type { CollectionPoint, Company, Environment, Slip } from '@/api/types';
import { createRuntime } from '@/services/runtime';
import type { Services } from '@/services/types';
import type { Preferences } from '@/stores/preferences';

import { FakeApiClient } from './apiClient';
import { DEPOT_POSITION } from './builders';
import { createFakeDeviceServices, type FakeDeviceServices } from './deviceServices';
import { FakeLiveClient } from './liveClient';

export interface PhoneOptions {
  slips?: Slip[];
  sandboxSlips?: Slip[];
  /** Needed only for positions and notes: the other points are derived from the slips. */
  points?: CollectionPoint[];
  companies?: Company[];
  /** `ready`: signed in, first company chosen, route and PDFs stored. `fresh`: just installed. */
  session?: 'ready' | 'fresh';
  env?: Environment;
  plates?: string[];
  language?: Preferences['language'];
  theme?: Preferences['theme'];
  /** Runs on the seeded phone, before the app starts. */
  prepare?(phone: FakePhone): void | Promise<void>;
}

export interface FakePhone {
  api: FakeApiClient;
  live: FakeLiveClient;
  device: FakeDeviceServices;
  services: Services;
}

/** Uses the app's own actions, so that the storage holds what a real first session leaves. */
async function seedStorage({ api, device, services }: FakePhone, options: PhoneOptions) {
  const { session = 'ready', env = 'prod', language = 'en', theme = 'system' } = options;
  const runtime = createRuntime(services);
  await runtime.load();
  await runtime.preferences.save(() => ({ language, theme }));
  await runtime.actions.switchEnvironment(env);
  if (session === 'fresh') return;

  await runtime.actions.signIn();
  device.authBrowser.openedUrls = [];
  const [company] = api.companies;
  if (!company) return;
  await runtime.actions.selectCompany(company);
  await runtime.actions.saveVehicle(options.plates ?? []);
  const workspace = runtime.session.requireWorkspace();
  const stopWorkspace = workspace.start();
  await workspace.route.refresh();
  await workspace.pdfs.synchronize();
  stopWorkspace();
}

/** Returns the fakes of one phone and its server. Pass `services` to `createRuntime`. */
export async function createFakePhone(options: PhoneOptions = {}): Promise<FakePhone> {
  const api = new FakeApiClient();
  const live = new FakeLiveClient();
  const device = createFakeDeviceServices();
  const phone = { api, live, device, services: { ...device, api, live } };
  device.location.position = { ...DEPOT_POSITION, accuracyMeters: 10 };
  api.setSlips(options.slips ?? []);
  api.setSlips(options.sandboxSlips ?? [], 'sandbox');
  api.points = options.points ?? [];
  api.companies = options.companies ?? api.companies;
  await seedStorage(phone, options);
  await options.prepare?.(phone);
  return phone;
}
