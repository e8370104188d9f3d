import type { Translations } from '../en';
import { pluralize } from './plural';

export const signing: Translations['signing'] = {
  title: 'Signature du producteur',
  greeting: 'Bonjour, merci de signer ici',
  invitation: (load) => `Vous signez ${load}`,
  handover: (carrierName) => `Vous remettez vos déchets à ${carrierName}.`,
  signerName: 'Votre nom',
  signerPlaceholder: 'Prénom et nom',
  recentSigners: 'Derniers signataires',
  seeSlips: 'Voir ce que vous signez',
  slipsTitle: 'Ce que vous signez',
  moreSlips: (count) => `et ${pluralize(count, 'autre', 'autres')}`,
  destination: (name) => `Vers ${name}`,
  codeOwner: 'Titulaire du code',
  producer: 'Producteur',
  ecoOrganisme: 'Éco-organisme',
  enterCode: 'Saisissez le code de',
  repeatCode: 'Répétez le code de',
  codeProgress: (count, length) =>
    `${pluralize(count, 'chiffre saisi', 'chiffres saisis')} sur ${length}`,
  codeMismatch: 'Les deux codes diffèrent. Recommencez.',
  codeRepeatIncomplete: 'Saisissez le code une seconde fois.',
  offlineHint: 'Hors ligne\u00a0: à saisir deux fois, vérifié plus tard.',
  help: {
    open: 'Où trouver le code',
    title: 'Votre code de signature',
    message:
      'Il compte 4 chiffres et appartient à votre établissement. Vous le trouvez sur Trackdéchets, dans «\u00a0Mes établissements\u00a0», puis «\u00a0Signature\u00a0». Il n’est pas montré au chauffeur et s’efface de ce téléphone une fois vérifié.',
  },
  again: {
    title: 'Ressaisir le code',
    kept: 'Les quantités et l’heure d’enlèvement sont conservées.',
    gone: 'Cet enlèvement n’attend plus de code',
    goneHint: 'Il a été transmis, signé à nouveau ou abandonné.',
  },
};
