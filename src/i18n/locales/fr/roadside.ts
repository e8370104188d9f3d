import type { Translations } from '../en';
import { pluralize, selectPlural } from './plural';

export const roadside: Translations['roadside'] = {
  title: 'Contrôle routier',
  slipPosition: (position, count) => `Bordereau ${position} sur ${count}`,
  nextSlip: 'Bordereau suivant',
  registrations: {
    registered: 'Enlèvement inscrit sur Trackdéchets',
    unsent: 'Signé sur ce téléphone, pas encore sur Trackdéchets',
    refused: 'Signature refusée, absente de Trackdéchets',
    betweenLegs: 'Segment précédent inscrit, le suivant reste à signer',
    unsigned: 'Enlèvement pas encore signé',
  },
  codeKindLabel: 'QR code affiché',
  codeKinds: { slipId: 'N°\u00a0de bordereau', inspectionLink: 'Lien de contrôle' },
  slipCodeLabel: (readableId) => `QR code du bordereau ${readableId}`,
  linkCodeLabel: 'QR code du lien de contrôle de 30 minutes',
  linkCaption: (time) => `Lien de 30\u00a0minutes vers le PDF officiel, valable jusqu’à ${time}`,
  openPdf: 'Ouvrir le PDF',
  downloadPdf: 'Télécharger le PDF',
  sharePdf: 'Partager le PDF',
  pdfMissing: 'PDF pas encore téléchargé – connectez-vous une fois au réseau',
  pdfDownloadedAt: (dateTime) => `PDF téléchargé le ${dateTime}`,
  pdfOutdated: 'Ce PDF date d’avant la signature',
  loadSheet: {
    title: 'Fiche de chargement',
    receiptValidUntil: 'Valable jusqu’au',
    receiptMissing: 'Non renseigné',
    noVehicle:
      'Aucun véhicule n’est indiqué\u00a0: cette fiche reprend les chargements de toute la flotte.',
    unregisteredCount: (count) =>
      `${pluralize(count, 'bordereau n’est pas inscrit', 'bordereaux ne sont pas inscrits')} sur Trackdéchets. Voir le détail ci-dessous.`,
    showCode: 'Afficher le QR code',
    showCodes: (count) => selectPlural(count, 'Afficher le QR code', 'Afficher les QR codes'),
  },
};
