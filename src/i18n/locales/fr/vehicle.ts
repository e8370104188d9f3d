import type { Translations } from '../en';

export const vehicle: Translations['vehicle'] = {
  title: 'Véhicule',
  truckPlate: 'Immatriculation du camion',
  trailerPlate: 'Remorque (facultatif)',
};
