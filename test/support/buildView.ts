import type { CollectionPoint, Slip } from '@/api/types';
import { buildRouteView, type RouteSources, type RouteView } from '@/domain/routeView';

import { buildCompany } from '../fakes/builders';

type ViewOptions = Partial<RouteSources> & { points?: CollectionPoint[]; previous?: RouteView };

/** Returns the view of a route that has `slips`, with no local action unless `options` has one. */
export function buildView(slips: Slip[], { points = [], previous, ...sources }: ViewOptions = {}) {
  return buildRouteView(
    {
      route: { company: buildCompany(), points, slips, otherFamilyCounts: [] },
      batches: [],
      dropOffs: [],
      skips: [],
      siteEdits: [],
      plates: [],
      devicePosition: null,
      now: new Date(),
      ...sources,
    },
    previous,
  );
}
