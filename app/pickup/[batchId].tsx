import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PickupConfirmation } from '@/components/outcome/PickupConfirmation';
import { usePickupOutcome } from '@/hooks/usePickupOutcome';

export default function PickupScreen(): ReactElement {
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const pickup = usePickupOutcome(batchId);

  return pickup ? <PickupConfirmation {...pickup} /> : <Redirect href="/" />;
}
