import type { FileStorage, ListableStorage } from '@/services/device/types';

/** Android cannot read back an AsyncStorage value larger than its 2 MB cursor window. */
const MAX_READABLE_VALUE_LENGTH = 2_000_000;

/** Set `readError` or `writeError` to make every such operation reject. */
class FallibleStorage<Value> {
  entries = new Map<string, Value>();
  readError: Error | null = null;
  writeError: Error | null = null;

  protected getReadableEntries() {
    if (this.readError) throw this.readError;
    return this.entries;
  }

  protected getWritableEntries() {
    if (this.writeError) throw this.writeError;
    return this.entries;
  }
}

export class FakeStorage extends FallibleStorage<string> implements ListableStorage {
  async getItem(key: string) {
    const value = this.getReadableEntries().get(key) ?? null;
    if (value && value.length > MAX_READABLE_VALUE_LENGTH) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  async setItem(key: string, value: string) {
    this.getWritableEntries().set(key, value);
  }

  async removeItem(key: string) {
    this.getWritableEntries().delete(key);
  }

  async getAllKeys() {
    return [...this.getReadableEntries().keys()];
  }
}

export class FakeSecureStorage extends FakeStorage {
  override async setItem(key: string, value: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`);
    await super.setItem(key, value);
  }
}

export class FakeFileStorage extends FallibleStorage<string | Uint8Array> implements FileStorage {
  async readText(path: string) {
    const content = this.getReadableEntries().get(path) ?? null;
    return content instanceof Uint8Array ? new TextDecoder().decode(content) : content;
  }

  async write(path: string, content: string | Uint8Array) {
    if (/^(\/|file:)/.test(path)) throw new Error(`Expected a relative path, got ${path}`);
    this.getWritableEntries().set(path, content);
  }

  async exists(path: string) {
    return this.getReadableEntries().has(path);
  }

  async remove(path: string) {
    for (const key of this.entries.keys()) {
      if (key === path || key.startsWith(`${path}/`)) this.entries.delete(key);
    }
  }

  async listFileNames(directory: string) {
    return [...this.getReadableEntries().keys()]
      .filter((key) => key.startsWith(`${directory}/`))
      .map((key) => key.slice(directory.length + 1))
      .filter((name) => !name.includes('/'));
  }
}
