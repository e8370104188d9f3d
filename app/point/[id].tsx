import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { decodeFilter, type FilterParams } from '@/components/collect/filterParams';
import { PointNotFound } from '@/components/point/PointNotFound';
import { PointView } from '@/components/point/PointView';
import { useStop } from '@/hooks/useStop';

export default function CollectionPointScreen(): ReactElement {
  const { id, ...filterParams } = useLocalSearchParams<{ id: string } & FilterParams>();
  const stop = useStop(id);

  if (!stop) return <PointNotFound />;
  return <PointView key={id} stop={stop} initialFilter={decodeFilter(filterParams)} />;
}
