import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { ActionButton, AppText, ErrorNotice, LeaveGuard, Screen } from '@/components/ui';
import { NumberPlates } from '@/components/vehicle/NumberPlates';
import { arePlatesValid, createPlateTexts, PlateFields } from '@/components/vehicle/PlateFields';
import { useI18n } from '@/contexts/LanguageContext';
import { isDeepEqual } from '@/domain/collections';
import { normalizePlates } from '@/domain/validation';
import { useActions } from '@/hooks/useActions';
import { useVehicle } from '@/hooks/useVehicle';
import { navigateBack } from '@/navigation';

export default function VehicleScreen(): ReactElement {
  const { t } = useI18n();
  const { saveVehicle } = useActions();
  const savedPlates = useVehicle();
  const [texts, setTexts] = useState(createPlateTexts(savedPlates));
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const plates = normalizePlates(texts);
  const save = useMutation({ mutationFn: () => saveVehicle(plates) });

  // An effect, so that LeaveGuard is inactive by the time the screen closes.
  useEffect(() => {
    if (save.isSuccess) navigateBack();
  }, [save.isSuccess]);

  function handleSave(): void {
    setAreErrorsShown(true);
    if (arePlatesValid(texts, false)) save.mutate();
  }

  return (
    <Screen
      title={t.vehicle.title}
      footer={
        <ActionButton
          size="lg"
          label={t.common.save}
          isLoading={save.isPending}
          onPress={handleSave}
        />
      }
    >
      <ErrorNotice error={save.error} />
      <PlateFields
        value={texts}
        onChange={setTexts}
        isRequired={false}
        areErrorsShown={areErrorsShown}
      />
      <AppText color="foregroundSubtle">{t.settings.vehicleHint}</AppText>
      <NumberPlates plates={plates} />
      <LeaveGuard isActive={!save.isSuccess && !isDeepEqual(plates, savedPlates)} />
    </Screen>
  );
}
