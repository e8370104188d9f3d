import type { Packaging } from '@/api/types';
import { GRAMS_PER_KILOGRAM, GRAMS_PER_TONNE } from '@/domain/quantities';

import type { Translations } from './locales/en';

/** A date, an ISO 8601 string or milliseconds since the epoch. */
type DateInput = Date | string | number;

export interface Formatters {
  decimalSeparator: string;
  formatNumber(value: number): string;
  formatTonnesValue(grams: number): string;
  formatTonnes(grams: number): string;
  formatKilograms(grams: number): string;
  formatLiters(liters: number): string;
  formatDistance(kilometers: number): string;
  formatTime(date: DateInput): string;
  formatDate(date: DateInput): string;
  formatLongDate(date: DateInput): string;
  formatDateTime(date: DateInput): string;
  formatAge(milliseconds: number): string;
  formatPackaging(packaging: Packaging[]): string;
  formatOrgId(orgId: string): string;
  /** "3 slips · 1.2 t". The weight is left out while no slip has a quantity. */
  formatLoad(slipCount: number, grams: number): string;
}

const MILLISECONDS_PER_MINUTE = 60_000;

function appendUnit(value: string, unit: string): string {
  return `${value}\u00a0${unit}`;
}

/** Uses only `NumberFormat` and `DateTimeFormat`: Hermes has no plural, list or relative formats. */
export function createFormatters(locale: string, t: Translations): Formatters {
  // Six decimals show a quantity in tonnes to the gram.
  const exactNumber = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
  const roundedNumber = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: DateInput) => string {
    const dateFormat = new Intl.DateTimeFormat(locale, options);
    return (date) => dateFormat.format(new Date(date));
  }

  function formatTonnesValue(grams: number): string {
    return exactNumber.format(grams / GRAMS_PER_TONNE);
  }

  function formatTonnes(grams: number): string {
    return appendUnit(formatTonnesValue(grams), 't');
  }

  function formatLiters(liters: number): string {
    return appendUnit(exactNumber.format(liters), 'L');
  }

  function formatLoad(slipCount: number, grams: number): string {
    const slips = t.common.slipCount(slipCount);
    return grams > 0 ? `${slips} · ${formatTonnes(grams)}` : slips;
  }

  function formatDistance(kilometers: number): string {
    const meters = Math.round(kilometers * 100) * 10;
    if (meters < 1000) return appendUnit(exactNumber.format(meters), 'm');
    const roundedKilometers = kilometers < 10 ? kilometers : Math.round(kilometers);
    return appendUnit(roundedNumber.format(roundedKilometers), 'km');
  }

  function formatAge(milliseconds: number): string {
    const minutes = Math.floor(milliseconds / MILLISECONDS_PER_MINUTE);
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) return t.common.age.justNow;
    if (hours < 1) return t.common.age.minutes(minutes);
    return hours < 24 ? t.common.age.hours(hours) : t.common.age.days(Math.floor(hours / 24));
  }

  function formatPackagingItem({ type, count, otherLabel, volumeLiters }: Packaging): string {
    const text =
      type === 'AUTRE' && otherLabel
        ? `${count}\u00a0× ${otherLabel}`
        : t.slip.packagingCounts[type](count);
    return volumeLiters ? `${text} (${formatLiters(volumeLiters)})` : text;
  }

  const dateOptions = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const timeOptions = { hour: '2-digit', minute: '2-digit' } as const;

  return {
    decimalSeparator: exactNumber.format(0.5).charAt(1),
    formatNumber: (value) => exactNumber.format(value),
    formatTonnesValue,
    formatTonnes,
    formatKilograms: (grams) => appendUnit(exactNumber.format(grams / GRAMS_PER_KILOGRAM), 'kg'),
    formatDistance,
    formatTime: createDateFormatter(timeOptions),
    formatDate: createDateFormatter(dateOptions),
    formatLongDate: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatDateTime: createDateFormatter({ ...dateOptions, ...timeOptions }),
    formatAge,
    formatLoad,
    formatLiters,
    formatPackaging: (packaging) =>
      packaging.map(formatPackagingItem).join(', ') || t.slip.packagingMissing,
    // A SIRET is written in groups of 3, 3, 3 and 5 digits; a VAT number is left as it is.
    formatOrgId: (orgId) => orgId.replace(/^(\d{3})(\d{3})(\d{3})(\d{5})$/, '$1 $2 $3 $4'),
  };
}
