import type { Position, Route } from '@/api/types';

import { listSlipIds } from './batchState';
import { indexById, reuseUnchanged } from './collections';
import { groupByFacility, listVehicleSlips } from './facilities';
import { createRouteSlip, overlaySlips } from './overlay';
import { sumGrams } from './quantities';
import { buildStops } from './stops';
import type { DropOff, Facility, LocalSiteEdit, QueuedBatch, RouteSlip, Skip, Stop } from './types';

export type LoadScope = 'vehicle' | 'company';

export interface RouteSources {
  route: Route | null;
  /** The company's batches, in creation order. */
  batches: readonly QueuedBatch[];
  dropOffs: readonly DropOff[];
  skips: readonly Skip[];
  siteEdits: readonly LocalSiteEdit[];
  plates: string[];
  devicePosition: Position | null;
  now: Date;
}

export interface OnBoardView {
  facilities: Facility[];
  slipCount: number;
  totalGrams: number;
  /** Dropped off, and waiting for the facility's reception. */
  delivered: Facility[];
  /** Loads whose signature the register refused, as they were signed. */
  refusedLoads: RouteSlip[];
  /** Still carried after one leg, and to be signed for the next, which is this carrier's too. */
  betweenLegs: RouteSlip[];
  plates: string[];
  scope: LoadScope;
  otherVehicleSlipCount: number;
}

export interface RouteView {
  /** The route with no local action applied. It is converted once, not at each rebuild. */
  downloaded: { route: Route | null; slips: RouteSlip[] };
  /** Includes the refused loads that the route no longer lists. */
  slipsById: ReadonlyMap<string, RouteSlip>;
  stops: Stop[];
  /** Without a current vehicle, both scopes show the company's loads. */
  onBoard: Record<LoadScope, OnBoardView>;
}

const EMPTY_ON_BOARD_VIEW: OnBoardView = {
  facilities: [],
  slipCount: 0,
  totalGrams: 0,
  delivered: [],
  refusedLoads: [],
  betweenLegs: [],
  plates: [],
  scope: 'company',
  otherVehicleSlipCount: 0,
};

export const EMPTY_ROUTE_VIEW: RouteView = {
  downloaded: { route: null, slips: [] },
  slipsById: new Map(),
  stops: [],
  onBoard: { vehicle: EMPTY_ON_BOARD_VIEW, company: EMPTY_ON_BOARD_VIEW },
};

function groupLoads(slips: RouteSlip[], previous: OnBoardView) {
  const onBoardSlips = slips.filter(({ placement }) => placement === 'onBoard');
  const deliveredSlips = slips.filter(({ placement }) => placement === 'delivered');
  return {
    facilities: reuseUnchanged(previous.facilities, groupByFacility(onBoardSlips)),
    slipCount: onBoardSlips.length,
    totalGrams: sumGrams(onBoardSlips),
    delivered: reuseUnchanged(previous.delivered, groupByFacility(deliveredSlips)),
    betweenLegs: slips.filter(({ placement }) => placement === 'toCollect'),
  };
}

/** A load between legs has the plates of its next leg, but is still where this phone loaded it. */
function listCarriedSlips(slips: RouteSlip[], { batches, plates }: RouteSources): RouteSlip[] {
  const signedSlipIds = new Set(batches.flatMap((batch) => listSlipIds(batch, 'signed')));
  const ownLoads = slips.filter(
    ({ id, placement }) => placement === 'toCollect' && signedSlipIds.has(id),
  );
  return [...new Set([...listVehicleSlips(slips, plates), ...ownLoads])];
}

function buildOnBoardViews(
  slips: RouteSlip[],
  refusedLoads: RouteSlip[],
  sources: RouteSources,
  previous: RouteView['onBoard'],
): RouteView['onBoard'] {
  const { route, plates } = sources;
  const takenSlips = slips.filter(
    ({ placement, origin }) =>
      placement !== 'toCollect' ||
      (origin.kind === 'PREVIOUS_CARRIER' && origin.orgId === route?.company.orgId),
  );
  const hasVehicle = plates.length > 0;
  const companyLoads = groupLoads(takenSlips, previous.company);
  const vehicleLoads = hasVehicle
    ? groupLoads(listCarriedSlips(takenSlips, sources), previous.vehicle)
    : companyLoads;
  const shared = {
    plates,
    refusedLoads: reuseUnchanged(previous.company.refusedLoads, refusedLoads),
    otherVehicleSlipCount: companyLoads.slipCount - vehicleLoads.slipCount,
  };
  return {
    company: { ...shared, ...companyLoads, scope: 'company' },
    vehicle: { ...shared, ...vehicleLoads, scope: hasVehicle ? 'vehicle' : 'company' },
  };
}

function convertRoute(
  route: Route | null,
  previous: RouteView['downloaded'],
): RouteView['downloaded'] {
  if (route === previous.route) return previous;
  return { route, slips: reuseUnchanged(previous.slips, route?.slips.map(createRouteSlip) ?? []) };
}

/** Builds what the screens show. Slips, stops and facilities equal to `previous` ones are reused. */
export function buildRouteView(sources: RouteSources, previous = EMPTY_ROUTE_VIEW): RouteView {
  const downloaded = convertRoute(sources.route, previous.downloaded);
  const overlay = overlaySlips(downloaded.slips, sources.batches, sources.dropOffs);
  const slips = reuseUnchanged([...previous.slipsById.values()], overlay.slips);
  const stops = buildStops({ ...sources, points: sources.route?.points ?? [], slips });
  const onBoard = buildOnBoardViews(slips, overlay.refusedLoads, sources, previous.onBoard);
  return {
    downloaded,
    slipsById: indexById([...onBoard.company.refusedLoads, ...slips]),
    stops: reuseUnchanged(previous.stops, stops),
    onBoard,
  };
}
