import type { Translations } from '../en';

export const companies: Translations['companies'] = {
  title: 'Votre établissement',
  signedInAs: (name) => `Compte de ${name}`,
  current: 'Actuel',
  readOnly: 'Lecture seule',
  dormant: 'En sommeil',
  cannotSign: 'Tournée visible, signature impossible.',
  emptyTitle: 'Aucun transporteur sur ce compte',
  emptyMessage:
    'Demandez à votre bureau de vous inviter dans son établissement sur Trackdéchets, puis actualisez.',
  loadFailed: 'Impossible de charger vos établissements',
};
