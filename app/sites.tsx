import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ImportErrors } from '@/components/siteImport/ImportErrors';
import { ImportGuide } from '@/components/siteImport/ImportGuide';
import { ImportPreview, ImportTotals } from '@/components/siteImport/ImportPreview';
import { ActionButton, Card, EmptyState, ErrorNotice, Notice, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { navigateBack } from '@/navigation';
import { getErrorCode } from '@/services/errors';

export default function SitesScreen(): ReactElement {
  const { t } = useI18n();
  const texts = t.siteImport;
  const { previewSiteImport, confirmSiteImport } = useActions();
  const isOnline = useIsOnline();
  const confirmation = useMutation({
    mutationFn: (importId: string) => confirmSiteImport(importId),
  });
  const upload = useMutation({
    mutationFn: () => previewSiteImport(),
    onMutate: () => confirmation.reset(),
  });
  const file = upload.data;
  const importId = file?.preview.importId;
  const isTooLarge = upload.isError && getErrorCode(upload.error) === 'REQUEST_TOO_LARGE';
  const chooseFile = {
    icon: 'folder-open-outline',
    label: file ? texts.chooseAnotherFile : texts.chooseFile,
    isDisabled: !isOnline,
    isLoading: upload.isPending,
    onPress: () => upload.mutate(),
  } as const;

  if (confirmation.data) {
    return (
      <Screen
        title={texts.title}
        footer={
          <ActionButton size="lg" label={t.common.done} hasActivationDelay onPress={navigateBack} />
        }
      >
        <EmptyState
          icon="checkmark"
          tone="synced"
          title={texts.importedTitle}
          message={texts.importedMessage}
        />
        <Card>
          <ImportTotals counts={confirmation.data} />
        </Card>
      </Screen>
    );
  }
  return (
    <Screen
      title={texts.title}
      subtitle={file?.fileName}
      footer={
        importId ? (
          <ActionButton
            key="confirm"
            size="lg"
            label={texts.confirm}
            hasActivationDelay
            isDisabled={!isOnline}
            isLoading={confirmation.isPending}
            onPress={() => confirmation.mutate(importId)}
          />
        ) : (
          <ActionButton size="lg" {...chooseFile} />
        )
      }
    >
      {!isOnline && <Notice tone="pending" icon="cloud-offline-outline" message={texts.offline} />}
      {isTooLarge ? (
        <Notice tone="failed" message={texts.fileTooLarge} />
      ) : (
        <ErrorNotice error={upload.error ?? confirmation.error} />
      )}
      {!file && <ImportGuide />}
      {file &&
        (importId ? (
          <ImportPreview preview={file.preview} />
        ) : (
          <ImportErrors preview={file.preview} />
        ))}
      {importId && <ActionButton variant="outlined" {...chooseFile} />}
    </Screen>
  );
}
