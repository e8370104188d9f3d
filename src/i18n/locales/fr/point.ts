import type { Translations } from '../en';
import { pluralize } from './plural';

export const point: Translations['point'] = {
  title: 'Point de collecte',
  kinds: {
    COMPANY: 'Producteur',
    WORK_SITE: 'Chantier',
    PRIVATE_INDIVIDUAL: 'Particulier',
    FOREIGN_SHIP: 'Navire étranger',
    TEMPORARY_STORAGE: 'Entreposage provisoire',
    PREVIOUS_CARRIER: 'Relais entre transporteurs',
  },
  noAddress: 'Convenez du lieu de relais avec le transporteur précédent.',
  call: 'Appeler',
  navigate: 'Itinéraire',
  navigateFailed: 'Aucune application de navigation sur ce téléphone.',
  editSite: 'Accès',
  selectAll: 'Tout sélectionner',
  selectionLimit: (count) =>
    `Une signature couvre jusqu’à ${count} bordereaux. Signez les autres ensuite.`,
  otherSigner: 'Une autre entreprise signe ce bordereau\u00a0: signez-le à part.',
  codeOf: (name) => `Code de ${name}`,
  noCode: 'Sans code',
  signedByProducer: 'Signé par le producteur',
  appendix1: 'Annexe 1',
  openSlip: (readableId) => `Détails de ${readableId}`,
  signSelected: (count) => `Signer la sélection (${count})`,
  hiddenSlips: (count) => `Le filtre masque ${pluralize(count, 'bordereau', 'bordereaux')} ici.`,
  showAll: 'Tout afficher',
  collected: 'Enlevés aujourd’hui',
  backToRoute: 'Retour à la tournée',
  seePending: 'Voir les actions en attente',
  notFound: {
    title: 'Cet arrêt n’est plus dans la tournée',
    message: 'Ses bordereaux ont été enlevés par un collègue ou modifiés sur Trackdéchets.',
  },
  skip: {
    open: 'Reporter',
    title: 'Pourquoi reporter cet arrêt\u00a0?',
    skipped: 'Arrêt reporté',
    undo: 'Remettre dans la tournée',
    reasons: {
      SITE_CLOSED: 'Site fermé',
      WASTE_NOT_READY: 'Déchets non prêts',
      NO_ACCESS: 'Accès impossible',
      TRUCK_FULL: 'Camion plein',
      OTHER: 'Autre raison',
    },
  },
};
