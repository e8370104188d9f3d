import type { Translations } from '../en';
import { pluralize } from './plural';

export const siteImport: Translations['siteImport'] = {
  title: 'Sites',
  summary: 'Positions et notes d’accès',
  introTitle: 'Classez vos sites par distance',
  intro:
    'Trackdéchets n’a pas de coordonnées. Paraphe les apprend à chaque enlèvement, ou à partir de votre liste.',
  formatTitle: 'Une ligne par site, dans un fichier CSV',
  columns: {
    SIRET: 'SIRET',
    ADDRESS: 'Adresse',
    LATITUDE: 'Latitude',
    LONGITUDE: 'Longitude',
    NOTE: 'Note',
  },
  columnHints: {
    SIRET: '14 chiffres',
    ADDRESS: 'Comme sur le bordereau',
    LATITUDE: '48,5392',
    LONGITUDE: '2,6608',
    NOTE: 'Facultative',
  },
  limits:
    'Une cellule vide conserve la valeur enregistrée. Jusqu’à 5\u00a0Mo et 20\u00a0000 lignes.',
  offline: 'Il faut du réseau pour importer ou exporter.',
  chooseFile: 'Choisir un fichier CSV',
  chooseAnotherFile: 'Choisir un autre fichier',
  fileTooLarge: 'Ce fichier dépasse 5\u00a0Mo. Scindez-le et importez chaque partie.',
  export: 'Exporter les sites',
  counts: { created: 'en plus', updated: 'mis à jour', unchanged: 'sans changement' },
  previewHint: 'Rien ne change avant votre confirmation.',
  sampleTitle: 'Premières lignes',
  noPosition: 'Sans position',
  confirm: 'Importer ces sites',
  importedTitle: 'Sites importés',
  importedMessage: 'Vos chauffeurs les recevront à leur prochaine actualisation.',
  errorCount: (count) => `${pluralize(count, 'erreur', 'erreurs')} dans ce fichier`,
  errorHint: 'Rien n’a été importé. Corrigez le fichier, puis choisissez-le à nouveau.',
  hiddenErrorCount: (count) => `Et ${pluralize(count, 'autre erreur', 'autres erreurs')}.`,
  row: (rowNumber) => `Ligne ${rowNumber}`,
  wholeFile: 'Fichier',
  errors: {
    FILE_NOT_CSV:
      'Ce fichier n’est pas un CSV, ou ses accents sont illisibles. Dans votre tableur, choisissez Enregistrer sous, puis CSV UTF-8.',
    FILE_EMPTY: 'Le fichier ne contient aucun site.',
    TOO_MANY_ROWS: 'Le fichier dépasse 20\u00a0000 lignes. Scindez-le.',
    COLUMN_MISSING:
      'Cette colonne manque. La ligne de titres doit contenir SIRET, Adresse, Latitude et Longitude.',
    COLUMN_DUPLICATED: 'Cette colonne figure deux fois.',
    ROW_MALFORMED:
      'Les cellules ne correspondent pas à l’en-tête. Vérifiez les séparateurs et les guillemets.',
    SIRET_INVALID: 'Ce SIRET n’est pas valide.',
    SIRET_ROUNDED:
      'Le tableur a arrondi ce SIRET. Mettez la colonne au format texte et ressaisissez-le.',
    ADDRESS_MISSING: 'L’adresse manque.',
    COORDINATE_INVALID: 'Ce n’est pas une coordonnée en degrés décimaux.',
    COORDINATE_MISSING: 'Indiquez la latitude et la longitude, ou aucune des deux.',
    COORDINATES_SWAPPED: 'La latitude et la longitude semblent inversées.',
    TEXT_TOO_LONG: 'Ce texte est trop long.',
    SITE_DUPLICATED: 'Ce site figure déjà plus haut dans le fichier.',
  },
};
