import { extractUnNumber } from './adr';

describe('extractUnNumber', () => {
  it.each([
    ['UN 1263 DÉCHET PEINTURES, 3, II, (D/E)', '1263'],
    ['Déchet, un3082, matière dangereuse', '3082'],
    ['Code ONU : 2794', '2794'],
    ['ONU n° 1993', '1993'],
    ['3175 solides contenant du liquide inflammable', '3175'],
    ['1000 L non soumis', null],
    ['Non soumis (ADR 2025)', null],
    ['Livré dans un 1000 L', null],
    [null, null],
  ])('reads "%s" as %s', (mention, expected) => {
    expect(extractUnNumber(mention)).toBe(expected);
  });
});
