import type { Translations } from '../en';
import { pluralize } from './plural';

export const pending: Translations['pending'] = {
  title: 'Actions en attente',
  emptyTitle: 'Rien à transmettre',
  emptyMessage: 'Un enlèvement signé sans réseau attend ici jusqu’à son arrivée sur Trackdéchets.',
  statuses: {
    waiting: 'Enregistré sur ce téléphone',
    sending: 'Envoi en cours',
    exhausted: 'Non transmis',
    codeRefused: 'Refusé',
    refused: 'Refusé',
    conflict: 'Modifié ailleurs',
    sent: 'Transmis',
  },
  slipStates: {
    pending: 'En attente',
    signed: 'Signé',
    refused: 'Non signé',
    conflict: 'Non signé',
  },
  signedAt: (dateTime, age) => `Signé le ${dateTime} (${age})`,
  waitingHint: 'Il partira tout seul dès qu’il y aura du réseau.',
  platformMessage: (message) => `Message de Trackdéchets\u00a0: «\u00a0${message}\u00a0»`,
  changedFields: {
    producer: 'Producteur',
    origin: 'Lieu de collecte',
    destination: 'Exutoire',
    waste: 'Déchet',
    adrMention: 'Mention ADR',
    quantity: 'Quantité',
    packaging: 'Conditionnement',
  },
  valueBefore: 'À la signature',
  valueAfter: 'Maintenant',
  noValue: 'Aucune',
  enterCode: 'Ressaisir le code',
  callProducer: 'Appeler le producteur',
  sendNow: 'Envoyer maintenant',
  signAgain: 'Signer à nouveau',
  editVehicle: 'Modifier le véhicule',
  dismiss: 'J’ai compris',
  discard: {
    label: 'Abandonner',
    title: 'Abandonner cet enlèvement\u00a0?',
    message: (pointName, count) =>
      `Les signatures et les quantités corrigées chez ${pointName} pour ${pluralize(count, 'bordereau', 'bordereaux')} seront effacées de ce téléphone.`,
    warning:
      'Si le chargement est à bord, il n’a pas de papiers valables tant que vous n’avez pas signé à nouveau.',
    confirm: 'Abandonner l’enlèvement',
    cancel: 'Le garder',
  },
};
