import { pluralize, selectPlural } from './plural';

export const roadside = {
  title: 'Roadside check',
  slipPosition: (position: number, count: number) => `Slip ${position} of ${count}`,
  nextSlip: 'Next slip',
  registrations: {
    registered: 'Pickup recorded on Trackdéchets',
    unsent: 'Signed on this phone, not yet on Trackdéchets',
    refused: 'Signature refused, not on Trackdéchets',
    betweenLegs: 'Previous leg recorded, next leg not signed yet',
    unsigned: 'Pickup not signed yet',
  },
  codeKindLabel: 'QR code shown',
  codeKinds: { slipId: 'Slip number', inspectionLink: 'Inspection link' },
  slipCodeLabel: (readableId: string) => `QR code of slip ${readableId}`,
  linkCodeLabel: 'QR code of the 30-minute inspection link',
  linkCaption: (time: string) => `30-minute link to the official PDF, valid until ${time}`,
  openPdf: 'Open PDF',
  downloadPdf: 'Download the PDF',
  sharePdf: 'Share the PDF',
  pdfMissing: 'PDF not yet downloaded – connect once',
  pdfDownloadedAt: (dateTime: string) => `PDF downloaded ${dateTime}`,
  pdfOutdated: 'This PDF predates the signature',
  loadSheet: {
    title: 'Load sheet',
    receiptValidUntil: 'Valid until',
    receiptMissing: 'None on file',
    noVehicle: 'No vehicle is set, so this sheet lists the loads of the whole company.',
    unregisteredCount: (count: number) =>
      `${pluralize(count, 'slip is', 'slips are')} not recorded on Trackdéchets. Each one is marked below.`,
    showCode: 'Show the QR code',
    showCodes: (count: number) => selectPlural(count, 'Show the QR code', 'Show the QR codes'),
  },
};
