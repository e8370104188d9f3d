import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CompanyList } from '@/components/account/CompanyList';
import { Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';

export default function ChangeCompanyScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen title={t.companies.title}>
      <CompanyList onSelected={() => router.dismissTo('/')} />
    </Screen>
  );
}
