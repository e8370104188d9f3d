import { pluralize } from './plural';

export const settings = {
  sections: {
    work: 'My work',
    fleet: 'Fleet',
    language: 'Language',
    theme: 'Theme',
    textSize: 'Text size',
  },
  company: 'Company',
  noVehicle: 'Not set',
  vehicleHint: 'These plates go on the slips that you sign, and select your load in On board.',
  languages: { system: 'Auto', fr: 'Français', en: 'English' },
  themes: { system: 'Auto', light: 'Light', dark: 'Dark' },
  textSizes: { small: 'Small', medium: 'Medium', large: 'Large' },
  environment: {
    label: 'Environment',
    names: { prod: 'Production', sandbox: 'Training' },
    hints: {
      prod: 'Signatures go to the official register.',
      sandbox: 'Practise on the Trackdéchets sandbox, with its own account.',
    },
    blocked: 'Send or discard your pending pickups before you switch environment.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'You will need network to sign in again.',
    unsentTitle: (count: number) =>
      `${pluralize(count, 'pickup has', 'pickups have')} not been sent`,
    unsentMessage:
      'Your signatures stay on this phone, but will not reach Trackdéchets until you sign in on it again.',
    confirm: 'Sign out now',
    cancel: 'Stay signed in',
  },
  version: (version: string) => `Paraphe ${version}`,
};
