import type { Translations } from '../en';
import { pluralize } from './plural';

export const common: Translations['common'] = {
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  confirm: 'Confirmer',
  save: 'Enregistrer',
  retry: 'Réessayer',
  refresh: 'Actualiser',
  done: 'Terminé',
  loading: 'Chargement',
  training: 'FORMATION',
  trainingHint: 'Rien n’est transmis au vrai registre',
  openSettings: 'Ouvrir les réglages du téléphone',
  callFailed: 'Ce téléphone ne peut pas passer l’appel.',
  slipCount: (count) => pluralize(count, 'bordereau', 'bordereaux'),
  keys: { separator: 'Virgule', backspace: 'Effacer' },
  age: {
    justNow: 'à l’instant',
    minutes: (count) => `il y a ${count}\u00a0min`,
    hours: (count) => `il y a ${count}\u00a0h`,
    days: (count) => `il y a ${pluralize(count, 'jour', 'jours')}`,
  },
  discardChanges: {
    title: 'Quitter sans enregistrer\u00a0?',
    message: 'Votre saisie sera perdue.',
    confirm: 'Quitter',
    cancel: 'Rester',
  },
};
