import {
  validateAccessNote,
  validateEmail,
  validatePackaging,
  validatePlate,
  validateProducerCode,
  validateQuantity,
  validateSignerName,
} from './validation';

function buildPackaging(type, count, otherLabel = null) {
  return { type, count, otherLabel, volumeLiters: null };
}

describe('validation', () => {
  it.each([
    [null, 'QUANTITY_REQUIRED'],
    [0, 'QUANTITY_TOO_LOW'],
    [1000, null],
    [40_000_000, null],
    [40_001_000, 'QUANTITY_TOO_HIGH'],
  ])('of quantity %s g gives %s', (grams, expected) => {
    expect(validateQuantity(grams)).toBe(expected);
  });

  it.each([
    ['', 'CODE_INCOMPLETE'],
    ['123', 'CODE_INCOMPLETE'],
    ['0123', 'CODE_INVALID'],
    ['12345', 'CODE_INVALID'],
    ['1000', null],
  ])('of code "%s" gives %s', (code, expected) => {
    expect(validateProducerCode(code)).toBe(expected);
  });

  it.each([
    ['  ', 'NAME_REQUIRED'],
    ['x'.repeat(251), 'NAME_TOO_LONG'],
    ['A <B>', 'NAME_INVALID'],
    ['A\nB', 'NAME_INVALID'],
    [' Éloïse d’Arc-N’Guyen ', null],
  ])('of name %# gives the expected result', (name, expected) => {
    expect(validateSignerName(name)).toBe(expected);
  });

  it.each([
    ['', 'PLATE_REQUIRED'],
    ['AB1', 'PLATE_LENGTH'],
    ['AB 123 CD 4567', 'PLATE_LENGTH'],
    ['AB12,CD34', 'PLATE_INVALID'],
    ['1-ABC-234', null],
  ])('of plate "%s" gives %s', (plate, expected) => {
    expect(validatePlate(plate)).toBe(expected);
  });

  it.each([
    ['PACKAGING_REQUIRED', []],
    ['PACKAGING_COUNT', [buildPackaging('FUT', 0)]],
    ['PACKAGING_LABEL_REQUIRED', [buildPackaging('AUTRE', 1, ' ')]],
    ['PACKAGING_TANK_LIMIT', [buildPackaging('BENNE', 3)]],
    ['PACKAGING_MIXED', [buildPackaging('CITERNE', 1), buildPackaging('FUT', 1)]],
    [null, [buildPackaging('GRV', 3), buildPackaging('AUTRE', 1, 'Caisse')]],
  ])('of packaging gives %s', (expected, packaging) => {
    expect(validatePackaging(packaging)).toBe(expected);
  });

  it.each([
    ['', 'EMAIL_INVALID'],
    ['office@valmont', 'EMAIL_INVALID'],
    [' office@valmont.example ', null],
  ])('of email "%s" gives %s', (email, expected) => {
    expect(validateEmail(email)).toBe(expected);
  });

  it('limits an access note to 500 characters', () => {
    expect(validateAccessNote('x'.repeat(500))).toBeNull();
    expect(validateAccessNote('x'.repeat(501))).toBe('NOTE_TOO_LONG');
  });
});
