import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ActionButton, ConfirmDialog, ErrorNotice, Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function SignOutButton(): ReactElement {
  const texts = useI18n().t.settings.signOut;
  const actions = useActions();
  const { unsentCount } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: () => actions.signOut() });

  return (
    <>
      <ActionButton
        variant="outlined"
        icon="log-out-outline"
        label={texts.label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive={unsentCount > 0}
          title={texts.title}
          message={texts.message}
          confirmLabel={texts.confirm}
          cancelLabel={texts.cancel}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsConfirming(false)}
        >
          {unsentCount > 0 && (
            <Notice
              tone="pending"
              title={texts.unsentTitle(unsentCount)}
              message={texts.unsentMessage}
            />
          )}
          <ErrorNotice error={signOut.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
