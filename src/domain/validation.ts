import { array, number, string, ValidationError, type Schema } from 'yup';

import type { Packaging } from '@/api/types';

import { GRAMS_PER_TONNE } from './quantities';

export const PRODUCER_CODE_LENGTH = 4;
export const MAX_NAME_LENGTH = 250;
const MAX_PLATE_LENGTH = 12;
const MAX_NOTE_LENGTH = 500;
const MAX_PACKAGING_COUNT = 9999;

const MIN_PLATE_LENGTH = 4;
const MAX_QUANTITY_GRAMS = 40 * GRAMS_PER_TONNE;
const MAX_BULK_CONTAINER_COUNT = 2;

export type ValidationCode =
  | 'QUANTITY_REQUIRED'
  | 'QUANTITY_TOO_LOW'
  | 'QUANTITY_TOO_HIGH'
  | 'CODE_INCOMPLETE'
  | 'CODE_INVALID'
  | 'NAME_REQUIRED'
  | 'NAME_TOO_LONG'
  | 'NAME_INVALID'
  | 'PLATE_REQUIRED'
  | 'PLATE_LENGTH'
  | 'PLATE_INVALID'
  | 'PACKAGING_REQUIRED'
  | 'PACKAGING_COUNT'
  | 'PACKAGING_LABEL_REQUIRED'
  | 'PACKAGING_TANK_LIMIT'
  | 'PACKAGING_MIXED'
  | 'NOTE_TOO_LONG'
  | 'EMAIL_INVALID';

type Validator<Value> = (value: Value) => ValidationCode | null;

/** Every message of `schema` must be a `ValidationCode`. The validator returns the first one. */
function createValidator<Value>(schema: Schema): Validator<Value> {
  return (value) => {
    try {
      schema.validateSync(value, { abortEarly: false });
      return null;
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return error.errors[0] as ValidationCode;
    }
  };
}

export const validateQuantity = createValidator<number | null>(
  number()
    .required('QUANTITY_REQUIRED')
    .positive('QUANTITY_TOO_LOW')
    .max(MAX_QUANTITY_GRAMS, 'QUANTITY_TOO_HIGH'),
);

export const validateProducerCode = createValidator<string>(
  string()
    .min(PRODUCER_CODE_LENGTH, 'CODE_INCOMPLETE')
    .matches(/^[1-9]\d{3}$/, 'CODE_INVALID'),
);

// The platform's HTML filter alters "<" and ">".
export const validateSignerName = createValidator<string>(
  string()
    .trim()
    .required('NAME_REQUIRED')
    .max(MAX_NAME_LENGTH, 'NAME_TOO_LONG')
    .matches(/^[^<>\p{Cc}]*$/u, 'NAME_INVALID'),
);

// The platform joins plates with a comma.
export const validatePlate = createValidator<string>(
  string()
    .trim()
    .required('PLATE_REQUIRED')
    .min(MIN_PLATE_LENGTH, 'PLATE_LENGTH')
    .max(MAX_PLATE_LENGTH, 'PLATE_LENGTH')
    .matches(/^[^,<>\p{Cc}]*$/u, 'PLATE_INVALID'),
);

function isBulkContainer({ type }: Packaging): boolean {
  return type === 'CITERNE' || type === 'BENNE';
}

export const validatePackaging = createValidator<Packaging[]>(
  array<object, Packaging>()
    .defined()
    .min(1, 'PACKAGING_REQUIRED')
    .test('count', 'PACKAGING_COUNT', (items) =>
      items.every(({ count }) => count >= 1 && count <= MAX_PACKAGING_COUNT),
    )
    .test('label', 'PACKAGING_LABEL_REQUIRED', (items) =>
      items.every(({ type, otherLabel }) => type !== 'AUTRE' || otherLabel?.trim()),
    )
    .test('bulk count', 'PACKAGING_TANK_LIMIT', (items) =>
      items.filter(isBulkContainer).every(({ count }) => count <= MAX_BULK_CONTAINER_COUNT),
    )
    .test(
      'bulk alone',
      'PACKAGING_MIXED',
      (items) => !items.some(isBulkContainer) || new Set(items.map(({ type }) => type)).size === 1,
    ),
);

export const validateAccessNote = createValidator<string>(
  string().trim().max(MAX_NOTE_LENGTH, 'NOTE_TOO_LONG'),
);

// yup accepts a domain without a dot, which the server refuses.
export const validateEmail = createValidator<string>(
  string()
    .trim()
    .email('EMAIL_INVALID')
    .matches(/@.+\..+/, 'EMAIL_INVALID'),
);

export function normalizePlates(plates: readonly string[]): string[] {
  return plates.map((plate) => plate.trim().toUpperCase()).filter((plate) => plate !== '');
}
