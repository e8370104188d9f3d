import type { Translations } from '../en';

export const alertAddress: Translations['alertAddress'] = {
  title: 'Alertes par e-mail',
  summary: 'Si une signature échoue',
  introTitle: 'Sachez quand un enlèvement bloque',
  intro:
    'Cette adresse reçoit un e-mail pour chaque enlèvement refusé par Trackdéchets. Il ne contient jamais de code de signature.',
  email: 'Adresse e-mail',
  emailHint: 'Laissez vide pour désactiver les alertes.',
  sandbox: 'Aucun e-mail n’est envoyé en formation.',
  enabled: (email) => `Les alertes sont envoyées à ${email}.`,
  disabled: 'Les alertes sont désactivées.',
  loadFailed: 'Impossible de charger l’adresse d’alerte',
};
