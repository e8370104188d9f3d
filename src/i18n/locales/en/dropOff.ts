export const dropOff = {
  title: 'Drop-off',
  handoverTime: 'Handover time',
  changeTime: 'Change the time',
  timeErrors: {
    IN_FUTURE: 'This time has not come yet.',
    BEFORE_PICKUP: 'This time is before the pickup.',
  },
  selectAll: 'Select all',
  confirm: (count: number) => `Confirm the drop-off (${count})`,
  receptionHint: 'The facility signs the reception itself, on Trackdéchets.',
  unsentWarning: 'The facility cannot sign the reception until your pickup has been sent.',
  emptyTitle: 'Nothing on board for this facility',
};
