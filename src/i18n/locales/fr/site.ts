import type { Translations } from '../en';

export const site: Translations['site'] = {
  title: 'Fiche du site',
  positionKnown: 'Position enregistrée',
  positionUnknown: 'Position inconnue',
  positionMeasured: 'Nouvelle position, à enregistrer',
  positionHint: 'Placez-vous à l’entrée. La position trie la tournée et guide vos collègues.',
  coordinates: (latitude, longitude) => `${latitude}\u00a0; ${longitude}`,
  accuracy: (meters) => `Précision de ${meters}\u00a0m`,
  measure: 'Utiliser ma position',
  problems: {
    denied: 'Paraphe n’est pas autorisé à utiliser votre position.',
    noSignal: 'Pas de signal GPS. Sortez à découvert, puis réessayez.',
    inaccurate: 'La position est trop imprécise. Sortez à découvert, puis réessayez.',
  },
  note: 'Note d’accès',
  notePlaceholder: 'Portail B, sonner deux fois',
  noteHint: 'Tous les chauffeurs de votre entreprise la voient.',
  editPending: 'Enregistré sur ce téléphone. Vos collègues l’auront au retour du réseau.',
  editFailed: 'Le serveur a refusé la dernière modification. Saisissez-la à nouveau.',
};
