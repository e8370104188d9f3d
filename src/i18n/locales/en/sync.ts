import { pluralize } from './plural';

export const sync = {
  offline: 'Offline',
  refreshRoute: 'Refresh the route',
  refreshing: 'Refreshing…',
  refreshFailed: 'Refresh failed',
  stale: 'Route out of date',
  notStored: 'Route not stored',
  refreshedAt: (age: string) => `Updated ${age}`,
  pendingCount: (count: number) => `${count}\u00a0pending`,
  failedCount: (count: number) => `${count}\u00a0to fix`,
  pdfProgress: (storedCount: number, totalCount: number) => `PDFs: ${storedCount} of ${totalCount}`,
  pdfsMissing: (count: number) => `${pluralize(count, 'PDF', 'PDFs')} missing`,
  readyOffline: 'Ready offline',
  openPendingHint: 'Opens the pending actions',
  unsignedSlips: (pointName: string, count: number) =>
    `${pointName}: ${pluralize(count, 'slip is', 'slips are')} not signed on Trackdéchets.`,
  showDetails: 'See what to do',
  storageTitle: 'Storage problem on this phone',
  storageProblems: {
    QUEUE_UNREADABLE:
      'A saved signature could not be read. It has not been erased. If a pickup is back in To collect, check it with the office and sign it again.',
    ROUTE_UNREADABLE: 'The stored route could not be read. Refresh it when you have network.',
    LOCAL_DATA_UNREADABLE:
      'Your vehicle, drop-offs or settings could not be read. Check them before you leave.',
    WRITE_FAILED: 'The latest changes could not be saved. Free up some storage.',
  },
  otherUsers: {
    title: (count: number) =>
      `${pluralize(count, 'unsent pickup', 'unsent pickups')} on this phone`,
    oldest: (age: string) => `First signed ${age}.`,
    message: 'The same driver must sign in here to finish sending.',
  },
};
