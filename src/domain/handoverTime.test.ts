import { buildOnBoardSlip } from '../../test/fakes/builders';

import { resolveHandoverTime, validateHandoverTime } from './handoverTime';

describe('resolveHandoverTime', () => {
  it('dates 23:50, picked at 00:10, on the day before', () => {
    const time = resolveHandoverTime(new Date(2026, 2, 10, 23, 50), new Date(2026, 2, 10, 0, 10));

    expect(time).toEqual(new Date(2026, 2, 9, 23, 50));
  });

  it('keeps a time slightly ahead on the same day, so that it can be refused', () => {
    const time = resolveHandoverTime(new Date(2026, 2, 10, 10, 5), new Date(2026, 2, 10, 10, 0));

    expect(time).toEqual(new Date(2026, 2, 10, 10, 5));
  });
});

describe('validateHandoverTime', () => {
  it('accepts the minute of the pickup', () => {
    const slip = buildOnBoardSlip({ takenOverAt: '2026-03-10T10:00:45.000Z' });

    const error = validateHandoverTime(
      new Date('2026-03-10T10:00Z'),
      [slip],
      new Date('2026-03-10T11:00Z'),
    );

    expect(error).toBeNull();
  });
});
