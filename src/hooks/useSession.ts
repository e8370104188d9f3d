import { useStore } from 'zustand';

import type { Company, Environment, UserProfile } from '@/api/types';
import type { SessionStatus } from '@/stores/session';

import { useRuntime } from './useRuntime';
import { useRouteState } from './useSessionStores';

export interface SessionView {
  status: SessionStatus;
  env: Environment;
  user: UserProfile | null;
  /** As of the last route, since the role and the receipt can change. */
  company: Company | null;
}

export function useSession(): SessionView {
  const { status, env, login } = useStore(useRuntime().session.store);
  const routeCompany = useRouteState(({ snapshot }) => snapshot?.route.company);
  return {
    status,
    env,
    user: login?.user ?? null,
    company: routeCompany ?? login?.company ?? null,
  };
}
