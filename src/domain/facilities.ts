import { sumGrams } from './quantities';
import { compactText, sortByName } from './text';
import type { Facility, RouteSlip } from './types';

/** A slip without plates could be on any vehicle, so it is never hidden. */
export function listVehicleSlips(
  slips: readonly RouteSlip[],
  vehiclePlates: readonly string[],
): RouteSlip[] {
  const compactPlates = vehiclePlates.map(compactText);
  const matchingSpellings = [...new Set(slips.flatMap(({ plates }) => plates))].filter((plate) =>
    compactPlates.includes(compactText(plate)),
  );
  return slips.filter(
    ({ plates }) =>
      plates.length === 0 || plates.some((plate) => matchingSpellings.includes(plate)),
  );
}

export function groupByFacility(slips: readonly RouteSlip[]): Facility[] {
  const facilitiesById = new Map<string, Omit<Facility, 'totalGrams'>>();
  for (const slip of slips) {
    const { destination } = slip;
    const id = destination.orgId ?? destination.name;
    const facility = facilitiesById.get(id) ?? { id, destination, slips: [] };
    facility.slips.push(slip);
    facilitiesById.set(id, facility);
  }
  return sortByName([...facilitiesById.values()], ({ destination }) => destination.name).map(
    (facility) => ({ ...facility, totalGrams: sumGrams(facility.slips) }),
  );
}
