import { groupBy } from '@/domain/collections';
import type { Facility, RouteSlip } from '@/domain/types';

export type LoadRow = { key: string } & (
  | { kind: 'facility'; facility: Facility }
  | { kind: 'slip'; slip: RouteSlip; isLast: boolean }
  | { kind: 'deliveredHeading' }
  | { kind: 'dropOff'; facilityName: string; slips: RouteSlip[] }
);

/** Flattens the facilities so that the list virtualizes each slip, not each facility. */
export function listLoadRows(facilities: Facility[], delivered: Facility[]): LoadRow[] {
  const onBoardRows = facilities.flatMap((facility): LoadRow[] => [
    { kind: 'facility', key: `facility/${facility.id}`, facility },
    ...facility.slips.map((slip): LoadRow => ({
      kind: 'slip',
      key: slip.id,
      slip,
      isLast: slip === facility.slips.at(-1),
    })),
  ]);
  const dropOffRows = delivered.flatMap(({ id, destination, slips }) =>
    [...groupBy(slips, (slip) => `${id}/${slip.dropOff?.id}`)].map(
      ([key, dropOffSlips]): LoadRow => ({
        kind: 'dropOff',
        key,
        facilityName: destination.name,
        slips: dropOffSlips,
      }),
    ),
  );
  if (dropOffRows.length === 0) return onBoardRows;
  return [...onBoardRows, { kind: 'deliveredHeading', key: 'delivered' }, ...dropOffRows];
}
