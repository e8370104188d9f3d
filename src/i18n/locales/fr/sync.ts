import type { Translations } from '../en';
import { pluralize } from './plural';

export const sync: Translations['sync'] = {
  offline: 'Hors ligne',
  refreshRoute: 'Actualiser la tournée',
  refreshing: 'Actualisation…',
  refreshFailed: 'Échec de l’actualisation',
  stale: 'Tournée à actualiser',
  notStored: 'Tournée non stockée',
  refreshedAt: (age) => `Actualisé ${age}`,
  pendingCount: (count) => `${count}\u00a0en attente`,
  failedCount: (count) => `${count}\u00a0à régler`,
  pdfProgress: (storedCount, totalCount) => `PDF\u00a0: ${storedCount} sur ${totalCount}`,
  pdfsMissing: (count) => pluralize(count, 'PDF manquant', 'PDF manquants'),
  readyOffline: 'Prêt sans réseau',
  openPendingHint: 'Ouvre les actions en attente',
  unsignedSlips: (pointName, count) =>
    `${pointName}\u00a0: ${pluralize(count, 'bordereau non signé', 'bordereaux non signés')} sur Trackdéchets.`,
  showDetails: 'Voir quoi faire',
  storageTitle: 'Problème de stockage sur ce téléphone',
  storageProblems: {
    QUEUE_UNREADABLE:
      'Une signature enregistrée est illisible. Elle n’a pas été effacée. Si un enlèvement est de nouveau à collecter, vérifiez-le avec le bureau et signez-le à nouveau.',
    ROUTE_UNREADABLE:
      'La tournée enregistrée est illisible. Actualisez-la dès que vous avez du réseau.',
    LOCAL_DATA_UNREADABLE:
      'Votre véhicule, vos dépôts ou vos réglages sont illisibles. Vérifiez-les avant de partir.',
    WRITE_FAILED: 'Les dernières modifications n’ont pas été enregistrées. Libérez de l’espace.',
  },
  otherUsers: {
    title: (count) =>
      `${pluralize(count, 'enlèvement non transmis', 'enlèvements non transmis')} sur ce téléphone`,
    oldest: (age) => `Première signature ${age}.`,
    message: 'Seul le chauffeur signataire peut transmettre, en se connectant ici.',
  },
};
