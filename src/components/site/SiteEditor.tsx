import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MeasuredPosition } from '@/api/types';
import {
  ActionButton,
  AppText,
  ErrorNotice,
  LeaveGuard,
  Notice,
  Screen,
  TextField,
} from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { Stop } from '@/domain/types';
import { validateAccessNote } from '@/domain/validation';
import { useActions } from '@/hooks/useActions';
import { useSession } from '@/hooks/useSession';
import { getValidationMessage } from '@/i18n/errorMessages';
import { navigateBack } from '@/navigation';

import { PositionCard } from './PositionCard';

interface SiteEditorProps {
  stop: Stop;
}

export function SiteEditor({ stop }: SiteEditorProps): ReactElement {
  const { t } = useI18n();
  const { editSite } = useActions();
  const canEdit = useSession().company?.canSign ?? false;
  const [position, setPosition] = useState<MeasuredPosition | null>(null);
  // Null until the driver types, so that saving a position keeps a colleague's newer note.
  const [typedNote, setTypedNote] = useState<string | null>(null);
  const storedNote = stop.accessNote ?? '';
  const note = typedNote ?? storedNote;
  const isNoteChanged = note.trim() !== storedNote;
  const noteError = validateAccessNote(note);
  const isChanged = isNoteChanged || position !== null;
  const saving = useMutation({
    mutationFn: () =>
      editSite(stop.id, {
        position: position && { latitude: position.latitude, longitude: position.longitude },
        accessNote: isNoteChanged ? note.trim() : null,
      }),
  });

  // Navigates after the render that turns the leave guard off.
  useEffect(() => {
    if (saving.isSuccess) navigateBack();
  }, [saving.isSuccess]);

  return (
    <Screen
      title={t.site.title}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <ActionButton
            size="lg"
            label={t.common.save}
            isDisabled={!canEdit || !isChanged || noteError !== null}
            isLoading={saving.isPending}
            onPress={() => saving.mutate()}
          />
        </>
      }
    >
      <View>
        <AppText variant="title">{stop.name}</AppText>
        <AppText color="foregroundSubtle">{stop.origin.address}</AppText>
      </View>
      {!canEdit && <Notice tone="pending" message={t.errors.api.READ_ONLY_ROLE} />}
      {stop.siteSyncState === 'pending' && (
        <Notice tone="pending" icon="time-outline" message={t.site.editPending} />
      )}
      {stop.siteSyncState === 'failed' && <Notice tone="failed" message={t.site.editFailed} />}
      <TextField
        multiline
        editable={canEdit}
        label={t.site.note}
        placeholder={t.site.notePlaceholder}
        hint={t.site.noteHint}
        value={note}
        onChangeText={setTypedNote}
        error={getValidationMessage(t, noteError)}
      />
      {canEdit && (
        <PositionCard
          storedPosition={stop.position}
          measuredPosition={position}
          onMeasure={setPosition}
        />
      )}
      <LeaveGuard isActive={isChanged && !saving.isSuccess} />
    </Screen>
  );
}
