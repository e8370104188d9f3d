import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useServices } from '@/hooks/useServices';

interface LocationNoticeProps {
  title?: string;
  message: string;
}

/** Says that location is denied, and leads to the system setting. */
export function LocationNotice({ title, message }: LocationNoticeProps): ReactElement {
  const { t } = useI18n();
  const { externalApps } = useServices();
  const opening = useMutation({ mutationFn: () => externalApps.openSystemSettings() });

  return (
    <Notice
      tone="neutral"
      icon="location-outline"
      title={title}
      message={opening.isError ? t.errors.api.UNEXPECTED_ERROR : message}
      actions={[{ label: t.common.openSettings, onPress: () => opening.mutate() }]}
    />
  );
}
