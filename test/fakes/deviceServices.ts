import { createElement } from 'react';
import { TextInput } from 'react-native';

import type {
  AuthBrowser,
  DeviceServices,
  DisplayService,
  DocumentService,
  ExternalApps,
  HapticPattern,
  HapticsService,
  LocationFix,
  LocationService,
  PickedFile,
  TimePickerProps,
} from '@/services/device/types';

import { FakeFileStorage, FakeSecureStorage, FakeStorage } from './deviceStorage';

class FakeEventSource {
  private listeners = new Set<(value: boolean) => void>();

  subscribe(listener: (value: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(value: boolean) {
    this.listeners.forEach((listener) => listener(value));
  }
}

/** `emit(isOnline)`. Like NetInfo, it reports the current state to each new listener. */
class FakeConnectivity extends FakeEventSource {
  private isOnline = true;

  override subscribe(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return super.subscribe(listener);
  }

  override emit(isOnline: boolean) {
    this.isOnline = isOnline;
    super.emit(isOnline);
  }
}

/** `emit(isForeground)`. */
class FakeLifecycle extends FakeEventSource {
  backgroundTask: (() => Promise<void>) | null = null;

  registerBackgroundTask(task: () => Promise<void>) {
    this.backgroundTask = task;
  }
}

class FakeLocation implements LocationService {
  isGranted = true;
  /** Null means no signal: `getCurrentFix` never settles. */
  position: Omit<LocationFix, 'timestamp'> | null = {
    latitude: 48.54,
    longitude: 2.66,
    accuracyMeters: 10,
  };

  async requestPermission() {
    return this.isGranted;
  }

  async hasPermission() {
    return this.isGranted;
  }

  async getLastKnownFix() {
    if (!this.isGranted) throw new Error('Location permission is not granted');
    return this.position && { ...this.position, timestamp: Date.now() };
  }

  async getCurrentFix() {
    return (await this.getLastKnownFix()) ?? new Promise<never>(() => {});
  }
}

class FakeAuthBrowser implements AuthBrowser {
  redirectUri = 'paraphe://auth';
  decision: 'approve' | 'deny' | 'cancel' = 'approve';
  openedUrls: string[] = [];

  async openAuthSession(url: string) {
    this.openedUrls.push(url);
    if (this.decision === 'cancel') return null;
    const state = new URL(url).searchParams.get('state');
    const result = this.decision === 'approve' ? 'code=fake-code' : 'error=access_denied';
    return `${this.redirectUri}?${result}&state=${state}`;
  }
}

class FakeDocuments implements DocumentService {
  openedPaths: string[] = [];
  sharedPaths: string[] = [];
  fileToPick: PickedFile | null = null;

  constructor(private files: FakeFileStorage) {}

  async openPdf(path: string) {
    await this.assertExists(path);
    this.openedPaths.push(path);
  }

  async shareFile(path: string) {
    await this.assertExists(path);
    this.sharedPaths.push(path);
  }

  async pickFile() {
    return this.fileToPick;
  }

  private async assertExists(path: string) {
    if (!(await this.files.exists(path))) throw new Error(`No file at ${path}`);
  }
}

class FakeDisplay implements DisplayService {
  activationCount = 0;

  activateFullBrightness() {
    this.activationCount += 1;
    return () => void (this.activationCount -= 1);
  }
}

class FakeHaptics implements HapticsService {
  playedPatterns: HapticPattern[] = [];

  play(pattern: HapticPattern) {
    this.playedPatterns.push(pattern);
  }
}

class FakeExternalApps implements ExternalApps {
  calledNumbers: string[] = [];
  destinations: Parameters<ExternalApps['openNavigation']>[0][] = [];
  settingsOpenCount = 0;

  async callPhoneNumber(phoneNumber: string) {
    this.calledNumbers.push(phoneNumber);
  }

  async openNavigation(destination: Parameters<ExternalApps['openNavigation']>[0]) {
    this.destinations.push(destination);
  }

  async openSystemSettings() {
    this.settingsOpenCount += 1;
  }
}

/** Takes a time typed as "HH:MM". */
function FakeTimePicker({ value, onChange }: TimePickerProps) {
  return createElement(TextInput, {
    testID: 'time-picker',
    onChangeText(text) {
      const [hours = 0, minutes = 0] = text.split(':').map(Number);
      onChange(new Date(new Date(value).setHours(hours, minutes, 0, 0)));
    },
  });
}

export function createFakeDeviceServices() {
  const files = new FakeFileStorage();
  let uuidCount = 0;
  return {
    storage: new FakeStorage(),
    secureStorage: new FakeSecureStorage(),
    files,
    documents: new FakeDocuments(files),
    location: new FakeLocation(),
    authBrowser: new FakeAuthBrowser(),
    crypto: {
      createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
      createPkcePair: async () => ({ verifier: 'v'.repeat(43), challenge: 'c'.repeat(43) }),
    },
    connectivity: new FakeConnectivity(),
    lifecycle: new FakeLifecycle(),
    display: new FakeDisplay(),
    haptics: new FakeHaptics(),
    externalApps: new FakeExternalApps(),
    TimePicker: FakeTimePicker,
  } satisfies DeviceServices;
}

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;
