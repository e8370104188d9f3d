import type { Translations } from '../en';
import { common } from './common';
import { errors } from './errors';
import { slip } from './slip';
import { vehicle } from './vehicle';

export const fr: Translations = {
  common,
  errors,
  slip,
  vehicle,
};
