import type { Translations } from '../en';
import { pluralize } from './plural';

export const settings: Translations['settings'] = {
  sections: {
    work: 'Mon activité',
    fleet: 'Flotte',
    language: 'Langue',
    theme: 'Thème',
    textSize: 'Taille du texte',
  },
  company: 'Établissement',
  noVehicle: 'Non renseigné',
  vehicleHint:
    'Ces plaques figurent sur les bordereaux que vous signez et déterminent votre chargement dans À\u00a0bord.',
  languages: { system: 'Auto', fr: 'Français', en: 'English' },
  themes: { system: 'Auto', light: 'Clair', dark: 'Sombre' },
  textSizes: { small: 'Petite', medium: 'Moyenne', large: 'Grande' },
  environment: {
    label: 'Environnement',
    names: { prod: 'Production', sandbox: 'Formation' },
    hints: {
      prod: 'Les signatures vont au registre officiel.',
      sandbox: 'Entraînez-vous avec un compte du bac à sable Trackdéchets.',
    },
    blocked:
      'Transmettez ou abandonnez vos enlèvements en attente avant de changer d’environnement.',
  },
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter\u00a0?',
    message: 'Il vous faudra du réseau pour vous reconnecter.',
    unsentTitle: (count) => pluralize(count, 'enlèvement non transmis', 'enlèvements non transmis'),
    unsentMessage:
      'Vos signatures restent sur ce téléphone, mais n’arriveront sur Trackdéchets que lorsque vous vous y reconnecterez.',
    confirm: 'Me déconnecter',
    cancel: 'Rester connecté',
  },
  version: (version) => `Paraphe ${version}`,
};
