/** The format of one kind of stored value. */
export interface StorageFormat<Data> {
  version: number;
  /** Tells a value of this kind from other JSON; it need not check every field. */
  isValid(data: Data): boolean;
}

export function encodeEnvelope<Data>(format: StorageFormat<Data>, data: Data): string {
  return JSON.stringify({ version: format.version, data });
}

/** Throws when `text` is damaged or has another format version. */
export function decodeEnvelope<Data>(format: StorageFormat<Data>, text: string): Data {
  const { version, data } = JSON.parse(text) as { version: number; data: Data };
  if (version !== format.version) {
    throw new Error(`Stored format version is ${version}, expected ${format.version}`);
  }
  if (!format.isValid(data)) throw new Error('Stored data does not have the expected shape');
  return data;
}
