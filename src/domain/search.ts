import type { Slip } from '@/api/types';

import { sumGrams } from './quantities';
import { compactText, sortByName } from './text';
import type { RouteLabel, RouteSlip, Stop } from './types';

export interface RouteFilter {
  search: string;
  label: RouteLabel | null;
}

function getLabelValues(slip: Slip, kind: RouteLabel['kind']): string[] {
  if (kind === 'plate') return slip.plates;
  return slip.roundLabel ? [slip.roundLabel] : [];
}

function hasLabel(slip: Slip, { kind, value }: RouteLabel): boolean {
  return getLabelValues(slip, kind).some((other) => compactText(other) === compactText(value));
}

/** Returns the distinct round labels of `slips`, then their distinct plates. */
export function listLabels(slips: readonly Slip[]): RouteLabel[] {
  return (['round', 'plate'] as const).flatMap((kind) => {
    const spellings = [...new Set(slips.flatMap((slip) => getLabelValues(slip, kind)))];
    const values = new Map(spellings.map((value) => [compactText(value), value])).values();
    return sortByName([...values], (value) => value).map((value) => ({ kind, value }));
  });
}

function getSearchableText(stop: Stop, slip: Slip): string {
  const fields = [
    stop.name,
    stop.origin.name,
    stop.origin.address,
    slip.readableId,
    slip.customId,
    slip.wasteCode,
    slip.wasteLabel,
    slip.destination.name,
    slip.roundLabel,
    ...slip.plates,
  ];
  return compactText(fields.join('|'));
}

function createSlipPredicate(stop: Stop, { search, label }: RouteFilter): (slip: Slip) => boolean {
  // Digit groups stay one term, so that "15 01 10" matches that waste code only.
  const terms = search
    .replace(/(\d)\s+(?=\d)/g, '$1')
    .split(/\s+/)
    .map(compactText)
    .filter((term) => term !== '');
  return (slip) => {
    if (label && !hasLabel(slip, label)) return false;
    if (terms.length === 0) return true;
    const text = getSearchableText(stop, slip);
    return terms.every((term) => text.includes(term));
  };
}

export function filterSlips(stop: Stop, filter: RouteFilter): RouteSlip[] {
  return stop.slips.filter(createSlipPredicate(stop, filter));
}

/** Narrows each stop to its matching slips, and drops the stops that have none. */
export function filterStops(stops: readonly Stop[], filter: RouteFilter): Stop[] {
  return stops.flatMap((stop): Stop[] => {
    const slips = filterSlips(stop, filter);
    if (slips.length === 0) {
      if (!stop.collectedSlips.some(createSlipPredicate(stop, filter))) return [];
      return [stop.status === 'done' ? stop : { ...stop, slips, totalGrams: 0, status: 'done' }];
    }
    if (slips.length === stop.slips.length) return [stop];
    return [{ ...stop, slips, totalGrams: sumGrams(slips) }];
  });
}
