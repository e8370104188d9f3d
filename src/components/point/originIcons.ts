import type { OriginKind } from '@/api/types';
import type { IconName } from '@/components/ui';

export const ORIGIN_ICONS: Record<OriginKind, IconName> = {
  COMPANY: 'business-outline',
  WORK_SITE: 'construct-outline',
  PRIVATE_INDIVIDUAL: 'home-outline',
  FOREIGN_SHIP: 'boat-outline',
  TEMPORARY_STORAGE: 'file-tray-stacked-outline',
  PREVIOUS_CARRIER: 'swap-horizontal-outline',
};
