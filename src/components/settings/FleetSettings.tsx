import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';

import { SettingsSection } from './SettingsSection';

export function FleetSettings(): ReactElement {
  const { t } = useI18n();
  return (
    <SettingsSection label={t.settings.sections.fleet}>
      <RowGroup>
        <ListRow
          icon="map-outline"
          title={t.siteImport.title}
          details={t.siteImport.summary}
          onPress={() => router.push('/sites')}
        />
        <ListRow
          icon="mail-outline"
          title={t.alertAddress.title}
          details={t.alertAddress.summary}
          onPress={() => router.push('/alert-address')}
        />
      </RowGroup>
    </SettingsSection>
  );
}
