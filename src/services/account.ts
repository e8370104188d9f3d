import type { AppContext } from './appContext';
import { createAuthorizer, type Authorizer } from './auth/authorizer';
import { createBatchQueue, type BatchQueue } from './queue/batchQueue';
import { createBatchSender, type BatchSender } from './queue/batchSender';
import { openWorkspace, type Workspace } from './route/workspace';
import { getAccountPath, type AccountId } from './storage/keys';

/** One user in one environment. */
export interface Account {
  path: string;
  authorize: Authorizer['authorize'];
  queue: BatchQueue;
  sender: BatchSender;
  /** Resolves to the same workspace for the same company. */
  getWorkspace(company: string): Promise<Workspace>;
}

export async function openAccount(
  context: AppContext,
  accountId: AccountId,
  onBatchAnswered: () => void,
): Promise<Account> {
  const path = getAccountPath(accountId);
  const authorizer = createAuthorizer(context, accountId);
  const queue = createBatchQueue(context, accountId);
  const sender = createBatchSender(context, { authorizer, queue, onAnswered: onBatchAnswered });
  const workspaces = new Map<string, Workspace>();
  await queue.load();

  function resumeExhaustedBatches(): void {
    const { batches } = queue.store.getState();
    if (batches.some(({ state }) => state === 'exhausted')) void sender.resume();
  }

  async function getWorkspace(company: string): Promise<Workspace> {
    const workspace =
      workspaces.get(company) ??
      (await openWorkspace(context, {
        accountPath: path,
        company,
        authorizer,
        queue,
        onServerReachable: resumeExhaustedBatches,
      }));
    workspaces.set(company, workspace);
    return workspace;
  }

  return { path, authorize: authorizer.authorize, queue, sender, getWorkspace };
}
