import { omit } from 'es-toolkit';
import { z } from 'zod';
import { create } from 'zustand';

import { createId } from '@/lib/createId';
import { logError } from '@/lib/logError';
import { showErrorToast } from '@/lib/showErrorToast';
import { deviceStorage } from '@/lib/storage/deviceStorage';
import { parseJson, readEntries } from '@/lib/storage/keyValueStorage';

/** `id` becomes the id of the outbox item that completes the draft, so a draft takes effect only once. */
const storedDraftSchema = z.object({ id: z.string(), value: z.unknown() });
type StoredDraft = z.infer<typeof storedDraftSchema>;

export const useDraftStore = create<Record<string, StoredDraft>>(() => ({}));

/** Each draft is validated once, so that its unchanged parts keep their identity between edits. */
const validatedValues = new WeakMap<StoredDraft, unknown>();
let keyPrefix: string | null = null;

export function getDraftValue<Value>(
  draft: StoredDraft | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (!draft) return undefined;
  if (!validatedValues.has(draft)) validatedValues.set(draft, schema.safeParse(draft.value).data);
  return validatedValues.get(draft) as Value | undefined;
}

/** Loads the drafts of `userId`, without those that were enqueued just before the app was killed. */
export async function loadDrafts(userId: string, isEnqueued: (draftId: string) => boolean): Promise<void> {
  const userPrefix = `draft:${userId}:`;
  keyPrefix = userPrefix;
  useDraftStore.setState({}, true);
  const entries = await readEntries(deviceStorage, userPrefix);
  if (keyPrefix !== userPrefix) return;
  for (const [key, text] of entries) {
    const draft = parseJson(text, storedDraftSchema);
    if (draft && !isEnqueued(draft.id)) useDraftStore.setState({ [key]: draft });
    else deleteDraft(key);
  }
}

/** Reads a draft that another browser tab has written. Any other `storageKey` is ignored. */
export async function reloadDraft(storageKey: string): Promise<void> {
  if (keyPrefix === null || !storageKey.startsWith(keyPrefix)) return;
  const key = storageKey.slice(keyPrefix.length);
  const draft = parseJson(await deviceStorage.getItem(storageKey), storedDraftSchema);
  useDraftStore.setState((drafts) => (draft ? { ...drafts, [key]: draft } : omit(drafts, [key])), true);
}

export function saveDraft(key: string, value: unknown): void {
  const draft = { id: useDraftStore.getState()[key]?.id ?? createId(), value };
  validatedValues.set(draft, value);
  useDraftStore.setState({ [key]: draft });
  deviceStorage.setItem(`${keyPrefix}${key}`, JSON.stringify(draft)).catch(showErrorToast);
}

export function deleteDraft(key: string): void {
  useDraftStore.setState((drafts) => omit(drafts, [key]), true);
  deviceStorage.multiRemove([`${keyPrefix}${key}`]).catch(logError);
}
