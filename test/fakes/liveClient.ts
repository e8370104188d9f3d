import type { LiveClient, LiveSubscription } from '@/services/api/types';

export class FakeLiveClient implements LiveClient {
  subscriptions = new Set<LiveSubscription>();

  subscribe(subscription: LiveSubscription) {
    this.subscriptions.add(subscription);
    return () => void this.subscriptions.delete(subscription);
  }

  emitRouteChanged() {
    this.subscriptions.forEach(({ onRouteChanged }) => onRouteChanged());
  }
}
