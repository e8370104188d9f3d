export const shell = {
  tabs: { toCollect: 'To collect', onBoard: 'On board', settings: 'Settings' },
  goHome: 'Back to the start',
  notFound: { title: 'Page not found', message: 'This link leads nowhere in Paraphe.' },
  slipNotFound: {
    title: 'This slip is no longer on your route',
    message:
      'It was received, cancelled or given to another carrier. You can still find it on Trackdéchets.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your route and the signatures that you saved are still on this phone.',
  },
};
