import { useMutation } from '@tanstack/react-query';

import type { ApiRequest, BoundEndpoint } from '@/apis/client/types';
import type { Endpoint, FileResponse } from '@/domain/api/endpoint';
import { openFile, printFile, saveFile } from '@/lib/files/fileActions';
import type { DownloadedFile } from '@/lib/files/types';
import { assertOnline } from '@/lib/query/assertOnline';
import { showErrorToast } from '@/lib/showErrorToast';

export interface ApiFile<E extends Endpoint> {
  open: (request: ApiRequest<E>) => void;
  print: (request: ApiRequest<E>) => void;
  save: (request: ApiRequest<E>) => void;
  isPending: boolean;
}

interface Download<E extends Endpoint> {
  request: ApiRequest<E>;
  handleFile: (file: DownloadedFile) => Promise<void>;
}

/** Downloads a file reply with the session's token, and opens, prints or saves it. Reports failures. */
export function useApiFile<E extends Endpoint & { response: FileResponse }>(
  endpoint: BoundEndpoint<E>,
): ApiFile<E> {
  const { mutate, isPending } = useMutation({
    async mutationFn({ request, handleFile }: Download<E>): Promise<void> {
      assertOnline();
      await handleFile((await endpoint.send(request)) as DownloadedFile);
    },
    onError: showErrorToast,
  });
  return {
    open: (request) => mutate({ request, handleFile: openFile }),
    print: (request) => mutate({ request, handleFile: printFile }),
    save: (request) => mutate({ request, handleFile: saveFile }),
    isPending,
  };
}
