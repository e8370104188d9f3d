import { pluralize, selectPlural } from './plural';

export const onBoard = {
  totalLabel: 'on board',
  slipLabel: (count: number) => selectPlural(count, 'slip', 'slips'),
  facilityLabel: (count: number) => selectPlural(count, 'facility', 'facilities'),
  scopeLabel: 'Load shown',
  scopes: { vehicle: 'My vehicle', company: 'Whole company' },
  setVehicle: 'Set my vehicle',
  allVehicles: 'All vehicles',
  showLoadSheet: 'Show the load sheet',
  dropOff: 'Drop off at facility',
  temporaryStorage: 'Temporary storage',
  emptyTitle: 'Nothing on board',
  emptyMessage: 'The slips that you sign appear here, grouped by facility.',
  otherVehicles: (count: number) =>
    `${pluralize(count, 'slip is', 'slips are')} on the company’s other vehicles.`,
  unsignedLoad:
    'No signed slip is on board. The load sheet lists the loads that still need a signature.',
  showStops: 'See what to collect',
  awaitingReception: 'Waiting for the facility’s reception',
  handedOverAt: (dateTime: string) => `Handed over ${dateTime}`,
  undoDropOff: 'Undo the drop-off',
};
