import { pluralize, selectPlural } from './plural';

export const collect = {
  title: 'To collect',
  stopsLeft: (count: number) => selectPlural(count, 'stop left', 'stops left'),
  stopsDone: (count: number) => selectPlural(count, 'stop done', 'stops done'),
  tonnesLeft: 'to collect',
  tonnesCollected: 'collected',
  nextStop: 'Next stop',
  openStop: 'Open this stop',
  sections: { open: 'Then', skipped: 'Skipped today', done: 'Done today' },
  blockedCount: (count: number) => `${count} blocked`,
  blockedSlips: (title: string, count: number) => `${title} (${pluralize(count, 'slip', 'slips')})`,
  allDone: { title: 'Every stop is done', message: 'Your load is listed under On board.' },
  empty: {
    title: 'Nothing to collect today',
    message: 'Slips appear here as soon as your company is named as their carrier.',
  },
  unavailable: 'The route is not on this phone yet',
  locationDenied: {
    title: 'Sorted alphabetically',
    message: 'Allow location to see the nearest stop first.',
  },
  readOnly: 'You can see the route but not sign',
  otherFamilies: {
    title: (count: number) =>
      `${pluralize(count, 'other slip', 'other slips')} to sign on Trackdéchets`,
    message: (families: string) => `Paraphe does not sign these: ${families}.`,
  },
  filter: {
    open: 'Search and filter',
    close: 'Close the search',
    search: 'Search',
    placeholder: 'Name, town, waste or slip number',
    labels: 'Round or plate',
    all: 'All',
    noMatch: 'No stop matches',
    noMatchHint: 'Check the spelling, or clear the filter to see the whole route.',
    clear: 'Clear the filter',
  },
};
