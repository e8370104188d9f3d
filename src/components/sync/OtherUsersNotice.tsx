import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useNow } from '@/hooks/useNow';
import { useOtherUsersBatches } from '@/hooks/useOtherUsersBatches';

export function OtherUsersNotice(): ReactElement | null {
  const { t, format } = useI18n();
  const batches = useOtherUsersBatches();
  const now = useNow();
  const texts = t.sync.otherUsers;

  if (!batches) return null;
  const { count, oldestSignedAt } = batches;
  const age = oldestSignedAt && format.formatAge(now.getTime() - Date.parse(oldestSignedAt));
  return (
    <Notice
      tone="pending"
      icon="people-outline"
      title={texts.title(count)}
      message={age ? `${texts.oldest(age)} ${texts.message}` : texts.message}
    />
  );
}
