import type { Party, Slip, TransportMode } from '@/api/types';

import { isDeepEqual } from './collections';
import { isLargeChange } from './quantities';
import { selectAllSlips } from './selection';
import type { RouteSlip, SigningDraft, SlipLoad, Stop } from './types';
import {
  validatePackaging,
  validatePlate,
  validateProducerCode,
  validateQuantity,
  validateSignerName,
  type ValidationCode,
} from './validation';

const MODES_WITHOUT_PLATE: readonly TransportMode[] = ['RAIL', 'AIR', 'RIVER', 'SEA', 'OTHER'];

export interface CarrierSignature {
  driverName: string;
  plates: string[];
}

export interface LoadChange {
  slip: RouteSlip;
  load: SlipLoad;
  isQuantityChanged: boolean;
  isPackagingChanged: boolean;
  isLargeChange: boolean;
}

export function getSlipLoad({ quantityGrams, quantityType, packaging }: Slip): SlipLoad {
  return { quantityGrams, quantityType, packaging };
}

/** Returns whose code signs `slips`, and the eco-organisme whose code is valid for all of them. */
export function getCodeSigners(slips: readonly Slip[]): {
  codeHolder: Party | null;
  ecoOrganisme: Party | null;
} {
  const [first, ...others] = slips.filter((slip) => slip.codeHolder);
  const ecoOrganisme = first?.ecoOrganisme ?? null;
  const isShared = others.every((slip) => slip.ecoOrganisme?.orgId === ecoOrganisme?.orgId);
  return { codeHolder: first?.codeHolder ?? null, ecoOrganisme: isShared ? ecoOrganisme : null };
}

export function createDraft(batchId: string, stop: Stop, slipIds: readonly string[]): SigningDraft {
  const slips = selectAllSlips(stop.slips.filter(({ id }) => slipIds.includes(id)));
  if (slips.length === 0) throw new Error(`slipIds has no slip to sign at point ${stop.id}`);
  return {
    batchId,
    stop,
    slips,
    ...getCodeSigners(slips),
    signerName: '',
    isSignedByEcoOrganisme: false,
    loads: Object.fromEntries(slips.map((slip) => [slip.id, getSlipLoad(slip)])),
  };
}

/** Returns one entry per slip of `draft`, changed or not. */
export function compareLoads(draft: SigningDraft): LoadChange[] {
  return draft.slips.map((slip) => {
    const load = draft.loads[slip.id] ?? getSlipLoad(slip);
    return {
      slip,
      load,
      isQuantityChanged: load.quantityGrams !== slip.quantityGrams,
      isPackagingChanged: !isDeepEqual(load.packaging, slip.packaging),
      isLargeChange: isLargeChange(slip.quantityGrams, load.quantityGrams),
    };
  });
}

/** Returns the corrections that the producer must confirm. */
export function listLoadChanges(draft: SigningDraft): LoadChange[] {
  return compareLoads(draft).filter(
    (change) => change.isQuantityChanged || change.isPackagingChanged,
  );
}

/** A value that the register already holds is valid: a barge can carry over 40 t. */
export function validateLoad(slip: Slip, load: SlipLoad): ValidationCode | null {
  if (!slip.isLoadEditable) return null;
  const isQuantityKept = Boolean(slip.quantityGrams) && load.quantityGrams === slip.quantityGrams;
  const isPackagingKept =
    slip.packaging.some(({ count }) => count > 0) && isDeepEqual(load.packaging, slip.packaging);
  return (
    (isQuantityKept ? null : validateQuantity(load.quantityGrams)) ??
    (isPackagingKept ? null : validatePackaging(load.packaging))
  );
}

export function isPlateRequired(slips: readonly Slip[]): boolean {
  return slips.some((slip) => !MODES_WITHOUT_PLATE.includes(slip.transportMode));
}

export function getDefaultPlates(slips: readonly Slip[], vehiclePlates: string[]): string[] {
  if (vehiclePlates.length > 0) return vehiclePlates;
  return slips.find((slip) => slip.plates.length > 0)?.plates ?? [];
}

/** Returns the first reason why the pickup cannot be queued. */
export function validateDraft(
  draft: SigningDraft,
  code: string | null,
  { driverName, plates }: CarrierSignature,
): ValidationCode | null {
  const errors: (ValidationCode | null)[] = [
    draft.codeHolder && validateProducerCode(code ?? ''),
    draft.codeHolder && validateSignerName(draft.signerName),
    validateSignerName(driverName),
    plates.length === 0 && isPlateRequired(draft.slips) ? 'PLATE_REQUIRED' : null,
    ...plates.map(validatePlate),
    ...compareLoads(draft).map(({ slip, load }) => validateLoad(slip, load)),
  ];
  return errors.find((error) => error !== null) ?? null;
}
