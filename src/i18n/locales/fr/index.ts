import type { Translations } from '../en';
import { alertAddress } from './alertAddress';
import { collect } from './collect';
import { common } from './common';
import { companies } from './companies';
import { dropOff } from './dropOff';
import { errors } from './errors';
import { onBoard } from './onBoard';
import { outcome } from './outcome';
import { pending } from './pending';
import { pickupLog } from './pickupLog';
import { point } from './point';
import { review } from './review';
import { roadside } from './roadside';
import { settings } from './settings';
import { shell } from './shell';
import { signing } from './signing';
import { site } from './site';
import { siteImport } from './siteImport';
import { slip } from './slip';
import { slipDetail } from './slipDetail';
import { sync } from './sync';
import { vehicle } from './vehicle';
import { welcome } from './welcome';

export const fr: Translations = {
  alertAddress,
  collect,
  common,
  companies,
  dropOff,
  errors,
  onBoard,
  outcome,
  pending,
  pickupLog,
  point,
  review,
  roadside,
  settings,
  shell,
  signing,
  site,
  siteImport,
  slip,
  slipDetail,
  sync,
  vehicle,
  welcome,
};
