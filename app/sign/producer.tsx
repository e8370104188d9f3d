import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { ProducerSignature } from '@/components/signing/ProducerSignature';
import { useSigningDraft } from '@/hooks/useSigningDraft';

export default function ProducerSignatureScreen(): ReactElement {
  const draft = useSigningDraft();

  if (!draft?.codeHolder) return <Redirect href="/sign/review" />;
  return <ProducerSignature key={draft.batchId} draft={draft} codeHolder={draft.codeHolder} />;
}
