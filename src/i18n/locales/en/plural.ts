export function selectPlural(count: number, singular: string, plural: string): string {
  return count === 1 ? singular : plural;
}

export function pluralize(count: number, singular: string, plural: string): string {
  return `${count}\u00a0${selectPlural(count, singular, plural)}`;
}
