import type { ReactElement } from 'react';

import { Totals } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { groupByFacility } from '@/domain/facilities';
import { sumGrams } from '@/domain/quantities';
import type { RouteSlip } from '@/domain/types';

interface LoadTotalsProps {
  slips: RouteSlip[];
}

export function LoadTotals({ slips }: LoadTotalsProps): ReactElement {
  const { t, format } = useI18n();
  const facilityCount = groupByFacility(slips).length;

  return (
    <Totals
      items={[
        {
          value: format.formatTonnesValue(sumGrams(slips)),
          unit: 't',
          label: t.onBoard.totalLabel,
        },
        { value: format.formatNumber(slips.length), label: t.onBoard.slipLabel(slips.length) },
        {
          value: format.formatNumber(facilityCount),
          label: t.onBoard.facilityLabel(facilityCount),
        },
      ]}
    />
  );
}
