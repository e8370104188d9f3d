import type { Translations } from '../en';

export const review: Translations['review'] = {
  title: 'Contrôle des quantités',
  driverTurn: 'Rendez le téléphone au chauffeur',
  codeUnverified: 'Hors ligne\u00a0: le code du producteur n’est pas encore vérifié.',
  driverName: 'Nom du chauffeur',
  driverAndVehicle: 'Chauffeur et véhicule',
  editQuantity: (wasteCode, value) => `Quantité de ${wasteCode}\u00a0: ${value}`,
  quantityType: (wasteCode) => `Type de quantité de ${wasteCode}`,
  editPackaging: (wasteCode, value) => `Conditionnement de ${wasteCode}\u00a0: ${value}`,
  previousValue: (value) => `Avant\u00a0: ${value}`,
  locked: 'Déjà signé\u00a0: non modifiable',
  unit: 'Unité',
  units: { t: 't', kg: 'kg' },
  packaging: 'Conditionnement',
  addPackaging: 'Ajouter un conditionnement',
  otherPackagingLabel: 'Nom du conditionnement',
  increase: (name) => `Un de plus\u00a0: ${name}`,
  decrease: (name) => `Un de moins\u00a0: ${name}`,
  sign: 'Signer l’enlèvement',
  notSaved: 'L’enlèvement n’est pas enregistré',
  changes: {
    title: 'Confirmer les modifications',
    producerMessage: (name) =>
      `Montrez cet écran à ${name}\u00a0: sa signature couvre ces valeurs.`,
    before: 'Avant',
    after: 'Après',
    largeChange: 'Écart de 50\u00a0% ou plus avec l’estimation',
    confirm: 'Confirmer et signer',
    cancel: 'Revenir et corriger',
  },
};
