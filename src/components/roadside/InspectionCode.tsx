import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText, Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useInspectionLink } from '@/hooks/useInspectionLink';
import { getErrorMessage } from '@/i18n/errorMessages';

import { QrCode } from './QrCode';

interface InspectionCodeProps {
  slipId: string;
}

export function InspectionCode({ slipId }: InspectionCodeProps): ReactElement {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const { data: link, error, refetch } = useInspectionLink(slipId);

  if (error) {
    return (
      <Notice
        tone="failed"
        message={getErrorMessage(t, error)}
        actions={[{ label: t.common.retry, icon: 'refresh', onPress: refetch }]}
      />
    );
  }
  if (!link)
    return <ActivityIndicator aria-label={t.common.loading} size="large" color={colors.brand} />;
  return (
    <>
      <QrCode value={link.url} label={t.roadside.linkCodeLabel} />
      <AppText variant="bodyStrong" color="brandForeground" align="center">
        {t.roadside.linkCaption(format.formatTime(link.expiresAt))}
      </AppText>
    </>
  );
}
