import type { Translations } from '../en';
import { selectPlural } from './plural';

export const outcome: Translations['outcome'] = {
  sending: {
    title: 'Envoi en cours…',
    message:
      'L’enlèvement est enregistré sur ce téléphone. Patientez pour savoir s’il est accepté.',
  },
  sent: { title: 'Enlèvement transmis', message: 'Trackdéchets a enregistré les signatures.' },
  saved: {
    title: 'Enregistré sur ce téléphone',
    message: 'Pas encore dans le registre. L’envoi se fera tout seul, sans rien ressaisir.',
  },
  refused: {
    title: 'Enlèvement refusé',
    message: 'Un bordereau refusé n’est pas valable sur la route.',
  },
  conflict: {
    title: 'Tout n’a pas été signé',
    message: 'Un bordereau ci-dessous a été modifié ailleurs et n’est pas valable sur la route.',
  },
  codeUnverified: 'Le code du producteur n’est pas encore vérifié.',
  slips: (count) => selectPlural(count, 'bordereau', 'bordereaux'),
  loaded: 'à bord',
  signature: (time, name) => (name ? `Signé à ${time} par ${name}` : `Signé à ${time}`),
  signRemaining: 'Signer d’autres bordereaux ici',
};
