import {
  buildCompany,
  buildDestination,
  buildOnBoardSlip,
  buildPoint,
  buildSlip,
  DEPOT_POSITION,
} from '../../test/fakes/builders';
import { buildView } from '../../test/support/buildView';

import { applyStopOrder, summarizeDay } from './stops';

const POINTS = [
  buildPoint({ name: 'Zinguerie' }),
  buildPoint({ name: 'Atelier', distanceKm: 15 }),
  buildPoint({ name: 'imprimerie', distanceKm: 2 }),
  buildPoint({ name: 'Ébénisterie' }),
  buildPoint({ name: 'Garage', distanceKm: 8 }),
];
const SLIPS = POINTS.map((point) => buildSlip({ point }));

describe('stops', () => {
  it('are nearest first, then by name for points with no position', () => {
    const { stops } = buildView(SLIPS, { points: POINTS, devicePosition: DEPOT_POSITION });
    expect(stops.map(({ name, distanceKm }) => [name, distanceKm])).toEqual([
      ['imprimerie', 2],
      ['Garage', 8],
      ['Atelier', 15],
      ['Ébénisterie', null],
      ['Zinguerie', null],
    ]);
  });

  it('are by name, whatever the case and accents, with no device position', () => {
    const names = buildView(SLIPS, { points: POINTS }).stops.map(({ name }) => name);
    expect(names).toEqual(['Atelier', 'Ébénisterie', 'Garage', 'imprimerie', 'Zinguerie']);
  });

  it('keep a frozen order, with new stops last', () => {
    const { stops } = buildView(SLIPS.slice(0, 3));
    const names = applyStopOrder(stops, [POINTS[0].id, POINTS[2].id]).map(({ name }) => name);
    expect(names).toEqual(['Zinguerie', 'imprimerie', 'Atelier']);
  });

  it('leave a skipped stop out of what remains today', () => {
    const skips = [{ pointId: POINTS[0].id, reason: 'OTHER', skippedAt: new Date().toISOString() }];
    expect(summarizeDay(buildView(SLIPS, { skips }).stops)).toMatchObject({
      openStopCount: 4,
      skippedStopCount: 1,
      remainingGrams: 4_000_000,
    });
  });
});

describe('on board', () => {
  it('is grouped by facility, with totals', () => {
    const destination = buildDestination({ name: 'Aciérie' });
    const slips = [
      buildOnBoardSlip(),
      buildOnBoardSlip({ destination, quantityGrams: 100_000 }),
      buildOnBoardSlip({ destination, quantityGrams: 200_000 }),
    ];
    const { facilities } = buildView(slips).onBoard.company;
    expect(facilities.map(({ totalGrams }) => totalGrams)).toEqual([300_000, 1_000_000]);
  });

  it("hides other vehicles' loads, however the plate is spelled", () => {
    const slips = [['ab 123 cd'], ['GH-456-IJ'], []].map((plates) => buildOnBoardSlip({ plates }));
    const { vehicle, company } = buildView(slips, { plates: ['AB-123-CD'] }).onBoard;
    expect(vehicle.facilities[0].slips.map(({ id }) => id)).toEqual([slips[0].id, slips[2].id]);
    expect(vehicle.otherVehicleSlipCount).toBe(1);
    expect(company.slipCount).toBe(3);
  });

  it("lists a load between two of this carrier's legs, and not another carrier's", () => {
    const slips = [buildCompany().orgId, '11111111100011'].map((orgId) =>
      buildSlip({ point: buildPoint({ origin: { kind: 'PREVIOUS_CARRIER', orgId } }) }),
    );
    expect(buildView(slips).onBoard.vehicle.betweenLegs).toMatchObject([{ id: slips[0].id }]);
  });
});

describe('object identity', () => {
  it('is kept for the slips and stops that a new download leaves unchanged', () => {
    const previous = buildView(SLIPS);
    const slips = JSON.parse(JSON.stringify(SLIPS.slice(1)));
    slips[0].quantityGrams = 5000;
    const view = buildView(slips, { previous });
    const isReused = ({ id }) => view.slipsById.get(id) === previous.slipsById.get(id);
    expect(slips.map(isReused)).toEqual([false, true, true, true]);
    expect(view.stops.map((stop) => previous.stops.includes(stop))).toEqual([
      false,
      true,
      true,
      true,
    ]);
  });
});
