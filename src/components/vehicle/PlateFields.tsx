import type { ReactElement } from 'react';

import { TextField } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { validatePlate, type ValidationCode } from '@/domain/validation';
import { getValidationMessage } from '@/i18n/errorMessages';

/** The text of the truck and trailer fields, as typed. */
export type PlateTexts = [truck: string, trailer: string];

export function createPlateTexts([truck = '', trailer = '']: string[]): PlateTexts {
  return [truck, trailer];
}

/** A trailer always needs its truck, even when the plates are otherwise optional. */
function listPlateErrors(
  [truck, trailer]: PlateTexts,
  isRequired: boolean,
): (ValidationCode | null)[] {
  const hasTrailer = trailer.trim() !== '';
  const isTruckChecked = isRequired || hasTrailer || truck.trim() !== '';
  return [isTruckChecked ? validatePlate(truck) : null, hasTrailer ? validatePlate(trailer) : null];
}

export function arePlatesValid(texts: PlateTexts, isRequired: boolean): boolean {
  return listPlateErrors(texts, isRequired).every((code) => code === null);
}

interface PlateFieldsProps {
  value: PlateTexts;
  onChange(value: PlateTexts): void;
  isRequired: boolean;
  areErrorsShown: boolean;
}

// Android's keyboard suggestions rewrite a plate as if it were a word.
const INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'done',
} as const;

export function PlateFields({
  value,
  onChange,
  isRequired,
  areErrorsShown,
}: PlateFieldsProps): ReactElement {
  const { t } = useI18n();
  const [truck, trailer] = value;
  const [truckError, trailerError] = areErrorsShown ? listPlateErrors(value, isRequired) : [];

  return (
    <>
      <TextField
        label={t.vehicle.truckPlate}
        value={truck}
        onChangeText={(text) => onChange([text, trailer])}
        error={getValidationMessage(t, truckError)}
        {...INPUT_PROPS}
      />
      <TextField
        label={t.vehicle.trailerPlate}
        value={trailer}
        onChangeText={(text) => onChange([truck, text])}
        error={getValidationMessage(t, trailerError)}
        {...INPUT_PROPS}
      />
    </>
  );
}
