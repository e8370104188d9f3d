import type { Translations } from '../en';
import { pluralize } from './plural';

export const slip: Translations['slip'] = {
  quantityTypes: { ESTIMATED: 'Estimée', REAL: 'Réelle' },
  packagingTypes: {
    FUT: 'Fût',
    GRV: 'GRV',
    CITERNE: 'Citerne',
    BENNE: 'Benne',
    AUTRE: 'Autre',
    PIPELINE: 'Pipeline',
  },
  packagingCounts: {
    FUT: (count) => pluralize(count, 'fût', 'fûts'),
    GRV: (count) => pluralize(count, 'GRV', 'GRV'),
    CITERNE: (count) => pluralize(count, 'citerne', 'citernes'),
    BENNE: (count) => pluralize(count, 'benne', 'bennes'),
    AUTRE: (count) => pluralize(count, 'autre contenant', 'autres contenants'),
    PIPELINE: (count) => pluralize(count, 'pipeline', 'pipelines'),
  },
  consistences: { SOLID: 'Solide', LIQUID: 'Liquide', GASEOUS: 'Gazeux', DOUGHY: 'Pâteux' },
  families: {
    ASBESTOS: 'amiante',
    REFRIGERANT: 'fluides frigorigènes',
    MEDICAL: 'DASRI',
    VEHICLE: 'véhicules hors d’usage',
    ANATOMICAL: 'pièces anatomiques',
  },
  syncStates: { synced: 'Transmis', pending: 'En attente', failed: 'Non transmis' },
  quantityMissing: 'Quantité à saisir',
  packagingMissing: 'Sans conditionnement',
  adr: 'ADR',
  unNumber: (digits) => `UN\u00a0${digits}`,
  dangerous: 'Déchet dangereux',
  pop: 'Polluants organiques persistants',
};
