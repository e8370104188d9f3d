import type { RouteFilter } from '@/domain/search';

/** The list's filter as route parameters, so that a stop opens on the slips that its card counted. */
export type FilterParams = Partial<Record<'search' | 'round' | 'plate', string>>;

export const EMPTY_FILTER: RouteFilter = { search: '', label: null };

export function encodeFilter({ search, label }: RouteFilter): FilterParams {
  return { ...(search && { search }), ...(label && { [label.kind]: label.value }) };
}

export function decodeFilter({ search = '', round, plate }: FilterParams): RouteFilter {
  if (round) return { search, label: { kind: 'round', value: round } };
  return { search, label: plate ? { kind: 'plate', value: plate } : null };
}
