import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { EnvironmentSwitch } from '@/components/account/EnvironmentSwitch';
import { SignOutButton } from '@/components/account/SignOutButton';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { FleetSettings } from '@/components/settings/FleetSettings';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { WorkSettings } from '@/components/settings/WorkSettings';
import { OtherUsersNotice } from '@/components/sync/OtherUsersNotice';
import { AppText, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useSession } from '@/hooks/useSession';

export default function SettingsScreen(): ReactElement {
  const { t } = useI18n();
  const { user, company } = useSession();
  const version = Constants.expoConfig?.version;

  return (
    <Screen isTab title={t.shell.tabs.settings} subtitle={user?.name}>
      <OtherUsersNotice />
      <WorkSettings />
      {company?.isManager && <FleetSettings />}
      <DisplaySettings />
      <SettingsSection label={t.settings.environment.label}>
        <EnvironmentSwitch />
      </SettingsSection>
      <SignOutButton />
      {version && (
        <AppText variant="caption" color="foregroundSubtle" align="center">
          {t.settings.version(version)}
        </AppText>
      )}
    </Screen>
  );
}
