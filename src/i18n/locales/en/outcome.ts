import { selectPlural } from './plural';

export const outcome = {
  sending: {
    title: 'Sending the pickup…',
    message: 'It is saved on this phone. Stay a moment to know that it is accepted.',
  },
  sent: { title: 'Pickup sent', message: 'Trackdéchets has recorded the signatures.' },
  saved: {
    title: 'Saved on this phone',
    message: 'Not in the register yet. It will be sent by itself, with nothing to enter again.',
  },
  refused: { title: 'Pickup refused', message: 'A refused slip is not valid for the road.' },
  conflict: {
    title: 'Not every slip was signed',
    message: 'A slip below was changed elsewhere and is not valid for the road.',
  },
  codeUnverified: 'The producer’s code is not verified yet.',
  slips: (count: number) => selectPlural(count, 'slip', 'slips'),
  loaded: 'on board',
  signature: (time: string, name: string | null) =>
    name ? `Signed at ${time} by ${name}` : `Signed at ${time}`,
  signRemaining: 'Sign other slips here',
};
