import * as fc from 'fast-check';

import { isDeepEqual } from './collections';

describe('isDeepEqual', () => {
  it('accepts a copy of any JSON value', () => {
    fc.assert(fc.property(fc.json(), (text) => isDeepEqual(JSON.parse(text), JSON.parse(text))));
  });

  it('ignores the order of keys', () => {
    expect(isDeepEqual({ a: 1, b: 2 }, { b: 2, a: 1 })).toBe(true);
  });

  it.each([
    [{ a: [{ b: 1 }] }, { a: [{ b: 2 }] }],
    [{ a: 1 }, { a: 1, b: null }],
    [{ a: undefined }, { b: 1 }],
    [[1], [1, 2]],
    [[], {}],
    [null, {}],
  ])('tells %j from %j', (left, right) => {
    expect([isDeepEqual(left, right), isDeepEqual(right, left)]).toEqual([false, false]);
  });
});
