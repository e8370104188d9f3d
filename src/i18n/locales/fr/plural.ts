/** French uses the singular for 0 as well as 1. */
export function selectPlural(count: number, singular: string, plural: string): string {
  return count < 2 ? singular : plural;
}

export function pluralize(count: number, singular: string, plural: string): string {
  return `${count}\u00a0${selectPlural(count, singular, plural)}`;
}
