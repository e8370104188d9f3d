import { common } from './common';
import { errors } from './errors';
import { slip } from './slip';
import { vehicle } from './vehicle';

export const en = {
  common,
  errors,
  slip,
  vehicle,
};

/** English is the reference: a key that another language lacks is a compile error. */
export type Translations = typeof en;
