import type { ReactElement } from 'react';

import { QuantityReview } from '@/components/review/QuantityReview';
import { useSigningDraft } from '@/hooks/useSigningDraft';

export default function QuantityReviewScreen(): ReactElement | null {
  const draft = useSigningDraft();
  return draft && <QuantityReview key={draft.batchId} draft={draft} />;
}
