import type { ReactElement } from 'react';

import type { SiteImportCounts, SiteImportPreview } from '@/api/types';
import { AppText, ListRow, Notice, RowGroup, SectionLabel, Totals } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';

interface ImportTotalsProps {
  counts: SiteImportCounts;
}

export function ImportTotals({ counts }: ImportTotalsProps): ReactElement {
  const { t, format } = useI18n();
  const labels = t.siteImport.counts;

  return (
    <Totals
      items={[
        { value: format.formatNumber(counts.createdCount), label: labels.created },
        { value: format.formatNumber(counts.updatedCount), label: labels.updated },
        { value: format.formatNumber(counts.unchangedCount), label: labels.unchanged },
      ]}
    />
  );
}

interface ImportPreviewProps {
  preview: SiteImportPreview;
}

export function ImportPreview({ preview }: ImportPreviewProps): ReactElement {
  const { t, format } = useI18n();
  const texts = t.siteImport;

  return (
    <>
      <ImportTotals counts={preview} />
      <Notice tone="brand" message={texts.previewHint} />
      <SectionLabel label={texts.sampleTitle} />
      <RowGroup>
        {preview.sampleRows.map(({ orgId, address, position, accessNote }, index) => (
          <ListRow
            key={index}
            title={address}
            details={orgId ? format.formatOrgId(orgId) : undefined}
          >
            <AppText color="foregroundSubtle">
              {position
                ? `${format.formatNumber(position.latitude)} · ${format.formatNumber(position.longitude)}`
                : texts.noPosition}
            </AppText>
            {accessNote ? <AppText>{accessNote}</AppText> : null}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
