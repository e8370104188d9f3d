import * as fc from 'fast-check';

import {
  convertGramsToTonnes,
  convertTonnesToGrams,
  createQuantityEntry,
  formatQuantityEntry,
  getEntryGrams,
  isLargeChange,
  pressQuantityKey,
  sumGrams,
  switchQuantityUnit,
} from './quantities';

const KEYS_BY_SYMBOL = { ',': 'separator', '<': 'backspace' };

function typeKeys(symbols, unit = 't') {
  const keys = [...symbols].map((symbol) => KEYS_BY_SYMBOL[symbol] ?? symbol);
  return keys.reduce(pressQuantityKey, createQuantityEntry(unit));
}

describe('keypad entry', () => {
  it.each([
    ['2,0', '2,0', 2_000_000],
    ['2,01', '2,01', 2_010_000],
    [',5', '0,5', 500_000],
    ['007', '7', 7_000_000],
    ['1,2345', '1,234', 1_234_000],
    ['1,,5', '1,5', 1_500_000],
    ['1,5<<', '1', 1_000_000],
    ['1<<', '', null],
  ])('shows keys %s as "%s"', (symbols, expectedText, expectedGrams) => {
    const entry = typeKeys(symbols);
    expect(formatQuantityEntry(entry, ',')).toBe(expectedText);
    expect(getEntryGrams(entry)).toBe(expectedGrams);
  });

  it('reads 25 kg as 0.025 t', () => {
    expect(convertGramsToTonnes(getEntryGrams(typeKeys('25', 'kg')))).toBe('0.025');
  });

  it('has no fraction of a kilogram', () => {
    expect(typeKeys('2,', 'kg').text).toBe('2');
  });

  it.each([
    ['850', '850'],
    ['1,5', '1500'],
  ])('turns keys %s into %s kg when the unit is switched', (symbols, expectedText) => {
    expect(switchQuantityUnit(typeKeys(symbols), 'kg')).toEqual({ text: expectedText, unit: 'kg' });
  });
});

describe('arithmetic', () => {
  it('adds 0.1 t and 0.2 t exactly', () => {
    const loads = [{ quantityGrams: 100_000 }, { quantityGrams: 200_000 }, { quantityGrams: null }];
    expect(sumGrams(loads)).toBe(300_000);
  });

  it('converts every allowed quantity to tonnes and back unchanged', () => {
    const property = fc.property(fc.integer({ min: 1, max: 40_000 }), (kilograms) => {
      expect(convertTonnesToGrams(convertGramsToTonnes(kilograms * 1000))).toBe(kilograms * 1000);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it.each([
    [1_000_000, 1_500_000, true],
    [1_000_000, 500_000, true],
    [1_000_000, 1_499_000, false],
    [1_000_000, 501_000, false],
    [null, 1_000_000, false],
  ])('tells whether %s g to %s g changes by 50%% or more', (before, after, expected) => {
    expect(isLargeChange(before, after)).toBe(expected);
  });
});
