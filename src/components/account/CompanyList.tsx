import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Company } from '@/api/types';
import {
  AppText,
  EmptyState,
  ErrorNotice,
  ListRow,
  LoadFailure,
  RowGroup,
  SkeletonList,
  StatusChip,
} from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import { useCompanies } from '@/hooks/useCompanies';
import { useSession } from '@/hooks/useSession';
import { getErrorCode } from '@/services/errors';

interface CompanyListProps {
  onSelected?(): void;
}

export function CompanyList({ onSelected }: CompanyListProps): ReactElement {
  const { t, format } = useI18n();
  const { selectCompany } = useActions();
  const currentOrgId = useSession().company?.orgId;
  const { data: companies, error, refetch } = useCompanies();
  const selection = useMutation({
    mutationFn: (company: Company) => selectCompany(company),
    onSuccess: onSelected,
  });

  if (!companies && error) {
    return (
      <LoadFailure
        title={t.companies.loadFailed}
        errorCode={getErrorCode(error)}
        onRetry={refetch}
      />
    );
  }
  if (!companies) return <SkeletonList />;
  if (companies.length === 0) {
    return (
      <EmptyState
        icon="business-outline"
        title={t.companies.emptyTitle}
        message={t.companies.emptyMessage}
        action={{ label: t.common.refresh, icon: 'refresh', onPress: refetch }}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={selection.error} />
      <RowGroup>
        {companies.map((company) => (
          <ListRow
            key={company.orgId}
            icon="business-outline"
            tone={company.canSign && !company.isDormant ? 'brand' : 'neutral'}
            title={company.name}
            details={company.address ?? undefined}
            onPress={() => selection.mutate(company)}
          >
            <AppText color="foregroundSubtle">{format.formatOrgId(company.orgId)}</AppText>
            {company.orgId === currentOrgId && (
              <StatusChip tone="brand" icon="checkmark" label={t.companies.current} />
            )}
            {!company.canSign && (
              <StatusChip tone="neutral" icon="eye-outline" label={t.companies.readOnly} />
            )}
            {company.isDormant && (
              <StatusChip tone="pending" icon="moon-outline" label={t.companies.dormant} />
            )}
            {(!company.canSign || company.isDormant) && (
              <AppText variant="caption" color="foregroundSubtle">
                {t.companies.cannotSign}
              </AppText>
            )}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
