import type { Problem, ProblemCode } from '@/domain/api/problems';
import { ApiError, StorageError, TransportError, type TransportFailure } from '@/lib/errors';

import { authMessages } from './auth';
import { deliveryMessages } from './deliveries';
import { dispatchMessages } from './dispatch';
import { generalMessages } from './general';
import { importMessages } from './imports';
import { inventoryMessages } from './inventory';
import { orderMessages } from './orders';
import { pickingMessages } from './picking';
import { planningMessages } from './planning';
import type { ProblemMessages } from './problemMessages';
import { purchasingMessages } from './purchasing';
import { returnMessages } from './returns';
import { stocktakeMessages } from './stocktakes';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const messagesByCode: ProblemMessages<string> = {
  ...generalMessages,
  ...authMessages,
  ...deliveryMessages,
  ...dispatchMessages,
  ...importMessages,
  ...inventoryMessages,
  ...orderMessages,
  ...pickingMessages,
  ...planningMessages,
  ...purchasingMessages,
  ...returnMessages,
  ...stocktakeMessages,
} satisfies ProblemMessages<ProblemCode>;

const messagesByFailure: Record<TransportFailure, string> = {
  offline: "You're offline. This needs a connection.",
  timeout: 'The server took too long to answer. Try again.',
  unreachable: "Can't reach the server. Check your connection and try again.",
  foreign_reply: "Can't reach the server. It may be down, or this Wi-Fi may need you to sign in first.",
  invalid_reply: "The server's answer couldn't be read. Update the app and try again.",
};

/** Returns the user's wording of a problem document or of a domain rule's violation. */
export function getProblemMessage({ code, data = {} }: Pick<Problem, 'code' | 'data'>): string {
  const message = messagesByCode[code] ?? FALLBACK_MESSAGE;
  return typeof message === 'string' ? message : message(data);
}

/** Returns the user's wording of any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return getProblemMessage(error.problem);
  if (error instanceof TransportError) return messagesByFailure[error.failure];
  if (error instanceof StorageError) return "Couldn't save on this device. Free up some space and try again.";
  return FALLBACK_MESSAGE;
}

/** Returns why an outbox item is in Sync problems. */
export function getRejectionMessage({ problem }: { problem: Problem | null }): string {
  return problem ? getProblemMessage(problem) : "This couldn't be sent after several tries.";
}
