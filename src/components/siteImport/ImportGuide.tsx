import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { SiteColumn } from '@/api/types';
import { FeatureIntro } from '@/components/settings/FeatureIntro';
import { ActionButton, AppText, DetailRow, DetailSection, ErrorNotice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import { useIsOnline } from '@/hooks/useIsOnline';

const COLUMNS: SiteColumn[] = ['SIRET', 'ADDRESS', 'LATITUDE', 'LONGITUDE', 'NOTE'];

export function ImportGuide(): ReactElement {
  const texts = useI18n().t.siteImport;
  const { exportSites } = useActions();
  const isOnline = useIsOnline();
  const csvExport = useMutation({ mutationFn: () => exportSites() });

  return (
    <>
      <FeatureIntro icon="map-outline" title={texts.introTitle} message={texts.intro} />
      <ActionButton
        variant="tonal"
        icon="share-outline"
        label={texts.export}
        isDisabled={!isOnline}
        isLoading={csvExport.isPending}
        onPress={() => csvExport.mutate()}
      />
      <ErrorNotice error={csvExport.error} />
      <DetailSection title={texts.formatTitle}>
        {COLUMNS.map((column) => (
          <DetailRow key={column} label={texts.columns[column]} value={texts.columnHints[column]} />
        ))}
      </DetailSection>
      <AppText color="foregroundSubtle">{texts.limits}</AppText>
    </>
  );
}
