export const alertAddress = {
  title: 'Email alerts',
  summary: 'When a signature fails',
  introTitle: 'Know when a pickup needs attention',
  intro:
    'This address gets one email for each pickup that Trackdéchets refuses. It never contains a signature code.',
  email: 'Email address',
  emailHint: 'Leave it empty to turn the alerts off.',
  sandbox: 'No email is sent in training.',
  enabled: (email: string) => `Alerts go to ${email}.`,
  disabled: 'Alerts are off.',
  loadFailed: 'The alert address could not be loaded',
};
