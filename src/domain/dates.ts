const MAX_FRESH_ROUTE_AGE_MS = 4 * 60 * 60 * 1000;

/** Compares calendar days in the phone's time zone. */
export function isSameDay(timestamp: string, now: Date): boolean {
  return new Date(timestamp).toDateString() === now.toDateString();
}

export function isRouteStale(refreshedAt: string, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(refreshedAt);
  return ageMs > MAX_FRESH_ROUTE_AGE_MS || !isSameDay(refreshedAt, now);
}
