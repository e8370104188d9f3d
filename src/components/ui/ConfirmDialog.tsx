import type { ReactElement, ReactNode } from 'react';

import { useI18n } from '@/contexts/LanguageContext';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): unknown;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useI18n();

  return (
    <Dialog
      title={title}
      onClose={onCancel}
      footer={
        <>
          <ActionButton
            size="lg"
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            hasActivationDelay
            onPress={onConfirm}
          />
          <ActionButton
            variant="outlined"
            label={cancelLabel ?? t.common.cancel}
            hasActivationDelay
            onPress={onCancel}
          />
        </>
      }
    >
      {message !== undefined && (
        <AppText variant="lead" color="foregroundSubtle">
          {message}
        </AppText>
      )}
      {children}
    </Dialog>
  );
}
