import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PickupList } from '@/components/pickupLog/PickupList';
import { ActionButton, ErrorNotice, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import { usePickupLog } from '@/hooks/usePickupLog';
import { useSession } from '@/hooks/useSession';

export default function PickupLogScreen(): ReactElement {
  const texts = useI18n().t.pickupLog;
  const { exportPickups } = useActions();
  const { company } = useSession();
  const log = usePickupLog();
  const csvExport = useMutation({ mutationFn: () => exportPickups() });
  const hasPickups = log.data !== undefined && log.data.length > 0;

  return (
    <Screen
      title={texts.title}
      subtitle={texts.scopes[company?.isManager ? 'company' : 'own']}
      isScrollable={false}
      footer={
        hasPickups && (
          <>
            <ErrorNotice error={csvExport.error} />
            <ActionButton
              size="lg"
              icon="share-outline"
              label={texts.export}
              isLoading={csvExport.isPending}
              onPress={() => csvExport.mutate()}
            />
          </>
        )
      }
    >
      <PickupList log={log} />
    </Screen>
  );
}
