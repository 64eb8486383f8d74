import { isEqual } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';

import type { ApiReply, ApiRequest, BoundEndpoint, UntypedRequest } from '@/apis/client/types';
import type { EntityType } from '@/domain/api/changeEvents';
import type { Endpoint } from '@/domain/api/endpoint';
import { createId } from '@/lib/createId';
import { getErrorMessage } from '@/lib/messages';
import { assertOnline } from '@/lib/query/assertOnline';
import { showErrorToast } from '@/lib/showErrorToast';
import { applyFieldErrors, type FormHandle } from '@/lib/validation/applyFieldErrors';
import { deleteDraft, useDraftStore } from '@/store/drafts';
import { invalidateEntityTypes } from '@/store/queryCache';
import { useSessionStore } from '@/store/session';

export const DOUBLE_TAP_WINDOW_MS = 350;

interface ApiMutationOptions<E extends Endpoint> {
  /** The entity types that the write changes. Their queries are refetched after a success or a refusal. */
  entityTypes: readonly EntityType[];
  /** Writes the reply into `apiCache`, so that screens show it without waiting for the refetch. */
  cacheReply?: (reply: ApiReply<E>, request: ApiRequest<E>) => void;
  timeoutMs?: number;
}

interface SubmitOptions<Values extends FieldValues> {
  /** Receives a failure, at its fields or else as its `root` error, and is marked as saved after a success. */
  form?: FormHandle<Values>;
  /** The draft that this write completes. Its id is the idempotency key, and a success clears it. */
  draft?: { key: string };
  /** Replaces the form's `root` error or, without a form, the error toast. */
  onError?: (error: unknown) => void;
}

export interface ApiMutation<E extends Endpoint> {
  /** Resolves to the reply, or to null after a failure, which it reports, and for a double tap. */
  submit: <Values extends FieldValues>(
    request: ApiRequest<E>,
    options?: SubmitOptions<Values>,
  ) => Promise<ApiReply<E> | null>;
  isPending: boolean;
  /** The last submission's error. */
  error: Error | null;
  /** The uploaded fraction of `request.file`, from 0 to 1. */
  uploadProgress: number;
}

interface Submission {
  request: UntypedRequest;
  idempotencyKey: string;
  startedAtMs: number;
  status: 'pending' | 'succeeded' | 'failed';
}

function isSameRequest(
  { file, ...parts }: UntypedRequest,
  { file: otherFile, ...otherParts }: UntypedRequest,
): boolean {
  return file === otherFile && isEqual(parts, otherParts);
}

function showFailure<Values extends FieldValues>(error: unknown, form?: FormHandle<Values>): void {
  if (form) form.setError('root', { message: getErrorMessage(error) });
  else showErrorToast(error);
}

/** Returns null for a double tap. A retry keeps its key, since the failed attempt may have committed. */
function startSubmission(request: UntypedRequest, lastSubmission: Submission | null): Submission | null {
  const previous = lastSubmission && isSameRequest(lastSubmission.request, request) ? lastSubmission : null;
  const startedAtMs = performance.now();
  if (previous?.status === 'pending') return null;
  if (previous?.status === 'succeeded' && startedAtMs - previous.startedAtMs < DOUBLE_TAP_WINDOW_MS)
    return null;
  const idempotencyKey = previous?.status === 'failed' ? previous.idempotencyKey : createId();
  return { request, idempotencyKey, startedAtMs, status: 'pending' };
}

/** A write that needs a connection. Work that must survive being offline uses `useOutboxCommand`. */
export function useApiMutation<E extends Endpoint>(
  endpoint: BoundEndpoint<E>,
  { entityTypes, cacheReply, timeoutMs }: ApiMutationOptions<E>,
): ApiMutation<E> {
  const lastSubmissionRef = useRef<Submission | null>(null);
  const [uploadProgress, setUploadProgress] = useState(0);

  const { mutateAsync, isPending, error } = useMutation({
    async mutationFn(submission: Submission): Promise<ApiReply<E>> {
      assertOnline();
      const request = submission.request as ApiRequest<E>;
      const { token } = useSessionStore.getState();
      setUploadProgress(0);
      try {
        const reply = await endpoint.send(request, {
          idempotencyKey: submission.idempotencyKey,
          timeoutMs,
          onUploadProgress: endpoint.upload && setUploadProgress,
        });
        if (useSessionStore.getState().token === token) cacheReply?.(reply, request);
        return reply;
      } finally {
        void invalidateEntityTypes(entityTypes);
      }
    },
  });

  async function submitRequest<Values extends FieldValues>(
    request: ApiRequest<E>,
    { form, draft, onError = (failure) => showFailure(failure, form) }: SubmitOptions<Values> = {},
  ): Promise<ApiReply<E> | null> {
    const submission = startSubmission(request as UntypedRequest, lastSubmissionRef.current);
    if (!submission) return null;
    submission.idempotencyKey =
      (draft && useDraftStore.getState()[draft.key]?.id) ?? submission.idempotencyKey;
    lastSubmissionRef.current = submission;
    try {
      const reply = await mutateAsync(submission);
      submission.status = 'succeeded';
      if (draft) deleteDraft(draft.key);
      form?.reset(form.getValues());
      return reply;
    } catch (submitError) {
      submission.status = 'failed';
      if (!form || !applyFieldErrors(form, submitError)) onError(submitError);
      return null;
    }
  }

  return { submit: submitRequest, isPending, error, uploadProgress };
}
