import { compact } from 'es-toolkit';

import { evaluateCheckIn, validateCheckIn } from '@/domain/deliveries/checkIn';
import { CHANGED_POSITION_NOTE, MISSING_CHECK_IN_NOTE } from '@/domain/deliveries/syncNotes';
import { parseStoredRequest, type StoredRequest } from '@/domain/incidents/rejectedCommands';
import type { Incident } from '@/domain/incidents/schemas';
import type { Transaction, UserTransaction } from '@/server/db/transaction';
import { claimIdempotencyKey, storeIdempotentReply } from '@/server/http/idempotency';
import { ProblemError } from '@/server/http/problems';
import { lockStopWithOrder, reopenStop, type StopWithOrder } from '@/server/modules/deliveries/reopenStop';
import { getStop } from '@/server/modules/deliveries/stopQueries';
import { checkInStop, failStop, signStop } from '@/server/modules/deliveries/visits';
import { hasVoidedPackagingSince } from '@/server/modules/dispatch/historyQueries';
import { listOpenCommands, type OpenCommand } from '@/server/modules/incidents/commandQueries';
import { getIncident } from '@/server/modules/incidents/queries';
import { resolveRejectedCommand } from '@/server/modules/incidents/rejectedCommands';
import { receiveApprovedLines } from '@/server/modules/inventory/transfers';
import { getOrder } from '@/server/modules/orders/queries';
import { postReceipt } from '@/server/modules/purchasing/receipts';
import { checkInReturn } from '@/server/modules/returns/service';
import { applyLateCounts } from '@/server/modules/stocktakes/posting';
import { listAppliedKeys } from '@/server/modules/sync/queries';

import { confirmDispatch } from './confirmDispatch';

const VISIT_ENDPOINT_NAMES = ['checkInStop', 'signStop', 'failStop'];

interface StoredCommand extends OpenCommand {
  request: StoredRequest;
  stopId: string | null;
  /** The caller's transaction, with the command's author and time. */
  authorTx: UserTransaction;
}

async function listStoredCommands(tx: Transaction, subjectId: string): Promise<StoredCommand[]> {
  return (await listOpenCommands(tx.db, subjectId)).map((openCommand) => {
    const request = parseStoredRequest(openCommand.command);
    return {
      ...openCommand,
      request,
      stopId:
        'params' in request && VISIT_ENDPOINT_NAMES.includes(request.endpointName) ? request.params.id : null,
      authorTx: { ...tx, actor: openCommand.author, occurredAt: openCommand.command.occurredAt },
    };
  });
}

/** Returns false if the author's device, or another manager, has posted the command. */
function claimCommand({ authorTx, command }: StoredCommand): Promise<boolean> {
  return claimIdempotencyKey(authorTx, { key: command.idempotencyKey, requestHash: command.requestHash });
}

/** Stores the reply that a resend from the author's device gets, and closes the incident. */
function completeCommand(tx: Transaction, { authorTx, command }: StoredCommand, reply: unknown): void {
  storeIdempotentReply(authorTx, command.idempotencyKey, reply);
  resolveRejectedCommand(tx, command);
}

async function runVisitCommand(
  tx: Transaction,
  storedCommand: StoredCommand,
  { stop, order }: StopWithOrder,
): Promise<void> {
  const { authorTx, request } = storedCommand;
  if (request.endpointName === 'checkInStop') {
    const isNoteMissing = validateCheckIn(evaluateCheckIn(order, request.body)) !== null;
    await checkInStop(authorTx, stop, {
      ...request.body,
      ...(isNoteMissing && { note: CHANGED_POSITION_NOTE }),
    });
  } else if (request.endpointName === 'signStop') {
    if (stop.status === 'pending') await checkInStop(authorTx, stop, { note: MISSING_CHECK_IN_NOTE });
    await signStop(authorTx, stop, request.body);
  } else if (request.endpointName === 'failStop') {
    await failStop(authorTx, stop, request.body);
  }
  completeCommand(tx, storedCommand, await getStop(tx.db, stop.id));
}

/** `commands` are one user's at `stopId`. Their visit is a check-in, and a signature or else a failure. */
async function applyVisit(tx: Transaction, stopId: string, commands: StoredCommand[]): Promise<void> {
  const [checkIn, signature, failure] = VISIT_ENDPOINT_NAMES.map((endpointName) =>
    commands.find(({ request }) => request.endpointName === endpointName),
  );
  const claimedCommands: StoredCommand[] = [];
  for (const command of compact([checkIn, signature ?? failure])) {
    if (await claimCommand(command)) claimedCommands.push(command);
  }
  const [firstCommand] = claimedCommands;
  if (!firstCommand) return;

  const stopWithOrder = await lockStopWithOrder(tx, stopId);
  const isCheckedIn = firstCommand !== checkIn && stopWithOrder.stop.checkInAt !== null;
  await reopenStop(firstCommand.authorTx, stopWithOrder, isCheckedIn ? 'arrived' : 'pending');
  for (const command of claimedCommands) await runVisitCommand(tx, command, stopWithOrder);
}

async function applyStockCommand(tx: Transaction, storedCommand: StoredCommand): Promise<void> {
  const { authorTx, request } = storedCommand;
  if (!(await claimCommand(storedCommand))) return;
  if (request.endpointName === 'confirmDispatch') {
    await confirmDispatch(authorTx, request.body, { isApproved: true });
    completeCommand(tx, storedCommand, await getOrder(tx.db, request.body.orderId));
  } else if (request.endpointName === 'createReceipt') {
    completeCommand(tx, storedCommand, await postReceipt(authorTx, request.body, { isApproved: true }));
  } else if (request.endpointName === 'receiveTransfer') {
    const transfer = await receiveApprovedLines(authorTx, request.params.id, request.body.lines);
    completeCommand(tx, storedCommand, transfer);
  } else if (request.endpointName === 'checkInReturn') {
    const customerReturn = await checkInReturn(authorTx, request.params.id, request.body, {
      isApproved: true,
    });
    completeCommand(tx, storedCommand, customerReturn);
  } else if (
    request.endpointName === 'addStocktakeCounts' ||
    request.endpointName === 'correctStocktakeCount'
  ) {
    completeCommand(tx, storedCommand, await applyLateCounts(tx, authorTx, request));
  }
}

/** Applying a command that has already taken effect changes nothing. */
export async function applyRejectedCommand(tx: UserTransaction, incidentId: string): Promise<Incident> {
  const { content } = await getIncident(tx.db, tx.actor, incidentId);
  if (content.type !== 'rejected_command') {
    throw new ProblemError({ code: 'not_found', detail: `incident ${incidentId} holds no rejected command` });
  }
  const commands = await listStoredCommands(tx, content.subject.id);
  const command = commands.find((candidate) => candidate.incidentId === incidentId);
  if (command?.stopId) {
    const visitCommands = commands.filter(
      ({ stopId, author }) => stopId === command.stopId && author.id === command.author.id,
    );
    await applyVisit(tx, command.stopId, [command, ...visitCommands]);
  } else if (command) {
    await applyStockCommand(tx, command);
  } else if ((await listAppliedKeys(tx.db, content.userId, [content.idempotencyKey])).length === 0) {
    throw new ProblemError({
      code: 'invalid_transition',
      detail: `incident ${incidentId} was closed without applying its command`,
      data: { entityType: 'incident', status: 'closed' },
    });
  }
  return getIncident(tx.db, tx.actor, incidentId);
}

/** Applies the signature that waited for the order's dispatch. Throws `ProblemError` if it must keep waiting. */
export async function applyEarlySignature(tx: Transaction, orderId: string): Promise<void> {
  const commands = await listStoredCommands(tx, orderId);
  const signature = commands.findLast(({ command }) => command.problem.code === 'order_not_dispatched');
  if (!signature?.stopId || !(await claimCommand(signature))) return;

  const stopWithOrder = await lockStopWithOrder(tx, signature.stopId);
  const { status, removedAt } = stopWithOrder.stop;
  const { occurredAt } = signature.command;
  if (status !== 'arrived' || removedAt || (await hasVoidedPackagingSince(tx.db, orderId, occurredAt))) {
    throw new ProblemError({
      code: 'invalid_transition',
      detail: `the stop or packaging of order ${orderId} changed after its signature at ${occurredAt}`,
    });
  }
  await runVisitCommand(tx, signature, stopWithOrder);
}
