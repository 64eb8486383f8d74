import { create } from 'zustand';

import type { ApiRequest, BoundEndpoint, RequestOptions } from '@/apis/client/types';
import type { Endpoint } from '@/domain/api/endpoint';
import { getProblem } from '@/lib/errors';

interface ReauthenticationState {
  /** Set while a refused request waits for the user's credentials. */
  resolvePrompt: ((isConfirmed: boolean) => void) | null;
}

export const useReauthenticationStore = create<ReauthenticationState>(() => ({ resolvePrompt: null }));

export function closeReauthentication(isConfirmed: boolean): void {
  useReauthenticationStore.getState().resolvePrompt?.(isConfirmed);
  useReauthenticationStore.setState({ resolvePrompt: null });
}

function openReauthentication(): Promise<boolean> {
  closeReauthentication(false);
  return new Promise((resolvePrompt) => useReauthenticationStore.setState({ resolvePrompt }));
}

/**
 * Makes `endpoint` prompt for credentials after `reauthentication_required`, and then repeat the request.
 * The overlay that submits it must contain a `ReauthenticationSheet`.
 */
export function addReauthentication<E extends Endpoint>(endpoint: BoundEndpoint<E>): BoundEndpoint<E> {
  return {
    ...endpoint,
    send: (request: ApiRequest<E>, options?: RequestOptions) =>
      endpoint.send(request, options).catch(async (error: unknown) => {
        if (getProblem(error)?.code !== 'reauthentication_required' || !(await openReauthentication()))
          throw error;
        return endpoint.send(request, options);
      }),
  };
}
