export const welcome = {
  appName: 'Paraphe',
  headlineStart: 'Sign your waste slips\n',
  headlineEmphasis: 'at the loading dock.',
  subtitle: 'Your route, both signatures and your roadside papers, even with no network.',
  features: { offline: 'Works offline', grouped: 'Grouped signing', roadside: 'QR code and PDF' },
  signIn: 'Sign in with Trackdéchets',
  offline: 'Signing in needs a connection.',
  signInFailures: {
    cancelled: {
      title: 'Sign-in cancelled',
      message: 'The Trackdéchets page was closed before the end. Try again.',
    },
    refused: {
      title: 'Sign-in refused',
      message: 'Try again, and authorize Paraphe on the Trackdéchets page.',
    },
  },
  expired: {
    title: 'Session expired',
    message: 'Sign in again. Your route and your signatures are kept on this phone.',
    showPapers: 'Show my papers',
  },
};
