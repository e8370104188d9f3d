import type { Translations } from '../en';

export const shell: Translations['shell'] = {
  tabs: { toCollect: 'À collecter', onBoard: 'À bord', settings: 'Réglages' },
  goHome: 'Revenir à l’accueil',
  notFound: { title: 'Page introuvable', message: 'Ce lien ne mène à aucune page de Paraphe.' },
  slipNotFound: {
    title: 'Ce bordereau n’est plus dans votre tournée',
    message:
      'Il a été réceptionné, annulé ou confié à un autre transporteur. Vous le retrouverez sur Trackdéchets.',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Votre tournée et les signatures enregistrées sont toujours sur ce téléphone.',
  },
};
