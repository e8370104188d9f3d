import type { Slip } from '@/api/types';

const MINUTE_MS = 60_000;
const HALF_DAY_MS = 12 * 60 * MINUTE_MS;

export type HandoverTimeError = 'IN_FUTURE' | 'BEFORE_PICKUP';

/** Dates a time of day: today, or yesterday when today's is over 12 hours away (a night shift). */
export function resolveHandoverTime(timeOfDay: Date, now: Date): Date {
  const time = new Date(now);
  time.setHours(timeOfDay.getHours(), timeOfDay.getMinutes(), 0, 0);
  if (time.getTime() - now.getTime() > HALF_DAY_MS) time.setDate(time.getDate() - 1);
  return time;
}

/** Allows one minute either way, since the picker has no seconds. */
export function validateHandoverTime(
  time: Date,
  slips: readonly Slip[],
  now: Date,
): HandoverTimeError | null {
  if (time.getTime() > now.getTime() + MINUTE_MS) return 'IN_FUTURE';
  const isBeforePickup = slips.some(
    ({ takenOverAt }) =>
      takenOverAt !== null && time.getTime() + MINUTE_MS <= Date.parse(takenOverAt),
  );
  return isBeforePickup ? 'BEFORE_PICKUP' : null;
}
