import type { ChangeEvent, EntityType } from '@/domain/api/changeEvents';
import type { User } from '@/domain/users/schemas';
import type { ServerContext } from '@/server/context';

import { commitOrRollBack, type TransactionConnection } from './pipeline';

type CommitCallback = (context: ServerContext) => Promise<void>;

/** What every service function that writes takes as its first parameter. It gives no access to adapters. */
export interface Transaction<Actor extends User | null = User | null> extends TransactionConnection {
  /** Null in a job. */
  actor: Actor;
  /** When the user acted, which for a queued command is earlier than now. */
  occurredAt: string;
  /** Publishes a change event after the commit. Pass `locationId` if no other location's lists show the change. */
  recordChange: (entityType: EntityType, id: string, locationId?: string) => void;
  /** Runs `callback` inside the transaction, after its other writes. */
  runBeforeCommit: (callback: () => Promise<void> | void) => void;
  /** Runs `callback` after the commit and before the reply. Its failure is logged and does not fail the write. */
  runAfterCommit: (callback: CommitCallback) => void;
}

export type UserTransaction = Transaction<User>;

function clampToNow(occurredAt: string | undefined): string {
  const nowMs = Date.now();
  return new Date(occurredAt ? Math.min(Date.parse(occurredAt), nowMs) : nowMs).toISOString();
}

export async function runTransaction<Actor extends User | null, Result>(
  context: ServerContext,
  origin: { actor: Actor; occurredAt?: string },
  runWrites: (tx: Transaction<Actor>) => Promise<Result> | Result,
): Promise<Result> {
  const changes: ChangeEvent[] = [];
  const commitCallbacks: CommitCallback[] = [];
  const finalWrites: (() => Promise<void> | void)[] = [];
  const result = await commitOrRollBack(context.pool, async ({ db, queueStatement }) => {
    const writeResult = await runWrites({
      db,
      queueStatement,
      actor: origin.actor,
      occurredAt: clampToNow(origin.occurredAt),
      recordChange: (entityType, id, locationId) => changes.push({ entityType, id, locationId }),
      runBeforeCommit: (callback) => finalWrites.push(callback),
      runAfterCommit: (callback) => commitCallbacks.push(callback),
    });
    for (const runWrite of finalWrites) await runWrite();
    return writeResult;
  });
  context.publishChanges(changes);
  for (const callback of commitCallbacks) {
    await callback(context).catch((error: unknown) =>
      context.logger.error({ error }, 'commit callback failed'),
    );
  }
  return result;
}
