import type { Translations } from '../en';
import { pluralize, selectPlural } from './plural';

export const onBoard: Translations['onBoard'] = {
  totalLabel: 'à bord',
  slipLabel: (count) => selectPlural(count, 'bordereau', 'bordereaux'),
  facilityLabel: (count) => selectPlural(count, 'exutoire', 'exutoires'),
  scopeLabel: 'Chargement affiché',
  scopes: { vehicle: 'Mon véhicule', company: 'Toute la flotte' },
  setVehicle: 'Indiquer mon véhicule',
  allVehicles: 'Tous les véhicules',
  showLoadSheet: 'Fiche de chargement',
  dropOff: 'Déposer à l’exutoire',
  temporaryStorage: 'Entreposage provisoire',
  emptyTitle: 'Rien à bord',
  emptyMessage: 'Les bordereaux que vous signez apparaissent ici, classés par exutoire.',
  otherVehicles: (count) =>
    `${pluralize(count, 'bordereau est', 'bordereaux sont')} dans les autres véhicules de la flotte.`,
  unsignedLoad:
    'Aucun bordereau signé à bord. La fiche de chargement indique ce qui reste à signer.',
  showStops: 'Voir la tournée',
  awaitingReception: 'En attente de réception par l’exutoire',
  handedOverAt: (dateTime) => `Déposé le ${dateTime}`,
  undoDropOff: 'Annuler le dépôt',
};
