import type { Translations } from '../en';
import { pluralize, selectPlural } from './plural';

export const collect: Translations['collect'] = {
  title: 'À collecter',
  stopsLeft: (count) => selectPlural(count, 'arrêt restant', 'arrêts restants'),
  stopsDone: (count) => selectPlural(count, 'arrêt fait', 'arrêts faits'),
  tonnesLeft: 'à collecter',
  tonnesCollected: 'collecté',
  nextStop: 'Prochain arrêt',
  openStop: 'Ouvrir cet arrêt',
  sections: { open: 'Ensuite', skipped: 'Reportés', done: 'Faits aujourd’hui' },
  blockedCount: (count) => pluralize(count, 'bloqué', 'bloqués'),
  blockedSlips: (title, count) => `${title} (${pluralize(count, 'bordereau', 'bordereaux')})`,
  allDone: {
    title: 'Tous les arrêts sont faits',
    message: 'Votre chargement est dans l’onglet À bord.',
  },
  empty: {
    title: 'Rien à collecter aujourd’hui',
    message: 'Un bordereau apparaît ici dès que votre entreprise en est le transporteur.',
  },
  unavailable: 'La tournée n’est pas encore sur ce téléphone',
  locationDenied: {
    title: 'Tri par ordre alphabétique',
    message: 'Autorisez la localisation pour voir l’arrêt le plus proche en premier.',
  },
  readOnly: 'Vous voyez la tournée, sans pouvoir signer',
  otherFamilies: {
    title: (count) =>
      `${pluralize(count, 'autre bordereau', 'autres bordereaux')} à signer sur Trackdéchets`,
    message: (families) => `Paraphe ne signe pas ces familles\u00a0: ${families}.`,
  },
  filter: {
    open: 'Rechercher et filtrer',
    close: 'Fermer la recherche',
    search: 'Rechercher',
    placeholder: 'Nom, ville, déchet ou numéro',
    labels: 'Tournée ou immatriculation',
    all: 'Tout',
    noMatch: 'Aucun arrêt ne correspond',
    noMatchHint: 'Vérifiez l’orthographe, ou effacez le filtre pour voir toute la tournée.',
    clear: 'Effacer le filtre',
  },
};
