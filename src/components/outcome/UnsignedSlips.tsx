import type { ReactElement } from 'react';

import { AppText, Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { BatchSlipSummary } from '@/domain/types';
import { getFailureText } from '@/i18n/errorMessages';

interface UnsignedSlipsProps {
  slips: BatchSlipSummary[];
}

/** One notice per reason, with the slips that it concerns. */
export function UnsignedSlips({ slips }: UnsignedSlipsProps): ReactElement[] {
  const { t } = useI18n();
  const unsignedSlips = slips.filter(({ state }) => state === 'refused' || state === 'conflict');

  return [...new Set(unsignedSlips.map(({ failure }) => failure))].map((failure) => {
    const { title, action } = getFailureText(t, failure ?? 'UNEXPECTED_ERROR');
    const failedSlips = unsignedSlips.filter((summary) => summary.failure === failure);
    const platformMessages = new Set(failedSlips.flatMap((slip) => slip.platformMessage ?? []));
    return (
      <Notice
        key={failure}
        tone="failed"
        title={title}
        message={[...platformMessages, action].join('\n')}
      >
        {failedSlips.length < slips.length &&
          failedSlips.map(({ slip }) => (
            <AppText key={slip.id} variant="bodyStrong">
              {`${slip.wasteCode} · ${slip.readableId}`}
            </AppText>
          ))}
      </Notice>
    );
  });
}
