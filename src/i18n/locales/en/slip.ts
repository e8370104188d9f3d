import { pluralize } from './plural';

export const slip = {
  quantityTypes: { ESTIMATED: 'Estimated', REAL: 'Actual' },
  packagingTypes: {
    FUT: 'Drum',
    GRV: 'IBC',
    CITERNE: 'Tank',
    BENNE: 'Skip',
    AUTRE: 'Other',
    PIPELINE: 'Pipeline',
  },
  packagingCounts: {
    FUT: (count: number) => pluralize(count, 'drum', 'drums'),
    GRV: (count: number) => pluralize(count, 'IBC', 'IBCs'),
    CITERNE: (count: number) => pluralize(count, 'tank', 'tanks'),
    BENNE: (count: number) => pluralize(count, 'skip', 'skips'),
    AUTRE: (count: number) => pluralize(count, 'other container', 'other containers'),
    PIPELINE: (count: number) => pluralize(count, 'pipeline', 'pipelines'),
  },
  consistences: { SOLID: 'Solid', LIQUID: 'Liquid', GASEOUS: 'Gaseous', DOUGHY: 'Pasty' },
  families: {
    ASBESTOS: 'asbestos',
    REFRIGERANT: 'refrigerants',
    MEDICAL: 'medical waste',
    VEHICLE: 'end-of-life vehicles',
    ANATOMICAL: 'anatomical parts',
  },
  syncStates: { synced: 'Sent', pending: 'Pending', failed: 'Not sent' },
  quantityMissing: 'Quantity to enter',
  packagingMissing: 'No packaging',
  adr: 'ADR',
  unNumber: (digits: string) => `UN\u00a0${digits}`,
  dangerous: 'Hazardous waste',
  pop: 'Persistent organic pollutants',
};
