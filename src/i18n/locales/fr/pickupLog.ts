import type { Translations } from '../en';

export const pickupLog: Translations['pickupLog'] = {
  title: 'Journal des enlèvements',
  scopes: { own: 'Vos enlèvements', company: 'Toute la flotte' },
  statuses: {
    SIGNED: 'Signé',
    PARTLY_SIGNED: 'Signé en partie',
    IN_PROGRESS: 'En cours',
    CONFLICT: 'Modifié ailleurs',
    REFUSED: 'Refusé',
    REPLACED: 'Renvoyé',
    DISCARDED: 'Abandonné',
  },
  account: 'Compte',
  producerSigner: 'Pour le producteur',
  receivedAt: 'Reçu le',
  correctedFrom: (value) => `Avant correction\u00a0: ${value}`,
  export: 'Exporter en CSV',
  loadMore: 'Afficher les plus anciens',
  emptyTitle: 'Aucun enlèvement pour l’instant',
  emptyMessage:
    'Chaque enlèvement apparaît ici dès qu’il a atteint le serveur, quel que soit son résultat.',
  loadFailed: 'Impossible de charger le journal',
};
