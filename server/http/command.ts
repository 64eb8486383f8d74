import { pick } from 'es-toolkit';

import type { Endpoint } from '@/domain/api/endpoint';
import type { Problem } from '@/domain/api/problems';
import type { RejectedCommand } from '@/domain/incidents/schemas';
import type { ServerConfig } from '@/server/config';
import type { Database } from '@/server/db/pool';
import { runTransaction, type UserTransaction } from '@/server/db/transaction';
import { recordAuditEntry } from '@/server/modules/audit/service';
import { resolveRejectedCommand, storeRejectedCommand } from '@/server/modules/incidents/rejectedCommands';

import { getCommandActor } from './commandActor';
import { runOnce } from './idempotency';
import { ProblemError } from './problems';
import { getSession, type Route, type RouteInput, type RouteReply } from './route';

interface CommandOptions<E extends Endpoint> {
  /**
   * Set for a command that records physical work. When the record's state rejects it (409), the command
   * is stored as a `rejected_command` incident about the returned subject. Null stores nothing.
   */
  findRejectionSubject?: (
    db: Database,
    input: RouteInput<E>,
    problem: Problem,
  ) => Promise<RejectedCommand['subject'] | null>;
}

interface CommandInput {
  params?: object;
  body?: { occurredAt?: string };
}

/** Implements a write: one transaction that holds the idempotency key, the effect and the stored reply. */
export function defineCommand<E extends Endpoint>(
  endpoint: E,
  runCommand: (tx: UserTransaction, input: RouteInput<E>, config: ServerConfig) => Promise<RouteReply<E>>,
  { findRejectionSubject }: CommandOptions<E> = {},
): Route {
  return {
    endpoint,
    isCommand: true,
    execute: async (context, request) => {
      const { idempotency } = request;
      const input = request.input as RouteInput<E>;
      const commandInput: CommandInput = request.input;
      const actor = await getCommandActor(context.db, endpoint, request);
      const origin = { actor, occurredAt: commandInput.body?.occurredAt };

      async function runAuditedCommand(tx: UserTransaction): Promise<RouteReply<E>> {
        const sender = getSession(request).user;
        if (sender.id !== actor.id) {
          const changes = [{ field: 'work', before: null, after: endpoint.summary }];
          await recordAuditEntry({ db: tx.db, actor: sender }, 'queued_command_sent', actor, { changes });
        }
        return runCommand(tx, input, context.config);
      }

      if (!idempotency || !findRejectionSubject)
        return runOnce(context, origin, idempotency, runAuditedCommand);

      const commandKey = { userId: actor.id, idempotencyKey: idempotency.key };
      try {
        return await runOnce(context, origin, idempotency, async (tx) => {
          const reply = await runAuditedCommand(tx);
          resolveRejectedCommand(tx, commandKey);
          return reply;
        });
      } catch (error) {
        if (!(error instanceof ProblemError) || error.problem.status !== 409) throw error;
        const subject = await findRejectionSubject(context.db, input, error.problem);
        if (!subject) throw error;
        await runTransaction(context, origin, (tx) =>
          storeRejectedCommand(tx, {
            type: 'rejected_command',
            ...commandKey,
            userName: actor.name,
            requestHash: idempotency.requestHash,
            endpointName: endpoint.name,
            input: pick(commandInput, ['params', 'body']),
            occurredAt: tx.occurredAt,
            problem: error.problem,
            subject,
          }),
        );
        throw error;
      }
    },
  };
}
