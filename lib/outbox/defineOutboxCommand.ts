import type { EntityType } from '@/domain/api/changeEvents';
import type { Endpoint, EndpointReply, EndpointRequest } from '@/domain/api/endpoint';
import type { ProblemCode } from '@/domain/api/problems';
import type { UploadFile } from '@/lib/files/types';

import type { OutboxPayload } from './outboxItem';

/** The endpoint's `params` and `body`, and the id of a stored file for an upload. */
export type CommandRequest<E extends Endpoint> = EndpointRequest<E> &
  (E extends { upload: object } ? { fileId: string } : unknown);

/** A change to a rejected request that the user can make from Sync problems. */
interface CommandFix<Request> {
  /** The button's text, such as "Confirm over-receipt". */
  label: string;
  amendRequest(request: Request): Request;
}

interface CommandDefinition<E extends Endpoint, Request, Reply, Code extends string> {
  endpoint: E;
  /**
   * The entity types that the command changes. Queries that read one are not refetched while the command
   * is queued, and are refetched once it has been answered.
   */
  entityTypes: readonly EntityType[];
  /**
   * Writes the result into every cached query to which a screen applies this command's pending requests.
   * It runs again when a reply is replayed, so it must set values instead of incrementing them.
   */
  cacheReply?(reply: Reply, request: Request): void;
  /** Fixes by the code of the problem that each resolves. */
  fixes?: Partial<Record<Code, CommandFix<Request>>>;
  /** For an upload endpoint: where `fileId` is stored. The file is deleted when its item is. */
  fileStore?: {
    readFile: (fileId: string) => Promise<UploadFile>;
    deleteFile: (fileId: string) => Promise<void>;
  };
}

export type OutboxCommand<E extends Endpoint> = CommandDefinition<
  E,
  CommandRequest<E>,
  EndpointReply<E>,
  ProblemCode
>;

/** A command as the sender sees it: found by name, with its request read from storage. */
export type UntypedOutboxCommand = CommandDefinition<Endpoint, OutboxPayload, unknown, string>;

export function defineOutboxCommand<E extends Endpoint>(command: OutboxCommand<E>): OutboxCommand<E> {
  return command;
}
