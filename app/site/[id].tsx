import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PointNotFound } from '@/components/point/PointNotFound';
import { SiteEditor } from '@/components/site/SiteEditor';
import { useStop } from '@/hooks/useStop';

export default function SiteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stop = useStop(id);

  return stop?.origin.address ? <SiteEditor key={id} stop={stop} /> : <PointNotFound />;
}
