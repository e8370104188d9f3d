import type { Packaging } from '@/api/types';

import { createI18n, selectLanguage } from '.';

const en = createI18n('en');
const fr = createI18n('fr');
const MINUTE_MS = 60_000;

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

describe('formatTonnes', () => {
  it.each([
    [25_000, '0.025 t', '0,025 t'],
    [1_000_000, '1 t', '1 t'],
    [400, '0.0004 t', '0,0004 t'],
    [1_234_500_000, '1,234.5 t', '1 234,5 t'],
  ])('writes %i g exactly', (grams, expectedEnglish, expectedFrench) => {
    expect(normalizeSpaces(en.format.formatTonnes(grams))).toBe(expectedEnglish);
    expect(normalizeSpaces(fr.format.formatTonnes(grams))).toBe(expectedFrench);
  });
});

describe('formatDistance', () => {
  it.each([
    [0.352, '350 m'],
    [0.998, '1 km'],
    [2.44, '2,4 km'],
    [15.4, '15 km'],
  ])('rounds %d km to %s', (kilometers, expectedText) => {
    expect(normalizeSpaces(fr.format.formatDistance(kilometers))).toBe(expectedText);
  });
});

describe('formatAge', () => {
  it.each([
    [-5, 'just now'],
    [59, '59 min ago'],
    [60, '1 h ago'],
    [48 * 60, '2 days ago'],
  ])('writes %i minutes as "%s"', (minutes, expectedText) => {
    expect(normalizeSpaces(en.format.formatAge(minutes * MINUTE_MS))).toBe(expectedText);
  });
});

describe('formatPackaging', () => {
  it('lists counts, volumes and free-text names', () => {
    const packaging: Packaging[] = [
      { type: 'FUT', count: 2, otherLabel: null, volumeLiters: 200 },
      { type: 'AUTRE', count: 1, otherLabel: 'Caisse', volumeLiters: null },
    ];

    expect(normalizeSpaces(fr.format.formatPackaging(packaging))).toBe(
      '2 fûts (200 L), 1 × Caisse',
    );
  });
});

describe('plurals', () => {
  it('treats 0 as plural in English and singular in French', () => {
    expect(normalizeSpaces(en.t.common.slipCount(0))).toBe('0 slips');
    expect(normalizeSpaces(fr.t.common.slipCount(0))).toBe('0 bordereau');
  });
});

describe('selectLanguage', () => {
  it('takes the first supported language of the phone', () => {
    expect(selectLanguage(['pl', 'fr', 'en'])).toBe('fr');
  });

  it('falls back to English', () => {
    expect(selectLanguage(['pl', null])).toBe('en');
  });
});
