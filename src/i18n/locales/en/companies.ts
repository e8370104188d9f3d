export const companies = {
  title: 'Choose your company',
  signedInAs: (name: string) => `Signed in as ${name}`,
  current: 'Current',
  readOnly: 'Read-only',
  dormant: 'Dormant',
  cannotSign: 'You can see its route, but not sign.',
  emptyTitle: 'No transport company on this account',
  emptyMessage: 'Ask your office to invite you to its company on Trackdéchets, then refresh.',
  loadFailed: 'Your companies could not be loaded',
};
