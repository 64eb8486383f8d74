import { z } from 'zod';

import type { RejectedCommand } from '@/domain/incidents/schemas';
import type { Transaction } from '@/server/db/transaction';
import { defineJob, enqueueJob } from '@/server/jobs/job';
import { listAppliedKeys } from '@/server/modules/sync/queries';

import { getCommandIncidentKey, openIncident, resolveIncidents } from './service';

/**
 * Applies a signature that arrived before its order's dispatch. The rejection and the dispatch both enqueue
 * it, because neither sees the other when they commit at the same time.
 */
export const applyEarlySignatureJob = defineJob('apply_early_signature', z.object({ orderId: z.string() }));

export function resolveRejectedCommand(
  tx: Transaction,
  { userId, idempotencyKey }: Pick<RejectedCommand, 'userId' | 'idempotencyKey'>,
): void {
  resolveIncidents(tx, 'rejected_command', [getCommandIncidentKey(userId, idempotencyKey)]);
}

export async function storeRejectedCommand(tx: Transaction, command: RejectedCommand): Promise<void> {
  const { userId, idempotencyKey, problem, subject } = command;
  await openIncident(tx, getCommandIncidentKey(userId, idempotencyKey), command);
  // A manager may have applied the command between its rollback and this transaction.
  const appliedKeys = await listAppliedKeys(tx.db, userId, [idempotencyKey]);
  if (appliedKeys.length > 0) resolveRejectedCommand(tx, command);
  else if (problem.code === 'order_not_dispatched')
    enqueueJob(tx, applyEarlySignatureJob, { orderId: subject.id });
}
