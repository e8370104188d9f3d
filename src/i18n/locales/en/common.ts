import { pluralize } from './plural';

export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  confirm: 'Confirm',
  save: 'Save',
  retry: 'Try again',
  refresh: 'Refresh',
  done: 'Done',
  loading: 'Loading',
  training: 'TRAINING',
  trainingHint: 'Nothing here reaches the real register',
  openSettings: 'Open phone settings',
  callFailed: 'This phone cannot place the call.',
  slipCount: (count: number) => pluralize(count, 'slip', 'slips'),
  keys: { separator: 'Decimal point', backspace: 'Delete' },
  age: {
    justNow: 'just now',
    minutes: (count: number) => `${count}\u00a0min ago`,
    hours: (count: number) => `${count}\u00a0h ago`,
    days: (count: number) => `${pluralize(count, 'day', 'days')} ago`,
  },
  discardChanges: {
    title: 'Leave without saving?',
    message: 'What you entered here will be lost.',
    confirm: 'Leave',
    cancel: 'Stay',
  },
};
