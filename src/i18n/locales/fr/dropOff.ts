import type { Translations } from '../en';

export const dropOff: Translations['dropOff'] = {
  title: 'Dépôt',
  handoverTime: 'Heure du dépôt',
  changeTime: 'Modifier l’heure',
  timeErrors: {
    IN_FUTURE: 'Cette heure n’est pas encore passée.',
    BEFORE_PICKUP: 'Cette heure précède l’enlèvement.',
  },
  selectAll: 'Tout sélectionner',
  confirm: (count) => `Confirmer le dépôt (${count})`,
  receptionHint: 'L’exutoire signe lui-même la réception, sur Trackdéchets.',
  unsentWarning: 'L’exutoire ne pourra signer la réception qu’une fois votre enlèvement transmis.',
  emptyTitle: 'Rien à bord pour cet exutoire',
};
