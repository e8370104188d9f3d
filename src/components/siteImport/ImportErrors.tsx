import type { ReactElement } from 'react';

import type { SiteImportPreview } from '@/api/types';
import { AppText, ListRow, Notice, RowGroup } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';

interface ImportErrorsProps {
  preview: SiteImportPreview;
}

export function ImportErrors({ preview }: ImportErrorsProps): ReactElement {
  const texts = useI18n().t.siteImport;
  const { errors, errorCount } = preview;
  const hiddenErrorCount = errorCount - errors.length;

  return (
    <>
      <Notice tone="failed" title={texts.errorCount(errorCount)} message={texts.errorHint} />
      <RowGroup>
        {errors.map(({ code, rowNumber, column, value }, index) => (
          <ListRow
            key={index}
            title={rowNumber === null ? texts.wholeFile : texts.row(rowNumber)}
            value={column ? texts.columns[column] : undefined}
          >
            {value ? (
              <AppText variant="bodyStrong" color="statusFailed">
                {value}
              </AppText>
            ) : null}
            <AppText>{texts.errors[code]}</AppText>
          </ListRow>
        ))}
      </RowGroup>
      {hiddenErrorCount > 0 && (
        <AppText color="foregroundSubtle" align="center">
          {texts.hiddenErrorCount(hiddenErrorCount)}
        </AppText>
      )}
    </>
  );
}
