import { buildSlip, buildSlips } from '../../test/fakes/builders';

import { getSelectionObstacle, selectAllSlips } from './selection';

describe('selection', () => {
  it('stops at 20 slips, and lets a selected one stay', () => {
    const slips = buildSlips(21);
    const selectedSlips = selectAllSlips(slips);
    expect(selectedSlips).toHaveLength(20);
    expect(getSelectionObstacle(slips[20], selectedSlips)).toBe('LIMIT_REACHED');
    expect(getSelectionObstacle(slips[0], selectedSlips)).toBeNull();
  });

  it("refuses a slip that needs another company's code", () => {
    const slip = buildSlip({ codeHolder: { orgId: '11111111100011', name: 'Other' } });
    expect(getSelectionObstacle(slip, [buildSlip()])).toBe('OTHER_SIGNER');
  });

  it('mixes slips that need a code with slips that need none', () => {
    expect(selectAllSlips([buildSlip({ codeHolder: null }), buildSlip()])).toHaveLength(2);
  });

  it.each([
    ['BLOCKED', { blockers: ['RECEIPT_MISSING'] }],
    ['BLOCKED', { blockers: ['PACKAGING_MISSING'], isLoadEditable: false }],
    [null, { blockers: ['PACKAGING_MISSING'], isLoadEditable: true }],
  ])('gives %s for %o', (expected, overrides) => {
    expect(getSelectionObstacle(buildSlip(overrides), [])).toBe(expected);
  });
});
