import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CompanyList } from '@/components/account/CompanyList';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Logo } from '@/components/brand/Logo';
import { AppText, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useSession } from '@/hooks/useSession';

export default function CompanyPickerScreen(): ReactElement {
  const { t } = useI18n();
  const { user } = useSession();

  return (
    <Screen footer={<SignOutButton />}>
      <Logo size={48} />
      <View>
        <AppText role="heading" variant="headline">
          {t.companies.title}
        </AppText>
        {user && <AppText color="foregroundSubtle">{t.companies.signedInAs(user.name)}</AppText>}
      </View>
      <CompanyList />
    </Screen>
  );
}
