import type { Translations } from '../en';

export const welcome: Translations['welcome'] = {
  appName: 'Paraphe',
  headlineStart: 'Signez vos bordereaux\n',
  headlineEmphasis: 'au pied du camion.',
  subtitle: 'Votre tournée, les deux signatures et vos papiers de contrôle, même sans réseau.',
  features: { offline: 'Sans réseau', grouped: 'Signature groupée', roadside: 'QR code et PDF' },
  signIn: 'Se connecter avec Trackdéchets',
  offline: 'Il faut du réseau pour se connecter.',
  signInFailures: {
    cancelled: {
      title: 'Connexion annulée',
      message: 'La page Trackdéchets a été fermée avant la fin. Réessayez.',
    },
    refused: {
      title: 'Connexion refusée',
      message: 'Réessayez, et autorisez Paraphe sur la page Trackdéchets.',
    },
  },
  expired: {
    title: 'Session expirée',
    message: 'Reconnectez-vous. Votre tournée et vos signatures restent sur ce téléphone.',
    showPapers: 'Présenter mes papiers',
  },
};
