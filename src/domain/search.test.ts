import { buildPoint, buildSlip, buildSlips } from '../../test/fakes/builders';
import { buildView } from '../../test/support/buildView';

import { filterStops, listLabels } from './search';

describe('filterStops', () => {
  it('shows the 8 slips of round T3 among 60', () => {
    const { stops } = buildView([
      ...buildSlips(8, { roundLabel: 'T3' }),
      ...buildSlips(2, { roundLabel: 'T30' }),
      ...buildSlips(50, { point: buildPoint({ name: 'Atelier' }) }),
    ]);
    const filteredStops = filterStops(stops, { search: '', label: { kind: 'round', value: 'T3' } });
    expect(filteredStops).toMatchObject([{ slips: { length: 8 }, totalGrams: 8_000_000 }]);
  });

  it.each(['ebenisterie', 'MEAUX ébé', '15 01 10', '150110', 'gh456', 'souillés'])(
    'finds a stop by "%s"',
    (search) => {
      const point = buildPoint({ name: 'Ébénisterie Roux', address: '3 rue Haute, 77100 Meaux' });
      const waste = { wasteCode: '15 01 10*', wasteLabel: 'Emballages souillés' };
      const { stops } = buildView([
        buildSlip(),
        buildSlip({ point, ...waste, plates: ['GH-456-IJ'] }),
      ]);
      expect(filterStops(stops, { search, label: null })).toMatchObject([{ id: point.id }]);
    },
  );

  it('finds a stop by a street number and a postal code', () => {
    const { stops } = buildView([buildSlip()]);
    expect(filterStops(stops, { search: '12 tilleuls 77000', label: null })).toHaveLength(1);
  });
});

describe('listLabels', () => {
  it('lists rounds, then plates, once per spelling', () => {
    const slips = [
      buildSlip({ roundLabel: 't3', plates: ['ab 123 cd'] }),
      buildSlip({ roundLabel: 'T3', plates: ['AB-123-CD'] }),
      buildSlip({ roundLabel: 'T1' }),
    ];
    expect(listLabels(slips).map(({ value }) => value)).toEqual(['T1', 'T3', 'AB-123-CD']);
  });
});
