import type { ReactElement } from 'react';

import { CompanyList } from '@/components/account/CompanyList';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useSession } from '@/hooks/useSession';

export default function CompanyPickerScreen(): ReactElement {
  const { t } = useI18n();
  const { user } = useSession();

  return (
    <Screen
      hasBackButton={false}
      title={t.companies.title}
      subtitle={user ? t.companies.signedInAs(user.name) : undefined}
      footer={<SignOutButton />}
    >
      <CompanyList />
    </Screen>
  );
}
