import type { ComponentType } from 'react';

import type { components } from '@/api/schema';

export type Unsubscribe = () => void;

/** Reads resolve to null only when the key is absent; any other failure rejects. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListableStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

/**
 * Paths are relative to the app's document directory, whose absolute location can change with an
 * app update.
 */
export interface FileStorage {
  /** Resolves to null only when the file is absent. */
  readText(path: string): Promise<string | null>;
  /** Creates parent directories. A failed or interrupted write never leaves a partial file. */
  write(path: string, content: string | Uint8Array): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Removes a file, or a directory with its content. An absent path is not an error. */
  remove(path: string): Promise<void>;
  /** Names of the files in `directory`; empty when it is absent. */
  listFileNames(directory: string): Promise<string[]>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  content: Blob;
}

/** Hands files of the `FileStorage` to other apps, and takes files from them. */
export interface DocumentService {
  openPdf(path: string): Promise<void>;
  shareFile(path: string, mimeType: 'application/pdf' | 'text/csv'): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export type LocationFix = components['schemas']['MeasuredPosition'] & {
  /** Milliseconds since the epoch, on the device's clock. */
  timestamp: number;
};

export interface LocationService {
  /** Prompts when the user has not answered yet. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  getLastKnownFix(): Promise<LocationFix | null>;
  /** May reject, or never settle, when the device gets no signal. */
  getCurrentFix(): Promise<LocationFix>;
}

export interface AuthBrowser {
  redirectUri: string;
  /** Resolves to the redirect URL with its query, or to null when the user closes the browser. */
  openAuthSession(url: string): Promise<string | null>;
}

export interface CryptoService {
  createUuid(): string;
  createPkcePair(): Promise<{ verifier: string; challenge: string }>;
}

export interface ConnectivityService {
  /** Reports the device's view, which can be stale after a resume. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Call once at module scope: the system can start the app without a screen to run `task`. */
  registerBackgroundTask(task: () => Promise<void>): void;
}

export interface DisplayService {
  /** Keeps the screen on at full brightness until the returned function is called. */
  activateFullBrightness(): Unsubscribe;
}

export type HapticPattern = 'keyPress' | 'sent' | 'saved' | 'error';

export interface HapticsService {
  play(pattern: HapticPattern): void;
}

/** Each method rejects when no installed app handles the request. */
export interface ExternalApps {
  callPhoneNumber(phoneNumber: string): Promise<void>;
  openNavigation(destination: {
    address: string;
    position: components['schemas']['Position'] | null;
  }): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface TimePickerProps {
  value: Date;
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
  /** Called when a picker that is a system dialog closes. */
  onClose(): void;
}

/** Everything that the app needs from the phone. */
export interface DeviceServices {
  storage: ListableStorage;
  /** Keys may hold only letters, digits, ".", "-" and "_". Rejects while the keychain is locked. */
  secureStorage: KeyValueStorage;
  files: FileStorage;
  documents: DocumentService;
  location: LocationService;
  authBrowser: AuthBrowser;
  crypto: CryptoService;
  connectivity: ConnectivityService;
  lifecycle: LifecycleService;
  display: DisplayService;
  haptics: HapticsService;
  externalApps: ExternalApps;
  /** Mount it to ask for a time: a dialog on Android, an inline wheel on iOS. */
  TimePicker: ComponentType<TimePickerProps>;
}
