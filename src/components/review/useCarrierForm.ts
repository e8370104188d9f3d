import { useState } from 'react';

import {
  arePlatesValid,
  createPlateTexts,
  type PlateTexts,
} from '@/components/vehicle/PlateFields';
import { getDefaultPlates, isPlateRequired, type CarrierSignature } from '@/domain/draft';
import type { RouteSlip } from '@/domain/types';
import { normalizePlates, validateSignerName } from '@/domain/validation';
import { useSession } from '@/hooks/useSession';
import { useVehicle } from '@/hooks/useVehicle';

export interface CarrierForm {
  driverName: string;
  plateTexts: PlateTexts;
  isPlateRequired: boolean;
  isValid: boolean;
  isEdited: boolean;
  signature: CarrierSignature;
  setDriverName(name: string): void;
  setPlateTexts(texts: PlateTexts): void;
}

/** The driver's name and plates, filled in from the profile and the current vehicle. */
export function useCarrierForm(slips: RouteSlip[]): CarrierForm {
  const { user } = useSession();
  const vehiclePlates = useVehicle();
  const [typedName, setDriverName] = useState<string | null>(null);
  const [typedPlates, setPlateTexts] = useState<PlateTexts | null>(null);
  const driverName = typedName ?? user?.name ?? '';
  const plateTexts = typedPlates ?? createPlateTexts(getDefaultPlates(slips, vehiclePlates));
  const isRequired = isPlateRequired(slips);

  return {
    driverName,
    plateTexts,
    isPlateRequired: isRequired,
    isValid: validateSignerName(driverName) === null && arePlatesValid(plateTexts, isRequired),
    isEdited: typedName !== null || typedPlates !== null,
    signature: { driverName, plates: normalizePlates(plateTexts) },
    setDriverName,
    setPlateTexts,
  };
}
