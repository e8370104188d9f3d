import type { Slip, SlipBlocker } from '@/api/types';

export const MAX_SELECTION_SIZE = 20;

export type SelectionObstacle = 'BLOCKED' | 'OTHER_SIGNER' | 'LIMIT_REACHED';

/** Returns the blockers that the driver cannot fix while signing. */
export function getBlockers(slip: Slip): SlipBlocker[] {
  return slip.blockers.filter((blocker) => blocker !== 'PACKAGING_MISSING' || !slip.isLoadEditable);
}

function needsAnotherCode(slip: Slip, other: Slip): boolean {
  if (!slip.codeHolder || !other.codeHolder) return false;
  return slip.codeHolder.orgId !== other.codeHolder.orgId;
}

/** Returns why `slip` cannot be part of a group with `selectedSlips`, which may include it. */
export function getSelectionObstacle(
  slip: Slip,
  selectedSlips: readonly Slip[],
): SelectionObstacle | null {
  if (getBlockers(slip).length > 0) return 'BLOCKED';
  const otherSlips = selectedSlips.filter(({ id }) => id !== slip.id);
  if (otherSlips.some((other) => needsAnotherCode(slip, other))) return 'OTHER_SIGNER';
  return otherSlips.length >= MAX_SELECTION_SIZE ? 'LIMIT_REACHED' : null;
}

/** Returns the first group of `slips` that can be signed together. */
export function selectAllSlips<Item extends Slip>(slips: readonly Item[]): Item[] {
  const selectedSlips: Item[] = [];
  for (const slip of slips) {
    if (getSelectionObstacle(slip, selectedSlips) === null) selectedSlips.push(slip);
  }
  return selectedSlips;
}
