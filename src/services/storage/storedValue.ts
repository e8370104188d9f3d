import type { FileStorage, KeyValueStorage } from '@/services/device/types';
import { guardStorage } from '@/services/errors';

import { decodeEnvelope, encodeEnvelope, type StorageFormat } from './envelope';

type TextStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

export interface StoredValueOptions<Data> {
  storage: TextStorage;
  key: string;
  format: StorageFormat<Data>;
  onUnreadable(): void;
}

export interface StoredValue<Data> {
  /** Resolves to null when the value is absent, or unreadable and reported. */
  read(): Promise<Data | null>;
  /** Copies an unreadable value aside first, and rejects if it cannot. */
  write(data: Data): Promise<void>;
  isUnreadable(): boolean;
}

export function adaptFileStorage(files: FileStorage): TextStorage {
  return {
    getItem: (path) => files.readText(path),
    setItem: (path, text) => files.write(path, text),
  };
}

export function createStoredValue<Data>(options: StoredValueOptions<Data>): StoredValue<Data> {
  const { storage, key, format, onUnreadable } = options;
  let isUnreadable = false;

  async function read(): Promise<Data | null> {
    try {
      const text = await storage.getItem(key);
      const data = text === null ? null : decodeEnvelope(format, text);
      isUnreadable = false;
      return data;
    } catch {
      isUnreadable = true;
      onUnreadable();
      return null;
    }
  }

  async function write(data: Data): Promise<void> {
    const unreadableText = isUnreadable ? await storage.getItem(key) : null;
    if (unreadableText !== null) {
      await storage.setItem(`${key}.unreadable-${Date.now()}`, unreadableText);
    }
    await storage.setItem(key, encodeEnvelope(format, data));
    isUnreadable = false;
  }

  return { read, write: (data) => guardStorage(write(data)), isUnreadable: () => isUnreadable };
}
