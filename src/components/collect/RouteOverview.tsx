import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { DaySummary, Stop } from '@/domain/types';

import { BlockerNotices } from './BlockerNotices';
import { DayOverview } from './DayOverview';
import { LocationNotice } from './LocationNotice';
import { ReadOnlyNotice } from './ReadOnlyNotice';

interface RouteOverviewProps {
  summary: DaySummary;
  openStops: Stop[];
  isLocationDenied: boolean;
}

/** The day's totals, then what the driver should know before leaving the depot. */
export function RouteOverview({
  summary,
  openStops,
  isLocationDenied,
}: RouteOverviewProps): ReactElement {
  const { t } = useI18n();
  const isDayDone = summary.openStopCount + summary.skippedStopCount === 0;

  return (
    <>
      <DayOverview summary={summary} />
      {isDayDone && <Notice tone="brand" icon="flag-outline" {...t.collect.allDone} />}
      <ReadOnlyNotice />
      <BlockerNotices slips={openStops.flatMap((stop) => stop.slips)} />
      {isLocationDenied && !isDayDone && <LocationNotice {...t.collect.locationDenied} />}
    </>
  );
}
