import type { RouteSlip } from '@/domain/types';

export interface HistoryEvent {
  kind: 'created' | 'EMISSION' | 'TRANSPORT' | 'droppedOff' | 'reception';
  state: 'registered' | 'localOnly' | 'upcoming';
  author: string | null;
  occurredAt: string | null;
}

/** Returns the slip's past and remaining steps, oldest first. */
export function listHistoryEvents(slip: RouteSlip): HistoryEvent[] {
  const { emittedAt, takenOverAt, dropOff } = slip;
  const isUnsent = slip.placement !== 'toCollect' && slip.syncState !== 'synced';
  const signatureState = isUnsent ? 'localOnly' : 'registered';
  const events: HistoryEvent[] = [
    { kind: 'created', state: 'registered', author: null, occurredAt: slip.createdAt },
    ...slip.earlierSignatures.map(({ kind, signerName, companyName, signedAt }): HistoryEvent => ({
      kind,
      state: 'registered',
      author: signerName ? `${signerName}, ${companyName}` : companyName,
      occurredAt: signedAt,
    })),
  ];

  if (emittedAt) {
    // A pickup gives both signatures the same time; an earlier emission came from the register.
    const state = emittedAt === takenOverAt ? signatureState : 'registered';
    events.push({ kind: 'EMISSION', state, author: slip.emittedBy, occurredAt: emittedAt });
  }
  if (takenOverAt) {
    events.push({
      kind: 'TRANSPORT',
      state: signatureState,
      author: slip.takenOverBy,
      occurredAt: takenOverAt,
    });
  }
  events.sort(
    (left, right) => Date.parse(left.occurredAt ?? '') - Date.parse(right.occurredAt ?? ''),
  );
  if (dropOff) {
    events.push({
      kind: 'droppedOff',
      state: 'localOnly',
      author: null,
      occurredAt: dropOff.handedOverAt,
    });
  }

  const upcomingKinds: HistoryEvent['kind'][] = ['reception'];
  if (!takenOverAt) upcomingKinds.unshift('TRANSPORT');
  if (slip.codeHolder) upcomingKinds.unshift('EMISSION');
  return [
    ...events,
    ...upcomingKinds.map((kind): HistoryEvent => ({
      kind,
      state: 'upcoming',
      author: null,
      occurredAt: null,
    })),
  ];
}
