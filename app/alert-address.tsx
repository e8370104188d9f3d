import type { ReactElement } from 'react';

import { AlertAddressForm } from '@/components/settings/AlertAddressForm';
import { LoadFailure, Screen, SkeletonList } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useAlertSettings } from '@/hooks/useAlertSettings';
import { getErrorCode } from '@/services/errors';

export default function AlertAddressScreen(): ReactElement {
  const texts = useI18n().t.alertAddress;
  const { data: settings, error, refetch } = useAlertSettings();

  if (settings) return <AlertAddressForm savedEmail={settings.email ?? ''} />;
  return (
    <Screen title={texts.title}>
      {error ? (
        <LoadFailure title={texts.loadFailed} errorCode={getErrorCode(error)} onRetry={refetch} />
      ) : (
        <SkeletonList count={2} />
      )}
    </Screen>
  );
}
