import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { useI18n } from '@/contexts/LanguageContext';

import { ConfirmDialog } from './ConfirmDialog';

interface LeaveGuardProps {
  isActive: boolean;
}

/** While `isActive`, asks before the back button, key or gesture removes the screen. */
export function LeaveGuard({ isActive }: LeaveGuardProps): ReactElement | null {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t.common.discardChanges.title}
      message={t.common.discardChanges.message}
      confirmLabel={t.common.discardChanges.confirm}
      cancelLabel={t.common.discardChanges.cancel}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
