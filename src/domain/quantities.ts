export const GRAMS_PER_KILOGRAM = 1000;
export const GRAMS_PER_TONNE = 1_000_000;

const TONNE_DECIMAL_COUNT = 3;
const MAX_INTEGER_DIGIT_COUNT = 5;

export type QuantityUnit = 't' | 'kg';

export type QuantityKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | 'separator' | 'backspace';

/** Keypad input. `text` is kept as typed, with "." as its separator, so that "2.0" keeps its zero. */
export interface QuantityEntry {
  text: string;
  unit: QuantityUnit;
}

export function createQuantityEntry(unit: QuantityUnit = 't'): QuantityEntry {
  return { text: '', unit };
}

/** Ignores a key that would make the entry finer than a kilogram. */
export function pressQuantityKey(entry: QuantityEntry, key: QuantityKey): QuantityEntry {
  const { text, unit } = entry;
  const [integerDigits = '', decimalDigits] = text.split('.');
  if (key === 'backspace') return { unit, text: text.slice(0, -1) };
  if (key === 'separator') {
    if (unit === 'kg' || decimalDigits !== undefined) return entry;
    return { unit, text: `${text || '0'}.` };
  }
  const isFull =
    decimalDigits === undefined
      ? integerDigits.length >= MAX_INTEGER_DIGIT_COUNT
      : decimalDigits.length >= TONNE_DECIMAL_COUNT;
  if (isFull) return entry;
  return { unit, text: text === '0' ? key : text + key };
}

/** Keeps the typed digits ("850", then kg, is 850 kg), but converts decimal tonnes. */
export function switchQuantityUnit(entry: QuantityEntry, unit: QuantityUnit): QuantityEntry {
  const grams = getEntryGrams(entry);
  if (unit === 'kg' && grams !== null && entry.text.includes('.')) {
    return { unit, text: String(grams / GRAMS_PER_KILOGRAM) };
  }
  return { unit, text: entry.text };
}

export function formatQuantityEntry(entry: QuantityEntry, decimalSeparator: string): string {
  return entry.text.replace('.', decimalSeparator);
}

/** Returns null for an empty entry. */
export function getEntryGrams({ text, unit }: QuantityEntry): number | null {
  if (text === '') return null;
  const [integerDigits = '', decimalDigits = ''] = text.split('.');
  const kilogramDigits =
    unit === 'kg' ? integerDigits : integerDigits + decimalDigits.padEnd(TONNE_DECIMAL_COUNT, '0');
  return Number(kilogramDigits) * GRAMS_PER_KILOGRAM;
}

/** Returns the decimal string that the API takes. `grams` must be whole kilograms. */
export function convertGramsToTonnes(grams: number): string {
  return (grams / GRAMS_PER_TONNE).toFixed(TONNE_DECIMAL_COUNT);
}

export function convertTonnesToGrams(tonnes: string | number): number {
  return Math.round(Number(tonnes) * GRAMS_PER_TONNE);
}

/** True when the quantity changes by 50% or more. */
export function isLargeChange(beforeGrams: number | null, afterGrams: number | null): boolean {
  if (!beforeGrams || afterGrams === null) return false;
  return 2 * Math.abs(afterGrams - beforeGrams) >= beforeGrams;
}

export function sumGrams(loads: readonly { quantityGrams: number | null }[]): number {
  return loads.reduce((total, load) => total + (load.quantityGrams ?? 0), 0);
}
