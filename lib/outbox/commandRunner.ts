import { once, uniq } from 'es-toolkit';

import type { RequestOptions, UntypedRequest } from '@/apis/client/types';
import type { EntityType } from '@/domain/api/changeEvents';
import type { Endpoint } from '@/domain/api/endpoint';
import { ON_BEHALF_OF_HEADER } from '@/domain/sync/headers';

import type { UntypedOutboxCommand } from './defineOutboxCommand';
import type { OutboxItem } from './outboxItem';
import type { SenderOptions } from './sender';

interface CommandRunnerOptions {
  /** Called when the first item needs its command, so that an empty outbox loads no feature's schemas. */
  getCommands: () => readonly UntypedOutboxCommand[];
  send: (endpoint: Endpoint, request: UntypedRequest, options: RequestOptions) => Promise<unknown>;
  cancelRefetches: (entityTypes: Iterable<EntityType>) => void;
  invalidateEntityTypes: (entityTypes: Iterable<EntityType>) => Promise<void>;
  waitForCacheWrites: () => Promise<void>;
}

interface CommandRunner extends Required<Pick<SenderOptions, 'sendCommand' | 'onAccepted' | 'onFlushed'>> {
  findCommand: (action: string) => UntypedOutboxCommand | undefined;
  getEntityTypes: (items: readonly OutboxItem[]) => Set<EntityType>;
  onDeleted: (item: OutboxItem) => Promise<void>;
}

/** Connects the outbox to the API client and the query cache, through the commands' definitions. */
export function createCommandRunner(options: CommandRunnerOptions): CommandRunner {
  const { getCommands, send, cancelRefetches, invalidateEntityTypes, waitForCacheWrites } = options;
  const getCommandsByAction = once(
    () => new Map(getCommands().map((command) => [command.endpoint.name, command])),
  );

  function findCommand(action: string): UntypedOutboxCommand | undefined {
    return getCommandsByAction().get(action);
  }

  function getCommand({ action }: OutboxItem): UntypedOutboxCommand {
    const command = findCommand(action);
    if (!command) throw new Error(`action ${action} is not a registered outbox command`);
    return command;
  }

  function getEntityTypes(items: readonly OutboxItem[]): Set<EntityType> {
    const actions = uniq(items.map((item) => item.action));
    return new Set(actions.flatMap((action) => findCommand(action)?.entityTypes ?? []));
  }

  return {
    findCommand,
    getEntityTypes,
    async sendCommand(item) {
      const { endpoint, entityTypes, fileStore } = getCommand(item);
      const { fileId, ...request } = item.payload;
      const file = fileId === undefined ? undefined : await fileStore?.readFile(fileId);
      const headers = item.senderId === item.userId ? undefined : { [ON_BEHALF_OF_HEADER]: item.userId };
      cancelRefetches(entityTypes);
      return send(endpoint, { ...request, file }, { idempotencyKey: item.id, headers });
    },
    async onAccepted(item, reply) {
      const command = getCommand(item);
      if (reply !== undefined) command.cacheReply?.(reply, item.payload);
      cancelRefetches(command.entityTypes);
      await waitForCacheWrites();
    },
    onFlushed: (items) => void invalidateEntityTypes(getEntityTypes(items)),
    async onDeleted({ action, payload }) {
      if (payload.fileId !== undefined) await findCommand(action)?.fileStore?.deleteFile(payload.fileId);
    },
  };
}
