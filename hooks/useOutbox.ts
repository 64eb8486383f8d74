import { isEqual } from 'es-toolkit';
import { useMemo, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Endpoint } from '@/domain/api/endpoint';
import { createId } from '@/lib/createId';
import type { CommandRequest, OutboxCommand } from '@/lib/outbox/defineOutboxCommand';
import type { OutboxItem, OutboxPayload } from '@/lib/outbox/outboxItem';
import { showErrorToast } from '@/lib/showErrorToast';
import { showToast } from '@/lib/toast';
import { getValidationMessage } from '@/lib/validation/issueMessages';
import { deleteDraft, useDraftStore } from '@/store/drafts';
import { commandRunner, outbox } from '@/store/outbox';
import { savedItemIds, useOutboxStore } from '@/store/outboxState';

import { DOUBLE_TAP_WINDOW_MS } from './useApiMutation';

interface EnqueueOptions {
  /** What was done, as Sync problems lists it: "Receipt for PO-1042". */
  title: string;
  /** The app path of the record. */
  link?: string;
  /** The draft that this command completes. It is cleared once the command is stored. */
  draft?: { key: string };
  /** An identical request straight after this one is more work, such as the next scan, and not a double tap. */
  isRepeatable?: boolean;
}

/** Resolves to the stored item, or to null after a failure, which it reports, and for a double tap. */
export type EnqueueCommand<E extends Endpoint> = (
  request: CommandRequest<E>,
  options: EnqueueOptions,
) => Promise<OutboxItem | null>;

export interface PendingCommand<E extends Endpoint> extends Pick<
  OutboxItem,
  'id' | 'sequence' | 'createdAt'
> {
  request: CommandRequest<E>;
}

export function useOutboxCommand<E extends Endpoint>({ endpoint }: OutboxCommand<E>): EnqueueCommand<E> {
  const lastCallRef = useRef<{ payload: OutboxPayload; timeMs: number } | null>(null);

  return async (request, { title, link = null, draft, isRepeatable = false }) => {
    if (!commandRunner.findCommand(endpoint.name)) {
      throw new Error(`command ${endpoint.name} is missing from store/commands/index.ts`);
    }

    const payload = request as OutboxPayload;
    const validationMessage = endpoint.body && getValidationMessage(endpoint.body, payload.body);
    if (validationMessage) {
      showToast({ type: 'error', title: `Not saved: ${title}`, message: validationMessage });
      return null;
    }

    const lastCall = lastCallRef.current;
    const timeMs = performance.now();
    if (lastCall && timeMs - lastCall.timeMs < DOUBLE_TAP_WINDOW_MS && isEqual(lastCall.payload, payload))
      return null;
    lastCallRef.current = isRepeatable ? null : { payload, timeMs };

    try {
      const id = (draft && useDraftStore.getState()[draft.key]?.id) ?? createId();
      const item = await outbox.enqueue({ id, action: endpoint.name, payload, title, link });
      if (draft) deleteDraft(draft.key);
      return item;
    } catch (error) {
      showErrorToast(error);
      return null;
    }
  };
}

/** The command's queued requests in sending order, for a screen to apply on top of cached data. */
export function usePendingCommands<E extends Endpoint>({ endpoint }: OutboxCommand<E>): PendingCommand<E>[] {
  const items = useOutboxStore(
    useShallow(({ queuedItems }) => queuedItems.filter((item) => item.action === endpoint.name)),
  );
  return useMemo(
    () =>
      items.map(({ id, sequence, createdAt, payload }) => ({
        id,
        sequence,
        createdAt,
        request: payload as CommandRequest<E>,
      })),
    [items],
  );
}

/** The state of an item that `useOutboxCommand` returned. A discarded item stays `rejected`. */
export function useOutboxItemStatus(itemId: string): OutboxItem['status'] | 'saved' {
  return useOutboxStore(({ queuedItems }) => {
    if (savedItemIds.has(itemId)) return 'saved';
    return queuedItems.some((item) => item.id === itemId) ? 'queued' : 'rejected';
  });
}
