import type { ReactElement } from 'react';

import { AppText, Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useSlipPdf } from '@/hooks/useSlipPdf';

interface PdfStatusProps {
  slipId: string;
}

export function PdfStatus({ slipId }: PdfStatusProps): ReactElement {
  const { t, format } = useI18n();
  const pdf = useSlipPdf(slipId);

  if (!pdf)
    return <Notice tone="pending" icon="document-outline" message={t.roadside.pdfMissing} />;
  const downloadTime = t.roadside.pdfDownloadedAt(format.formatDateTime(pdf.downloadedAt));
  if (pdf.predatesSignature) {
    return (
      <Notice
        tone="neutral"
        icon="document-outline"
        title={t.roadside.pdfOutdated}
        message={downloadTime}
      />
    );
  }
  return (
    <AppText variant="caption" color="foregroundSubtle" align="center">
      {downloadTime}
    </AppText>
  );
}
