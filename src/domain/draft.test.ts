import { buildSlip } from '../../test/fakes/builders';
import { buildView } from '../../test/support/buildView';

import { createBatchContent } from './batchCreation';
import { createDraft, getSlipLoad, isPlateRequired, listLoadChanges, validateLoad } from './draft';

const ECO_ORGANISME = { orgId: '22222222200022', name: 'Éco-collecte' };

function buildDraft(slips) {
  const slipIds = slips.map(({ id }) => id);
  return createDraft('batch-id', buildView(slips).stops[0], slipIds);
}

describe('a draft', () => {
  it('needs no code when the producer has already signed every slip', () => {
    expect(buildDraft([buildSlip({ codeHolder: null })]).codeHolder).toBeNull();
  });

  it("offers the eco-organisme's code only if it is valid for every slip", () => {
    const ecoSlip = buildSlip({ ecoOrganisme: ECO_ORGANISME });
    expect(buildDraft([ecoSlip, buildSlip({ codeHolder: null })]).ecoOrganisme).toBe(ECO_ORGANISME);
    expect(buildDraft([ecoSlip, buildSlip()]).ecoOrganisme).toBeNull();
  });

  it('asks the producer to confirm a new quantity, and not a new quantity type', () => {
    const slips = [buildSlip(), buildSlip()];
    const draft = buildDraft(slips);
    draft.loads[slips[0].id].quantityGrams = 1_500_000;
    draft.loads[slips[1].id].quantityType = 'REAL';
    expect(listLoadChanges(draft)).toMatchObject([
      { slip: { id: slips[0].id }, isLargeChange: true },
    ]);
  });

  it('sends only corrected values, so that a fraction of a kilogram is not rounded', () => {
    const [kept, corrected] = [buildSlip({ quantityGrams: 1250 }), buildSlip()];
    const draft = buildDraft([kept, corrected]);
    const packaging = [{ ...corrected.packaging[0], count: 5 }];
    draft.loads[corrected.id] = { quantityGrams: 2_010_000, quantityType: 'REAL', packaging };
    const { payload } = createBatchContent(draft, {});
    expect(payload.quantities).toEqual({ [corrected.id]: '2.010' });
    expect(payload.slipDetails).toMatchObject({
      [kept.id]: { packaging: null, contentHash: kept.contentHash },
      [corrected.id]: { packaging, quantityType: 'REAL', originalQuantityGrams: 1_000_000 },
    });
  });
});

describe('validateLoad', () => {
  it.each([
    ['QUANTITY_REQUIRED', { quantityGrams: null }],
    ['QUANTITY_TOO_LOW', { quantityGrams: 0 }],
    ['PACKAGING_REQUIRED', { packaging: [] }],
    [null, { quantityGrams: 900_000_000, transportMode: 'RIVER' }],
  ])('gives %s for an uncorrected slip with %o', (expected, overrides) => {
    const slip = buildSlip(overrides);
    expect(validateLoad(slip, getSlipLoad(slip))).toBe(expected);
  });
});

describe('isPlateRequired', () => {
  it.each([
    ['ROAD', true],
    ['UNKNOWN', true],
    ['RIVER', false],
  ])('for mode %s is %s', (transportMode, expected) => {
    expect(isPlateRequired([buildSlip({ transportMode })])).toBe(expected);
  });
});
